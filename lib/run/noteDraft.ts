import * as v from 'valibot';

import { noteSchema, type Run } from './run';
import { hasNote } from './transitions';

/** A note being typed. It keeps its `id` when saved, which makes saving idempotent. */
export const noteDraftSchema = v.object({ ...noteSchema.entries, runId: v.string() });

export type NoteDraft = v.InferOutput<typeof noteDraftSchema>;

export function findUnsavedDraft(drafts: readonly NoteDraft[], run: Run): NoteDraft | undefined {
  return drafts.find(({ id, runId }) => runId === run.id && !hasNote(run, id));
}
