import { toSuperscript } from '@/lib/quantity/superscript';

/** Returns superscript `text` as plain text that keeps its meaning: `⁻⁶`, `nd` or `^(n+1)`. */
export function formatSuperscript(text: string): string {
  const plainText = text.replace(/[−–]/g, '-');
  if (/^[\d\s+-]*$/.test(plainText)) return toSuperscript(plainText);
  if (plainText === 'o') return '°';
  return /^\s*(?:st|nd|rd|th|TM|[®™°*†])\s*$/.test(text) ? text : `^(${text})`;
}

/** Returns `text` with its digits as subscripts. */
export function formatSubscript(text: string): string {
  return text.replace(/\d/g, (digit) => '₀₁₂₃₄₅₆₇₈₉'.charAt(Number(digit)));
}
