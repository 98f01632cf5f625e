import type Fraction from 'fraction.js';

import type { FormInputs } from '@/lib/form/field';
import { readFields } from '@/lib/form/readFields';

import { calculateSeeding, type SeedingGoal, type SeedingMix } from './calculateSeeding';
import { getSeedingFields } from './seedingForm';

export interface SolvedSeeding extends SeedingGoal, SeedingMix {
  status: 'solved';
  wellAreaCm2: Fraction | undefined;
  minimumUl: Fraction;
}

export type SeedingOutcome =
  | SolvedSeeding
  | { status: 'incomplete'; prompt: string }
  | { status: 'cellsTooDilute'; minCellsPerMl: Fraction };

/** Derives the outcome of the Cell seeding form from its stored inputs. */
export function evaluateSeeding(inputs: FormInputs): SeedingOutcome {
  const { quantities, prompt } = readFields(inputs, getSeedingFields(inputs));
  const { wellCount, volumePerWell, wellArea, cellsPerCm2, cellsPerMl, extraPct, minimumVolume } = quantities;
  const cellsPerWell = quantities.cellsPerWell?.value ?? (wellArea && cellsPerCm2?.value.mul(wellArea.value));
  if (!wellCount || !volumePerWell || !cellsPerWell || !cellsPerMl || !extraPct || !minimumVolume || prompt) {
    return { status: 'incomplete', prompt: prompt ?? '' };
  }
  const goal = {
    wellCount: wellCount.value,
    volumePerWellUl: volumePerWell.value,
    cellsPerWell,
    cellsPerMl: cellsPerMl.value,
    extraPct: extraPct.value,
  };
  const result = calculateSeeding(goal);
  if (!result.ok) return { status: result.error, minCellsPerMl: result.minCellsPerMl };
  return {
    status: 'solved',
    ...goal,
    ...result.mix,
    wellAreaCm2: wellArea?.value,
    minimumUl: minimumVolume.value,
  };
}
