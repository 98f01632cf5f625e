import Fraction from 'fraction.js';

import { findRoundVolume } from './findRoundVolume';
import type { DilutionTerms } from './solveDilution';

const INTERMEDIATE_FOLDS = [10, 20, 50];
const MAX_INTERMEDIATE_FOLD = 100;
const MAX_INTERMEDIATE_COUNT = 3;

export type DilutionGoal = Omit<DilutionTerms, 'v1'>;

/** One tube. `transferUl` comes from the previous tube, or from the stock for the first. */
export interface DilutionStep {
  fold: Fraction;
  concentration: Fraction;
  transferUl: Fraction;
  diluentUl: Fraction;
}

export type PlanResult =
  | { ok: true; intermediates: DilutionStep[]; finalStep: DilutionStep }
  | { ok: false; error: 'finalVolumeTooSmall' };

/** Plans up to three intermediates so that no transfer is below `minimumUl`. Requires `c2` ≤ `c1` and `v2` in µL. */
export function planIntermediates({ c1, c2, v2 }: DilutionGoal, minimumUl: Fraction): PlanResult {
  const folds: number[] = [];
  let finalTransferUl = c2.mul(v2).div(c1);
  while (finalTransferUl.lt(minimumUl)) {
    if (folds.length === MAX_INTERMEDIATE_COUNT) return { ok: false, error: 'finalVolumeTooSmall' };
    const requiredFold = minimumUl.div(finalTransferUl);
    const fold = INTERMEDIATE_FOLDS.find((candidate) => requiredFold.lte(candidate)) ?? MAX_INTERMEDIATE_FOLD;
    folds.push(fold);
    finalTransferUl = finalTransferUl.mul(fold);
  }

  const diluentUl = v2.sub(finalTransferUl);
  if (folds.length > 0 && !diluentUl.equals(0) && diluentUl.lt(minimumUl)) {
    return { ok: false, error: 'finalVolumeTooSmall' };
  }
  const finalStep = {
    fold: v2.div(finalTransferUl),
    concentration: c2,
    transferUl: finalTransferUl,
    diluentUl,
  };

  // Each tube is sized by what the following tube draws from it, so the plan is built from the end.
  const intermediates = folds.reduceRight<DilutionStep[]>((followingSteps, fold) => {
    const nextStep = followingSteps[0] ?? finalStep;
    const requiredVolumeUl = nextStep.transferUl.mul(2);
    const transferUl = findRoundVolume(
      (volumeUl) => volumeUl.gte(minimumUl) && volumeUl.mul(fold).gte(requiredVolumeUl),
    );
    const concentration = nextStep.concentration.mul(nextStep.fold);
    return [
      { fold: new Fraction(fold), concentration, transferUl, diluentUl: transferUl.mul(fold - 1) },
      ...followingSteps,
    ];
  }, []);
  return { ok: true, intermediates, finalStep };
}
