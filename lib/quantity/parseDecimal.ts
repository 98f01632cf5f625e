export type DecimalSeparator = '.' | ',';

export type DecimalResult =
  | { ok: true; decimal: string }
  | { ok: false; error: 'notANumber' }
  | { ok: false; error: 'ambiguous'; readings: [grouped: string, fractional: string] };

const PLAIN_PATTERN = /^(\d*)(?:[.,](\d*))?$/;
const AMBIGUOUS_PATTERN = /^([1-9]\d{0,2})([.,])(\d{3})$/;
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,'’ ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/**
 * Rewrites digits with group and decimal separators as a decimal with a point. A single separator before
 * exactly three digits is ambiguous unless it is `knownSeparator`.
 */
export function parseDecimal(text: string, knownSeparator: DecimalSeparator | null): DecimalResult {
  const [, leadingDigits, separator, trailingDigits] = AMBIGUOUS_PATTERN.exec(text) ?? [];
  if (separator && separator !== knownSeparator) {
    const fractional = `${leadingDigits}.${trailingDigits}`.replace(/\.?0+$/, '');
    return { ok: false, error: 'ambiguous', readings: [`${leadingDigits}${trailingDigits}`, fractional] };
  }
  const plain = PLAIN_PATTERN.exec(text);
  if (plain && /\d/.test(text)) return { ok: true, decimal: `${plain[1]}.${plain[2] ?? ''}` };
  const [, groups, , fractionDigits = ''] = GROUPED_PATTERN.exec(text) ?? [];
  if (groups) return { ok: true, decimal: `${groups.replace(/\D/g, '')}.${fractionDigits}` };
  return { ok: false, error: 'notANumber' };
}
