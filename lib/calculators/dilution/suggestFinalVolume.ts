import type Fraction from 'fraction.js';

import { findRoundVolume } from './findRoundVolume';
import { type DilutionGoal, planIntermediates } from './planIntermediates';

/** Returns the smallest round volume in µL above `goal.v2` for which a plan exists. Requires `c2` ≤ `c1`. */
export function suggestFinalVolume(goal: DilutionGoal, minimumUl: Fraction): Fraction {
  return findRoundVolume((v2) => v2.gt(goal.v2) && planIntermediates({ ...goal, v2 }, minimumUl).ok);
}
