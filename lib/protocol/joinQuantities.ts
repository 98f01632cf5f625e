import { findQuantities } from './findQuantities';

/** Replaces the spaces within each quantity by no-break spaces. Offsets into `text` stay valid. */
export function joinQuantities(text: string): string {
  return findQuantities(text).reduce(
    (result, { start, end }) =>
      result.slice(0, start) + text.slice(start, end).replace(/ /g, '\u00A0') + result.slice(end),
    text,
  );
}
