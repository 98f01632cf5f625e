import type { FormInputs } from '@/lib/form/field';
import { formatCount } from '@/lib/formatCount';
import { convertToFraction } from '@/lib/quantity/convertToFraction';
import { formatInUnit, type FormattedQuantity, formatVolume } from '@/lib/quantity/formatQuantity';
import { getUnitFactor } from '@/lib/quantity/units';
import { sortNewestFirst } from '@/lib/time/sortNewestFirst';

import { type CountResult, sumTallies } from './calculateCellCount';
import type { CellCount } from './cellCount';
import { NEUBAUER_SQUARE_FACTOR } from './cellCountForm';
import type { CountDraft } from './countDraft';
import { type CountTerms, evaluateCellCount } from './evaluateCellCount';

type FormattedCount = Record<keyof CountResult, FormattedQuantity>;

export function formatCountResult({ cellsPerMl, viabilityPct }: CountResult): FormattedCount {
  return { cellsPerMl: formatInUnit(cellsPerMl, 'cells/mL'), viabilityPct: formatInUnit(viabilityPct, '%') };
}

export function formatSavedCount({ cellsPerMl, viabilityPct }: CellCount): FormattedCount {
  return formatCountResult({
    cellsPerMl: convertToFraction(cellsPerMl),
    viabilityPct: convertToFraction(viabilityPct),
  });
}

export function describeSavedCount({ squares, dilutionFactor }: CellCount): string {
  const { live, dead } = sumTallies(squares);
  const dilution = formatInUnit(convertToFraction(dilutionFactor), '×').text;
  return `${live} live, ${dead} dead in ${formatCount(squares.length, 'square')} at\u00A0${dilution}`;
}

/** States how many squares count, and which chamber square the factor stands for. */
export function describeCount({ squares, squareFactor }: CountTerms, draft: CountDraft): string {
  const chamber = squareFactor.equals(NEUBAUER_SQUARE_FACTOR)
    ? '10⁴ is a large (1\u00A0mm²) Neubauer square'
    : `This factor is a square of ${formatVolume(getUnitFactor('mL').div(squareFactor)).text}`;
  return `${squares.length} of ${formatCount(draft.squares.length, 'square')} counted\n${chamber}`;
}

/** Reports counted squares beyond the number of squares, or returns null if there are none. */
export function describeCountWarning({ squares, excludedSquares }: CountDraft): string | null {
  if (excludedSquares.length === 0) return null;
  return `Leaves out ${formatCount(excludedSquares.length, 'square')} that you counted after square ${squares.length}`;
}

/** Returns the count in progress, or else the newest of `savedCounts`, as one line for the hub. */
export function summarizeCellCount(inputs: FormInputs, savedCounts: readonly CellCount[]): string | null {
  const outcome = evaluateCellCount(inputs);
  const [newestCount] = sortNewestFirst(savedCounts, 'createdAt');
  const count =
    outcome.status === 'solved' ? formatCountResult(outcome) : newestCount && formatSavedCount(newestCount);
  return count ? `${count.cellsPerMl.text} · ${count.viabilityPct.text}` : null;
}
