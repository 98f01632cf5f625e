import type { FormInputs } from '@/lib/form/field';

import type { CellCount } from './cellCount';
import { evaluateCellCount } from './evaluateCellCount';

type CountValues = Omit<CellCount, 'id' | 'createdAt'>;

/** Returns the values that a record of the count in progress holds, or null if the count has no result. */
export function getCountValues(inputs: FormInputs): CountValues | null {
  const outcome = evaluateCellCount(inputs);
  if (outcome.status !== 'solved') return null;
  return {
    squares: outcome.squares,
    dilutionFactor: outcome.dilutionFactor.valueOf(),
    squareFactor: outcome.squareFactor.valueOf(),
    cellsPerMl: outcome.cellsPerMl.valueOf(),
    viabilityPct: outcome.viabilityPct.valueOf(),
  };
}

function serializeTerms({ squares, dilutionFactor, squareFactor }: CountValues): string {
  return [dilutionFactor, squareFactor, ...squares.flatMap(({ live, dead }) => [live, dead])].join();
}

/** Returns whether the count in progress was saved, has not changed since, and is still among `counts`. */
export function isCountSaved(inputs: FormInputs, counts: readonly CellCount[]): boolean {
  const savedCount = inputs.savedCountId
    ? counts.findLast(({ id }) => id === inputs.savedCountId)
    : undefined;
  const values = savedCount && getCountValues(inputs);
  return !!values && serializeTerms(values) === serializeTerms(savedCount);
}
