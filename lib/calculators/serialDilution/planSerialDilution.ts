import type Fraction from 'fraction.js';

export interface SeriesGoal {
  startConcentration: Fraction;
  fold: Fraction;
  tubeCount: number;
  finalVolumeUl: Fraction;
}

export interface SeriesPlan {
  transferUl: Fraction;
  diluentUl: Fraction;
  /** One for each tube, in the unit of `startConcentration`. The first tube is already diluted. */
  concentrations: Fraction[];
}

/** Plans a series that leaves `finalVolumeUl` in each tube after the transfer out of it. Requires `fold` > 1. */
export function planSerialDilution({
  startConcentration,
  fold,
  tubeCount,
  finalVolumeUl,
}: SeriesGoal): SeriesPlan {
  const concentrations: Fraction[] = [];
  while (concentrations.length < tubeCount)
    concentrations.push((concentrations.at(-1) ?? startConcentration).div(fold));
  return { transferUl: finalVolumeUl.div(fold.sub(1)), diluentUl: finalVolumeUl, concentrations };
}
