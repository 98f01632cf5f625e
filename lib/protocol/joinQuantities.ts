import { findQuantities } from './findQuantities';

/** Replaces the spaces within each quantity by no-break spaces. Offsets into `text` stay valid. */
export function joinQuantities(text: string): string {
  let joinedText = '';
  for (const { start, end } of findQuantities(text)) {
    joinedText += text.slice(joinedText.length, start) + text.slice(start, end).replace(/ /g, '\u00A0');
  }
  return joinedText + text.slice(joinedText.length);
}
