import { findUnsavedDraft, type NoteDraft, noteDraftSchema } from '@/lib/run/noteDraft';
import type { Run } from '@/lib/run/run';
import { addNote, hasNote } from '@/lib/run/transitions';
import { toTimestamp } from '@/lib/time/timestamp';

import { type Collection, persistCollection } from '../persistence/persistCollection';
import type { StoreContext } from '../storeContext';
import type { RunStore } from './runStore';

export interface NoteDraftStore extends Collection<NoteDraft> {
  /** Sets the text of the active run's draft. `stepIndex` applies only to a new draft. Blank `text` removes it. */
  updateDraft(stepIndex: number, text: string): void;
  /** Turns the active run's draft into a note. */
  saveDraft(): void;
}

/** Drafts have their own collection, so that a keystroke does not rewrite the runs. A run that ends saves its draft. */
export function createNoteDraftStore(context: StoreContext, runs: RunStore): NoteDraftStore {
  const { clock, ids } = context.services;
  const collection = persistCollection<NoteDraft>(
    { name: 'noteDrafts', label: 'draft notes', schema: noteDraftSchema, getId: ({ id }) => id },
    context,
  );
  const removeDraft = (draft: NoteDraft) => collection.removeRecords(({ id }) => id === draft.id);

  function saveNote(run: Run, draft: NoteDraft): void {
    const nextRun = addNote(run, draft);
    if (nextRun !== run) runs.saveRecord(nextRun);
  }

  /** Waits until the runs are in storage, so that a kill between the two writes loses no text. */
  async function removeSavedDraft(draft: NoteDraft): Promise<void> {
    if ((await runs.flushWrites()) && collection.getState().records.includes(draft)) removeDraft(draft);
  }

  function reconcileDrafts(): void {
    for (const draft of collection.getState().records) {
      const { records, status } = runs.getState();
      const run = records.findLast(({ id }) => id === draft.runId);
      const isPending = run ? run.state === 'active' && !hasNote(run, draft.id) : status !== 'ready';
      if (isPending) continue;
      if (run) saveNote(run, draft);
      void removeSavedDraft(draft);
    }
  }

  runs.subscribe(reconcileDrafts);
  collection.subscribe(reconcileDrafts);

  return {
    ...collection,
    updateDraft(stepIndex, text) {
      const run = runs.getActiveRun();
      if (!run) return;
      const draft = findUnsavedDraft(collection.getState().records, run) ?? {
        id: ids.createId(),
        runId: run.id,
        stepIndex,
        text,
        createdAt: toTimestamp(clock.getTime()),
      };
      if (text.trim() === '') removeDraft(draft);
      else collection.saveRecord({ ...draft, text });
    },
    saveDraft() {
      runs.applyPendingEvents();
      const run = runs.getActiveRun();
      const draft = run && findUnsavedDraft(collection.getState().records, run);
      if (draft) saveNote(run, draft);
    },
  };
}
