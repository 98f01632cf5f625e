import { mapQuantities } from './mapQuantities';

export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00A0');
}

/** Replaces the spaces within each quantity by no-break spaces. Offsets into `text` stay valid. */
export function joinQuantities(text: string): string {
  return mapQuantities(text, preventLineBreaks).join('');
}
