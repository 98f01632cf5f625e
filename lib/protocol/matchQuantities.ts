import { UNIT_NAMES } from './unitNames';

export interface QuantityMatch {
  start: number;
  end: number;
  /** A number or range with its sign, or a ratio. */
  amount: string;
  /** What follows the amount: a unit such as `mg/mL`, a multiplication sign, or nothing for a ratio. */
  unit: string;
  /** Whether a hyphen joins the two, as in `a 5-min wash`. */
  isAttributive: boolean;
}

const SPACE = '[ \\u00A0\\u2009\\u202F]';
const EXPONENT = '(?:\\^[-−]?\\d+|⁻?[⁰¹²³⁴-⁹]+)';
const DIGITS = `(?:\\d+(?:[.,/]\\d+|${SPACE}000){0,4}|\\.\\d+)`;
const NUMBER = `${DIGITS}(?:(?:${SPACE}?[×x]${SPACE}?10)?${EXPONENT}|[eE][-+]?\\d+)?`;
// A dash is a minus sign only before a temperature.
const SIGN = `(?:[-−–](?=[\\d.]+${SPACE}?(?:[°º˚℃]|o?C\\b|deg|to [-−–])))?`;
const RANGE = `${SIGN}${NUMBER}(?:(?:${SPACE}?[-–]${SPACE}?| to ${SIGN})${NUMBER})?`;
// A term with a leading zero belongs to a time of day.
const RATIO = '(?!0\\d)\\d+(?::[1-9]\\d*(?:[.,]\\d+| 000)*)+(?!:?\\d)';

const unitSpellings = [...UNIT_NAMES].flatMap(([symbol, { singular, plural }]) => [symbol, singular, plural]);
const UNIT = `(?:${[...new Set(unitSpellings)]
  .sort((first, second) => second.length - first.length)
  .join('|')
  .replace(/ /g, SPACE)
  .replace(/tre/g, 't(?:re|er)')})`;
// A digit may follow the first unit of a time such as `1h30min`.
const WORD_END = '(?:(?![A-Za-z\\d])|(?<=h|min)(?=\\d))';
const COMPOUND_UNIT = `${UNIT}${WORD_END}(?:/(?:${UNIT}|well|tube|lane|sample|reaction)${WORD_END})*`;

// Excludes digits within names, such as T4, DH5α and Tween-20, but not the second number of `3x5 min`, `1h30min`
// or `500 µL-1 mL`.
const WORD_START =
  '(?:(?<![A-Za-z\\d]|[A-Za-z]-|\\d[.,:])|(?<=\\d ?(?:[xXh]|min|[A-Za-z\\u00B5\\u03BC]{1,3}-)))';

const QUANTITY_PATTERN = new RegExp(
  `${WORD_START}(?:(${RANGE})(${SPACE}{0,2}|-)(${COMPOUND_UNIT}|×|[xX](?![A-Za-z-]))|${RATIO})`,
  'g',
);

/** Returns every number with a unit, fold and ratio in `text`, in order and without overlap. */
export function matchQuantities(text: string): QuantityMatch[] {
  return Array.from(text.matchAll(QUANTITY_PATTERN), (match) => ({
    start: match.index,
    end: match.index + match[0].length,
    amount: match[1] ?? match[0],
    unit: match[3]?.replace(/\s/g, ' ') ?? '',
    isAttributive: match[2] === '-',
  }));
}
