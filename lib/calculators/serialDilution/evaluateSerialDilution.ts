import type Fraction from 'fraction.js';

import type { FormInputs } from '@/lib/form/field';
import { readFields } from '@/lib/form/readFields';
import { memoizeByIdentity } from '@/lib/memoizeByIdentity';
import type { Quantity } from '@/lib/quantity/units';

import { planSerialDilution, type SeriesPlan } from './planSerialDilution';
import { getSerialDilutionFields } from './serialDilutionForm';

export interface SolvedSeries extends SeriesPlan {
  status: 'solved';
  stock: Quantity;
  fold: Quantity;
  minimumUl: Fraction;
}

export type SeriesOutcome = SolvedSeries | { status: 'incomplete'; prompt: string };

/** Derives the outcome of the Serial dilution form from its stored inputs. */
export const evaluateSerialDilution = memoizeByIdentity((inputs: FormInputs): SeriesOutcome => {
  const { quantities, prompt } = readFields(inputs, getSerialDilutionFields());
  const { startConcentration, fold, tubeCount, finalVolume, minimumVolume } = quantities;
  if (!startConcentration || !fold || !tubeCount || !finalVolume || !minimumVolume) {
    return { status: 'incomplete', prompt: prompt ?? '' };
  }
  const plan = planSerialDilution({
    startConcentration: startConcentration.value,
    fold: fold.value,
    tubeCount: tubeCount.value.valueOf(),
    finalVolumeUl: finalVolume.value,
  });
  return { status: 'solved', stock: startConcentration, fold, minimumUl: minimumVolume.value, ...plan };
});
