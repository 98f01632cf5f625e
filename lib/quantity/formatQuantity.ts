import type Fraction from 'fraction.js';

import { formatNumber, roundSignificant } from './formatNumber';
import { getUnitFactor, type Quantity, type Unit } from './units';

export interface FormattedQuantity {
  /** The number alone, such as `100`. */
  number: string;
  unit: Unit;
  /** What follows the number, with its leading space if it has one: ` µL`, `×`, `%`. */
  suffix: string;
  /** Number and suffix joined by no-break spaces, for use in a sentence. */
  text: string;
  clipboardText: string;
}

/** Units that replace each other for display, largest first. */
const UNIT_FAMILIES: readonly (readonly Unit[])[] = [
  ['L', 'mL', 'µL', 'nL'],
  ['M', 'mM', 'µM', 'nM', 'pM'],
  ['mg/mL', 'µg/mL', 'ng/mL', 'pg/mL'],
  ['µg/µL', 'ng/µL'],
  ['g/L', 'mg/L'],
  ['g', 'mg'],
];

const ENTERED_DIGIT_COUNT = 10;

/** Returns the smallest base value that is displayed in `unit`: one unit, but 0.01 for µL. */
function getDisplayThreshold(unit: Unit): Fraction {
  return unit === 'µL' ? getUnitFactor(unit).div(100) : getUnitFactor(unit);
}

/** Formats the base `value` in exactly `unit`. */
export function formatInUnit(value: Fraction, unit: Unit, digitCount?: number): FormattedQuantity {
  const { text, clipboardText } = formatNumber(value.div(getUnitFactor(unit)), digitCount);
  const number = unit === '1:n' ? `1:${clipboardText}` : text;
  const suffix = unit === '1:n' ? '' : unit.replace(/^[^×%]/, ' $&');
  return { number, unit, suffix, text: (number + suffix).replaceAll(' ', '\u00A0'), clipboardText };
}

/** Formats to 3 significant figures, in the unit of the quantity's family that suits the rounded value. */
export function formatQuantity({ value, unit }: Quantity): FormattedQuantity {
  const rounded = roundSignificant(value);
  const family = UNIT_FAMILIES.find((units) => units.includes(unit)) ?? [];
  const displayUnit = family.find((candidate) => rounded.gte(getDisplayThreshold(candidate)));
  const smallestUnit = rounded.n === 0n ? unit : family.at(-1);
  return formatInUnit(rounded, displayUnit ?? smallestUnit ?? unit);
}

export function formatVolume(volumeUl: Fraction): FormattedQuantity {
  return formatQuantity({ value: volumeUl, unit: 'µL' });
}

/** Formats a quantity that the user entered, in its own unit and with its own digits. */
export function formatEnteredQuantity({ value, unit }: Quantity): FormattedQuantity {
  return formatInUnit(value, unit, ENTERED_DIGIT_COUNT);
}
