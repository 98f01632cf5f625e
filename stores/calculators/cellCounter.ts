import {
  type CellKind,
  createAdvancePatch,
  createCompletionPatch,
  createSelectionPatch,
  createTapPatch,
  createUndoPatch,
  NEW_COUNT_PATCH,
} from '@/lib/calculators/cellCount/countDraft';
import { getCountValues } from '@/lib/calculators/cellCount/countRecord';
import { SUSPENSION_FIELD } from '@/lib/calculators/seeding/seedingForm';
import { createFieldPatch, type InputPatch } from '@/lib/form/field';
import { toTimestamp } from '@/lib/time/timestamp';

import type { FeatureContext } from '../storeContext';
import type { CalculatorStore } from './calculatorStore';
import type { CellCountStore } from './cellCountStore';

const ADVANCE_DEBOUNCE_MS = 400;

/** The actions on the count in progress. */
export interface CellCounter {
  countCell(kind: CellKind): void;
  undoTap(): void;
  selectSquare(index: number): void;
  /** Ignored within 400 ms of the previous call, unless the count changed in between. */
  advanceSquare(): void;
  /** Stores a record, in which the squares at `emptyIndexes` count as 0. Stores nothing if the count has no result. */
  saveCount(emptyIndexes?: readonly number[]): void;
  startNewCount(): void;
}

export function createCellCounter(
  { services: { clock, ids }, settings, toasts }: FeatureContext,
  calculators: CalculatorStore,
  cellCounts: CellCountStore,
): CellCounter {
  const source = calculators.getInputSource('cellCount');
  let advancedAt = -Infinity;

  function updateCount(patch: InputPatch): void {
    advancedAt = -Infinity;
    source.updateInputs(patch);
  }

  return {
    countCell(kind) {
      settings.playHaptic(kind === 'live' ? 'light' : 'heavy');
      updateCount(createTapPatch(source.getInputs(), kind));
    },
    undoTap: () => updateCount(createUndoPatch(source.getInputs())),
    selectSquare: (index) => updateCount(createSelectionPatch(source.getInputs(), index)),
    startNewCount: () => updateCount(NEW_COUNT_PATCH),
    advanceSquare() {
      const now = clock.getTime();
      if (Math.abs(now - advancedAt) < ADVANCE_DEBOUNCE_MS) return;
      updateCount(createAdvancePatch(source.getInputs()));
      advancedAt = now;
    },
    saveCount(emptyIndexes = []) {
      updateCount(createCompletionPatch(emptyIndexes));
      const values = getCountValues(source.getInputs());
      if (!values) return;
      const id = ids.createId();
      cellCounts.saveRecord({ id, createdAt: toTimestamp(clock.getTime()), ...values });
      updateCount({ savedCountId: id });
      // Without an edited value, the field returns to its default, which is now this count.
      calculators.getInputSource('seeding').updateInputs(createFieldPatch(SUSPENSION_FIELD, null));
      toasts.showToast({ message: 'Count saved' });
    },
  };
}
