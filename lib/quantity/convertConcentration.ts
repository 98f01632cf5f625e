import type Fraction from 'fraction.js';

import { getUnitKind, type Quantity, type Unit } from './units';

export type ConversionResult =
  { ok: true; quantity: Quantity } | { ok: false; error: 'molarMassRequired' | 'incompatibleUnits' };

/** Returns whether one unit is a molarity and the other a mass concentration. */
export function requiresMolarMass(firstUnit: Unit, secondUnit: Unit): boolean {
  const kinds = [getUnitKind(firstUnit), getUnitKind(secondUnit)];
  return kinds.includes('molarity') && kinds.includes('massConcentration');
}

/** Converts to the kind of `unit`, by g/L = M × g/mol where the kinds differ. Requires `molarMass` > 0 if given. */
export function convertConcentration(
  concentration: Quantity,
  unit: Unit,
  molarMass?: Fraction,
): ConversionResult {
  const { value } = concentration;
  if (getUnitKind(concentration.unit) === getUnitKind(unit)) return { ok: true, quantity: { value, unit } };
  if (!requiresMolarMass(concentration.unit, unit)) return { ok: false, error: 'incompatibleUnits' };
  if (!molarMass) return { ok: false, error: 'molarMassRequired' };
  const convertedValue = getUnitKind(unit) === 'molarity' ? value.div(molarMass) : value.mul(molarMass);
  return { ok: true, quantity: { value: convertedValue, unit } };
}
