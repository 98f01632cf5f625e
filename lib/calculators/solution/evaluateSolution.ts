import type { FormInputs } from '@/lib/form/field';
import { readFields } from '@/lib/form/readFields';
import { convertConcentration } from '@/lib/quantity/convertConcentration';
import { getUnitFactor, type Quantity } from '@/lib/quantity/units';

import { getSolutionFields } from './solutionForm';

export interface SolvedSolution {
  status: 'solved';
  concentration: Quantity;
  volume: Quantity;
  molarMass: Quantity | undefined;
  mass: Quantity;
}

export type SolutionOutcome = SolvedSolution | { status: 'incomplete'; prompt: string };

/** Derives the mass to weigh, as g/L × L, from the stored inputs of the Make solution form. */
export function evaluateSolution(inputs: FormInputs): SolutionOutcome {
  const { quantities, prompt } = readFields(inputs, getSolutionFields(inputs));
  const { concentration, volume, molarMass } = quantities;
  const conversion = concentration && convertConcentration(concentration, 'g/L', molarMass?.value);
  if (!concentration || !volume || !conversion?.ok) return { status: 'incomplete', prompt: prompt ?? '' };
  const massG = conversion.quantity.value.mul(volume.value).div(getUnitFactor('L'));
  return { status: 'solved', concentration, volume, molarMass, mass: { value: massG, unit: 'g' } };
}
