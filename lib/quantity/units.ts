import Fraction from 'fraction.js';

import { getPowerOfTen } from './getPowerOfTen';

/** Each unit is 10^`exponent` base units of its kind. Units convert only within a kind. */
const UNITS = {
  nL: { kind: 'volume', exponent: -3 },
  µL: { kind: 'volume', exponent: 0 },
  mL: { kind: 'volume', exponent: 3 },
  L: { kind: 'volume', exponent: 6 },
  M: { kind: 'molarity', exponent: 0 },
  mM: { kind: 'molarity', exponent: -3 },
  µM: { kind: 'molarity', exponent: -6 },
  nM: { kind: 'molarity', exponent: -9 },
  pM: { kind: 'molarity', exponent: -12 },
  'mg/mL': { kind: 'massConcentration', exponent: 0 },
  'µg/mL': { kind: 'massConcentration', exponent: -3 },
  'ng/mL': { kind: 'massConcentration', exponent: -6 },
  'pg/mL': { kind: 'massConcentration', exponent: -9 },
  'µg/µL': { kind: 'massConcentration', exponent: 0 },
  'ng/µL': { kind: 'massConcentration', exponent: -3 },
  'g/L': { kind: 'massConcentration', exponent: 0 },
  'mg/L': { kind: 'massConcentration', exponent: -3 },
  '% w/v': { kind: 'massConcentration', exponent: 1 },
  '% v/v': { kind: 'volumeFraction', exponent: 0 },
  'U/mL': { kind: 'activity', exponent: 0 },
  'U/µL': { kind: 'activity', exponent: 3 },
  'IU/mL': { kind: 'internationalActivity', exponent: 0 },
  '×': { kind: 'fold', exponent: 0 },
  '1:n': { kind: 'fold', exponent: 0 },
  'g/mol': { kind: 'molarMass', exponent: 0 },
  kDa: { kind: 'molarMass', exponent: 3 },
  mg: { kind: 'mass', exponent: -3 },
  g: { kind: 'mass', exponent: 0 },
  'cells/mL': { kind: 'cellDensity', exponent: 0 },
  'cells/well': { kind: 'wellDensity', exponent: 0 },
  'cells/cm²': { kind: 'areaDensity', exponent: 0 },
  'copies/µL': { kind: 'copyDensity', exponent: 0 },
  'cm²': { kind: 'area', exponent: 0 },
  '%': { kind: 'percentage', exponent: 0 },
  '': { kind: 'count', exponent: 0 },
} as const;

/** A unit's symbol. The empty string is the unit of a plain number. */
export type Unit = keyof typeof UNITS;
export type UnitKind = (typeof UNITS)[Unit]['kind'];

export interface Quantity {
  /** The amount in the base unit of the kind: µL, M, g/L, U/mL, g/mol, g. */
  value: Fraction;
  /** The unit as entered. It selects the family of display units and does not scale `value`. */
  unit: Unit;
}

export const VOLUME_UNITS = ['nL', 'µL', 'mL', 'L'] as const;
export const MOLARITY_UNITS = ['M', 'mM', 'µM', 'nM', 'pM'] as const;
export const MASS_CONCENTRATION_UNITS = [
  'mg/mL',
  'µg/mL',
  'ng/mL',
  'ng/µL',
  '% w/v',
  'pg/mL',
  'µg/µL',
  'g/L',
  'mg/L',
] as const;
export const OTHER_CONCENTRATION_UNITS = ['% v/v', 'U/mL', 'U/µL', 'IU/mL'] as const;
export const MOLAR_MASS_UNITS = ['g/mol', 'kDa'] as const;
export const FOLD_UNITS = ['×', '1:n'] as const;

export function getUnitKind(unit: Unit): UnitKind {
  return UNITS[unit].kind;
}

/** Returns the number of base units in one `unit`. */
export function getUnitFactor(unit: Unit): Fraction {
  return getPowerOfTen(UNITS[unit].exponent);
}

/** Returns the quantity of `amount` × `unit`. A string `amount` must be a plain decimal. */
export function createQuantity(amount: Fraction | string | number, unit: Unit): Quantity {
  return { value: new Fraction(amount).mul(getUnitFactor(unit)), unit };
}
