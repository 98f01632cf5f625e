import Fraction from 'fraction.js';

import type { FormInputs } from '@/lib/form/field';
import { formatEnteredQuantity, formatQuantity, formatVolume } from '@/lib/quantity/formatQuantity';
import { getUnitFactor, type Quantity, type Unit } from '@/lib/quantity/units';

import { formatFold } from '../dilution/describeDilution';
import { evaluateSolution, type SolvedSolution } from './evaluateSolution';

const MIN_WEIGHABLE_MASS_G = getUnitFactor('mg');
/** The share of the final volume in which the solid is dissolved, which leaves room for its own volume. */
const DISSOLVING_SHARE = new Fraction(4, 5);

export function describeSolution({ volume, concentration }: SolvedSolution): string {
  return `${formatEnteredQuantity(volume).text} at ${formatEnteredQuantity(concentration).text}`;
}

export function listRecipeSteps({ mass, volume }: SolvedSolution): string[] {
  return [
    `Dissolve ${formatQuantity(mass).text} in up to ${formatVolume(volume.value.mul(DISSOLVING_SHARE)).text} of solvent`,
    `Bring to ${formatEnteredQuantity(volume).text} and mix`,
  ];
}

/** Writes out the calculation with the user's numbers. */
export function describeSolutionWorking({ concentration, volume, molarMass }: SolvedSolution): string {
  const formatFactor = ({ value }: Quantity, unit: Unit) => formatEnteredQuantity({ value, unit }).text;
  if (molarMass) {
    return `${formatFactor(concentration, 'M')} × ${formatFactor(volume, 'L')} × ${formatFactor(molarMass, 'g/mol')}`;
  }
  return concentration.unit === '% w/v'
    ? `${formatEnteredQuantity(concentration).number} g per 100 mL × ${formatFactor(volume, 'mL')}`
    : `${formatFactor(concentration, 'g/L')} × ${formatFactor(volume, 'L')}`;
}

/** Suggests the weakest 10ⁿ-fold stock of the same volume that takes at least 1 mg, or returns null if none is needed. */
export function suggestStrongerStock({ mass, concentration }: SolvedSolution): string | null {
  let fold = new Fraction(1);
  while (mass.value.mul(fold).lt(MIN_WEIGHABLE_MASS_G)) fold = fold.mul(10);
  if (fold.equals(1)) return null;
  const formatScaled = ({ value, unit }: Quantity) => formatQuantity({ value: value.mul(fold), unit }).text;
  return `${formatScaled(mass)} in the same volume makes ${formatScaled(concentration)}. Dilute that ${formatFold(fold)}.`;
}

/** Returns the last result as one line for the hub, or null if `inputs` give no result. */
export function summarizeSolution(inputs: FormInputs): string | null {
  const outcome = evaluateSolution(inputs);
  return outcome.status === 'solved'
    ? `${formatQuantity(outcome.mass).text} · ${describeSolution(outcome)}`
    : null;
}
