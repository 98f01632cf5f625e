import type Fraction from 'fraction.js';

import { getUnitFactor } from '@/lib/quantity/units';

import { addExtra } from '../pipetting';

export type SeedingGoal = Record<
  'wellCount' | 'volumePerWellUl' | 'cellsPerWell' | 'cellsPerMl' | 'extraPct',
  Fraction
>;

export type SeedingMix = Record<'totalCells' | 'suspensionUl' | 'mediumUl', Fraction>;

export type SeedingResult =
  { ok: true; mix: SeedingMix } | { ok: false; error: 'cellsTooDilute'; minCellsPerMl: Fraction };

/** Returns the suspension and medium that fill every well, with the extra. Requires `extraPct` ≥ 0 and the other terms > 0. */
export function calculateSeeding({
  wellCount,
  volumePerWellUl,
  cellsPerWell,
  cellsPerMl,
  extraPct,
}: SeedingGoal): SeedingResult {
  const minCellsPerMl = cellsPerWell.div(volumePerWellUl).mul(getUnitFactor('mL'));
  if (cellsPerMl.lt(minCellsPerMl)) return { ok: false, error: 'cellsTooDilute', minCellsPerMl };
  const scale = addExtra(wellCount, extraPct);
  const totalCells = cellsPerWell.mul(scale);
  const suspensionUl = totalCells.div(cellsPerMl).mul(getUnitFactor('mL'));
  return {
    ok: true,
    mix: { totalCells, suspensionUl, mediumUl: volumePerWellUl.mul(scale).sub(suspensionUl) },
  };
}
