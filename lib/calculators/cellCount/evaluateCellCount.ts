import type Fraction from 'fraction.js';

import type { FormInputs } from '@/lib/form/field';
import { readFields } from '@/lib/form/readFields';
import { memoizeByIdentity } from '@/lib/memoizeByIdentity';

import { calculateCellCount, type CountResult } from './calculateCellCount';
import type { SquareTally } from './cellCount';
import { CELL_COUNT_FIELDS } from './cellCountForm';
import { readCountDraft } from './countDraft';

export interface CountTerms {
  /** The squares that count. */
  squares: SquareTally[];
  dilutionFactor: Fraction;
  squareFactor: Fraction;
}

export type CountOutcome =
  | ({ status: 'solved' } & CountTerms & CountResult)
  | ({ status: 'noCells' } & CountTerms)
  | { status: 'incomplete'; prompt: string };

/** Derives the outcome of the count in progress from the tool's stored inputs. */
export const evaluateCellCount = memoizeByIdentity((inputs: FormInputs): CountOutcome => {
  const { quantities, prompt } = readFields(inputs, CELL_COUNT_FIELDS);
  const dilutionFactor = quantities.dilutionFactor?.value;
  const squareFactor = quantities.squareFactor?.value;
  if (!dilutionFactor || !squareFactor || prompt) return { status: 'incomplete', prompt: prompt ?? '' };
  const squares = readCountDraft(inputs)
    .squares.filter(({ isCounted }) => isCounted)
    .map(({ live, dead }) => ({ live, dead }));
  const terms = { squares, dilutionFactor, squareFactor };
  const result = calculateCellCount(squares, dilutionFactor, squareFactor);
  return result ? { status: 'solved', ...terms, ...result } : { status: 'noCells', ...terms };
});
