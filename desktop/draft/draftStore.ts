import { create } from 'zustand';

import type { ProtocolContent } from '@/lib/protocol/protocol';

import { dismissToast } from '../pageStore';
import { createEmptyDraft, type Draft, type Row } from './draft';

const MAX_UNDO_DEPTH = 100;

interface DraftState {
  draft: Draft;
  /** Earlier drafts, oldest first. */
  undoStack: Draft[];
  /** The field of the latest edit. Consecutive edits to one field are undone together. */
  lastFieldKey?: string;
  /** The draft that the last saved JSON file holds. */
  savedDraft?: Draft;
  /** A draft that replaces `draft` once the user confirms. */
  pendingDraft?: Draft;
  hasWriteFailed: boolean;
}

export const useDraftStore = create<DraftState>(() => ({
  draft: createEmptyDraft(),
  undoStack: [],
  hasWriteFailed: false,
}));

export function updateDraft(update: (draft: Draft) => Draft, fieldKey?: string): void {
  dismissToast();
  useDraftStore.setState(({ draft, undoStack, lastFieldKey }) => ({
    draft: update(draft),
    undoStack:
      fieldKey && fieldKey === lastFieldKey ? undoStack : [...undoStack, draft].slice(-MAX_UNDO_DEPTH),
    lastFieldKey: fieldKey,
  }));
}

export function updateRows(update: (rows: Row[]) => Row[], fieldKey?: string): void {
  updateDraft((draft) => ({ ...draft, rows: update(draft.rows), hasManualEdits: true }), fieldKey);
}

export function setTitle(title: string): void {
  updateDraft((draft) => ({ ...draft, title, hasManualEdits: true }), 'title');
}

export function undoEdit(): void {
  useDraftStore.setState(({ draft, undoStack }) => ({
    draft: undoStack.at(-1) ?? draft,
    undoStack: undoStack.slice(0, -1),
    lastFieldKey: undefined,
  }));
}

/** Replaces the draft with `newDraft`, or sets `pendingDraft` if that would discard edits that no file holds. */
export function requestReplacement(newDraft: Draft): void {
  const { draft, savedDraft } = useDraftStore.getState();
  const isSaved = draft.rows === savedDraft?.rows && draft.title === savedDraft.title;
  if (draft.hasManualEdits && draft.rows.length > 0 && !isSaved)
    useDraftStore.setState({ pendingDraft: newDraft });
  else updateDraft(() => newDraft);
}

/** Records that `protocol` was shown or saved. Undo keeps the record, so that a version is never reused. */
export function recordRelease(protocol: ProtocolContent): void {
  const applyRelease = (draft: Draft) =>
    [draft.sourceId, draft.lastRelease?.sourceId].includes(protocol.sourceId)
      ? { ...draft, lastRelease: protocol }
      : draft;
  useDraftStore.setState(({ draft, undoStack }) => ({
    draft: applyRelease(draft),
    undoStack: undoStack.map(applyRelease),
  }));
}
