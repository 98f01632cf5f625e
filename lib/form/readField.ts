import type Fraction from 'fraction.js';

import { MAX_EXPONENT, MAX_INPUT_LENGTH, type ParseError, parseQuantity } from '@/lib/quantity/parseQuantity';
import type { Quantity, Unit } from '@/lib/quantity/units';

import {
  type FieldDefinition,
  type FieldEntry,
  type FieldRange,
  type FormInputs,
  getFieldEntry,
} from './field';

export type FieldReading = {
  /** The unit named in the text, or else the selected unit. */
  unit: Unit;
  /** The text without its unit, or the whole text if it cannot be parsed. */
  numberText: string;
} & (
  | { status: 'valid'; quantity: Quantity }
  | { status: 'empty' }
  | { status: 'invalid'; message: string }
  | { status: 'ambiguous'; readings: string[] }
);

const POSITIVE_RANGE: FieldRange = { min: 0, isMinExclusive: true, message: 'Enter a number above zero' };

const PARSE_ERROR_MESSAGES: Record<Exclude<ParseError, 'empty' | 'unknownUnit'>, string> = {
  tooLong: `Too long: use at most ${MAX_INPUT_LENGTH} characters`,
  negative: 'This cannot be negative',
  notANumber: 'Not a number. Try 2.5 or 1e6',
  incompleteExponent: 'The exponent is missing',
  unmarkedExponent: 'Write the exponent with ^, as in 2.5×10^5',
  exponentOutOfRange: `Use an exponent from −${MAX_EXPONENT} to ${MAX_EXPONENT}`,
  unsupportedRatio: 'Start the ratio with 1, as in 1:1000',
};

function describeUnknownUnit({ units }: FieldDefinition): string {
  if (units[0] === '') return 'Enter a number without a unit';
  return `That unit does not fit here. Use ${units.length > 5 ? 'one from the unit list' : units.join(', ')}`;
}

function isInRange(value: Fraction, { min, max, isMinExclusive, isInteger }: FieldRange): boolean {
  if (isMinExclusive ? value.lte(min) : value.lt(min)) return false;
  return (max === undefined || value.lte(max)) && (!isInteger || value.d === 1n);
}

/** Parses `entry` and checks it against the range of `field`. */
function readFieldEntry(entry: FieldEntry, field: FieldDefinition): FieldReading {
  const result = parseQuantity(entry.text, { ...entry, units: field.units });
  if (result.ok) {
    const { quantity, numberText } = result;
    const range = field.range ?? POSITIVE_RANGE;
    return isInRange(quantity.value, range)
      ? { status: 'valid', quantity, unit: quantity.unit, numberText }
      : { status: 'invalid', message: range.message, unit: quantity.unit, numberText };
  }
  if (result.error === 'ambiguous') {
    return {
      status: 'ambiguous',
      readings: result.readings,
      unit: result.unit,
      numberText: result.numberText,
    };
  }
  const unparsed = { unit: entry.unit, numberText: entry.text };
  if (result.error === 'empty') return { status: 'empty', ...unparsed };
  const message =
    result.error === 'unknownUnit' ? describeUnknownUnit(field) : PARSE_ERROR_MESSAGES[result.error];
  return { status: 'invalid', message, ...unparsed };
}

/** The last reading of each field. A keystroke changes one field, so the others are not parsed again. */
const readingCache = new WeakMap<FieldDefinition, FieldEntry & { reading: FieldReading }>();

export function readField(inputs: FormInputs, field: FieldDefinition): FieldReading {
  const entry = getFieldEntry(inputs, field);
  const cached = readingCache.get(field);
  if (
    cached?.text === entry.text &&
    cached.unit === entry.unit &&
    cached.knownSeparator === entry.knownSeparator
  ) {
    return cached.reading;
  }
  const reading = readFieldEntry(entry, field);
  readingCache.set(field, { ...entry, reading });
  return reading;
}
