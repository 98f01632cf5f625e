import { findQuantities } from './findQuantities';

/**
 * Returns `text` as one line of at most `maxLength` code points. It is cut between words where possible,
 * and never inside a quantity, since "10 m…" for "10 mM" would mislead.
 */
export function truncateText(text: string, maxLength: number): string {
  const line = text.trim().replace(/\s+/g, (whitespace) => (whitespace.includes('\n') ? ' · ' : ' '));
  const prefix = line.slice(0, 3 * maxLength);
  const codePoints = Array.from(prefix);
  if (codePoints.length <= maxLength) return line;

  const maxEnd = codePoints.slice(0, maxLength - 1).join('').length;
  const wordEnd = line.lastIndexOf(' ', maxEnd);
  // A trailing number may have lost digits, or a unit that `findQuantities` does not know.
  const end = line.slice(0, wordEnd > maxEnd / 2 ? wordEnd : maxEnd).replace(/[\d\s.,·]+$/, '').length;
  const splitQuantity = findQuantities(prefix).find((range) => range.start < end && end < range.end);
  return `${line.slice(0, splitQuantity?.start ?? end).trimEnd()}…`;
}
