import { getPowerOfTen } from './getPowerOfTen';
import { matchUnit } from './matchUnit';
import { type DecimalSeparator, parseDecimal } from './parseDecimal';
import { SUPERSCRIPT_CHARACTERS } from './superscript';
import { createQuantity, type Quantity, type Unit } from './units';

export const MAX_INPUT_LENGTH = 40;
export const MAX_EXPONENT = 30;

export type ParseError =
  | 'empty'
  | 'tooLong'
  | 'negative'
  | 'notANumber'
  | 'incompleteExponent'
  | 'unmarkedExponent'
  | 'exponentOutOfRange'
  | 'unsupportedRatio'
  | 'unknownUnit';

export type ParseResult =
  | { ok: true; quantity: Quantity; numberText: string }
  | { ok: false; error: ParseError }
  | { ok: false; error: 'ambiguous'; readings: string[]; numberText: string; unit: Unit };

export interface ParseOptions {
  /** The units that the text may name. */
  units: readonly Unit[];
  /** The unit of text that names none. */
  unit: Unit;
  /** The character known to be a decimal separator in this text, if any. */
  knownSeparator: DecimalSeparator | null;
}

const POWER = `10 ?(?:\\^|\\*\\*|(?=[${SUPERSCRIPT_CHARACTERS}])) ?`;
const EXPONENT = `([-+]?\\d+|[${SUPERSCRIPT_CHARACTERS}]+)`;
const BARE_POWER_PATTERN = new RegExp(`^()${POWER}${EXPONENT}`);
const NUMBER_PATTERN = new RegExp(
  `^([\\d.,]+(?:['’ ]\\d[\\d.,]*)*)(?: ?(?:e|[x×*·] ?${POWER})${EXPONENT})?`,
  'i',
);
const INCOMPLETE_EXPONENT_PATTERN = /^(?:e|\^|[x×*·] ?10?\^?)[-+]?$/i;
/** Text copied from a PDF loses its superscripts, so that 2 × 10⁵ arrives as `2 × 105`. */
const UNMARKED_EXPONENT_PATTERN = /^[x×*·] ?10 ?e?[-+]?\d/i;
const RATIO_PREFIX_PATTERN = /^1 ?(?:[:/]|in ) ?/;

/** Replaces full-width characters, operators and every kind of space by their usual forms. */
function normalizeCharacters(text: string): string {
  return text
    .replace(/[\uFF01-\uFF5E]/g, (character) => character.normalize('NFKC'))
    .replace(/[\u200B-\u200F\u202A-\u202E\u2060]/g, '')
    .replace(/[−\u2010-\u2013]/g, '-')
    .replace(/✕/g, '×')
    .replace(/⋅/g, '·')
    .replace(/∶/g, ':')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Removes the punctuation that comes along with a quantity copied from a sentence, as in `(10 mM),`. */
function stripPunctuation(text: string): string {
  return text.replace(/([^\d.,])[,;]$/, '$1').replace(/^\((.+[^\d.,])\)\.?$/, '$1');
}

/** Reads typed or pasted text as an exact, non-negative quantity. */
export function parseQuantity(
  rawText: string,
  { units, unit: selectedUnit, knownSeparator }: ParseOptions,
): ParseResult {
  const trimmedText = rawText.trim();
  if (trimmedText.length > MAX_INPUT_LENGTH) return { ok: false, error: 'tooLong' };
  // Two spreadsheet cells, such as "1<tab>250", are not one grouped number.
  if (/\d *[\t\r\n]\s*\d/.test(trimmedText)) return { ok: false, error: 'notANumber' };
  const normalizedText = stripPunctuation(normalizeCharacters(trimmedText));
  if (normalizedText === '') return { ok: false, error: 'empty' };
  if (/^- ?[\d.,]/.test(normalizedText)) return { ok: false, error: 'negative' };

  const isRatio = units.includes('1:n') && RATIO_PREFIX_PATTERN.test(normalizedText);
  const text = normalizedText.replace(isRatio ? RATIO_PREFIX_PATTERN : /^\+/, '');
  const match = BARE_POWER_PATTERN.exec(text) ?? NUMBER_PATTERN.exec(text);
  if (!match) return { ok: false, error: 'notANumber' };
  const [numberText, mantissaText = '', exponentText = '0'] = match;

  const mantissa = parseDecimal(mantissaText || '1', knownSeparator);
  if (!mantissa.ok && mantissa.error === 'notANumber') return mantissa;

  const unitText = text.slice(numberText.length).trim();
  const exponent = Number(normalizeCharacters(exponentText.normalize('NFKC')));
  if (Number.isNaN(exponent) || INCOMPLETE_EXPONENT_PATTERN.test(unitText))
    return { ok: false, error: 'incompleteExponent' };
  if (UNMARKED_EXPONENT_PATTERN.test(unitText)) return { ok: false, error: 'unmarkedExponent' };
  if (/^[-+±] ?\d/.test(unitText)) return { ok: false, error: 'notANumber' };
  if (Math.abs(exponent) > MAX_EXPONENT) return { ok: false, error: 'exponentOutOfRange' };
  if (/^[:/]/.test(unitText))
    return { ok: false, error: units.includes('1:n') ? 'unsupportedRatio' : 'notANumber' };

  const impliedUnit = isRatio ? '1:n' : selectedUnit;
  const unit = unitText === '' ? impliedUnit : matchUnit(unitText, units, selectedUnit);
  if (unit === null) return { ok: false, error: 'unknownUnit' };

  if (!mantissa.ok) {
    const readings = mantissa.readings.map((reading) => reading + numberText.slice(mantissaText.length));
    return { ok: false, error: 'ambiguous', readings, numberText, unit };
  }
  const [integerDigits = '', fractionDigits = ''] = mantissa.decimal.split('.');
  const amount = getPowerOfTen(exponent - fractionDigits.length).mul(BigInt(integerDigits + fractionDigits));
  return { ok: true, quantity: createQuantity(amount, unit), numberText };
}
