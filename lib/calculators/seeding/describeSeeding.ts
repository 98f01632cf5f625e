import type Fraction from 'fraction.js';

import type { FormInputs } from '@/lib/form/field';
import { formatCount } from '@/lib/formatCount';
import { ceilSignificant } from '@/lib/quantity/formatNumber';
import { formatInUnit, formatVolume } from '@/lib/quantity/formatQuantity';

import { describeExtra, describeMinimum, isBelowMinimum } from '../pipetting';
import { evaluateSeeding, type SolvedSeeding } from './evaluateSeeding';

function formatCells(cellCount: Fraction): string {
  const { text } = formatInUnit(cellCount, '');
  return `${text}\u00A0${text === '1' ? 'cell' : 'cells'}`;
}

export function describeSeeding({ totalCells, wellCount, extraPct }: SolvedSeeding): string {
  return `${formatCells(totalCells)} for ${formatCount(wellCount.valueOf(), 'well')}${describeExtra(extraPct)}`;
}

/** Names a volume that is below the minimum, or returns null. */
export function describeSeedingWarning({ suspensionUl, mediumUl, minimumUl }: SolvedSeeding): string | null {
  const limit = describeMinimum(minimumUl);
  if (isBelowMinimum(suspensionUl, minimumUl)) return `The suspension is ${limit}. Dilute it first.`;
  return isBelowMinimum(mediumUl, minimumUl) ? `The medium is ${limit}` : null;
}

export function listSeedingSteps({
  suspensionUl,
  mediumUl,
  volumePerWellUl,
  cellsPerWell,
  wellAreaCm2,
}: SolvedSeeding): string[] {
  const density = wellAreaCm2
    ? ` (${formatInUnit(cellsPerWell.div(wellAreaCm2), '').text}\u00A0per\u00A0cm²)`
    : '';
  return [
    mediumUl.equals(0)
      ? 'Use the suspension as it is'
      : `Mix suspension and medium to make ${formatVolume(suspensionUl.add(mediumUl)).text}`,
    `Add ${formatVolume(volumePerWellUl).text} to each well, for ${formatCells(cellsPerWell)}${density}`,
  ];
}

/** States the lowest concentration that works, rounded up so that the displayed value works too. */
export function describeMinConcentration(minCellsPerMl: Fraction): string {
  const { text } = formatInUnit(ceilSignificant(minCellsPerMl), 'cells/mL');
  return `You need at least ${text}. Spin down and resuspend in less.`;
}

/** Returns the last result as one line for the hub, or null if `inputs` give no result. */
export function summarizeSeeding(inputs: FormInputs): string | null {
  const outcome = evaluateSeeding(inputs);
  if (outcome.status !== 'solved') return null;
  return `${formatVolume(outcome.suspensionUl).text} cells + ${formatVolume(outcome.mediumUl).text} medium`;
}
