import * as v from 'valibot';

import { parseJson } from '@/lib/parseJson';

import { showToast } from '../pageStore';
import { type Draft, draftSchema } from './draft';
import { useDraftStore } from './draftStore';

const STORAGE_KEY = 'meniscus-desktop.draft';
const BACKUP_KEY = `${STORAGE_KEY}.backup`;
const FORMAT_VERSION = 1;

const storedValueSchema = v.object({ version: v.literal(FORMAT_VERSION), draft: draftSchema });

/** Runs `operation`, which throws if storage is disabled or full. */
function accessStorage(operation: () => void): void {
  try {
    operation();
    useDraftStore.setState({ hasWriteFailed: false });
  } catch {
    useDraftStore.setState({ hasWriteFailed: true });
  }
}

/** Loads the draft from localStorage, writes it on each change, and follows the writes of other tabs. */
export function persistDraft(): void {
  let storedDraft: Draft = useDraftStore.getState().draft;

  function loadDraft(): void {
    const text = localStorage.getItem(STORAGE_KEY);
    if (text === null) return;
    const result = v.safeParse(storedValueSchema, parseJson(text));
    if (result.success) {
      storedDraft = result.output.draft;
      useDraftStore.setState({ draft: storedDraft, undoStack: [], lastFieldKey: undefined });
      return;
    }
    showToast('error', 'Your last draft could not be read. Paste its text or open its file again.');
    localStorage.setItem(BACKUP_KEY, text);
    localStorage.removeItem(STORAGE_KEY);
  }

  accessStorage(loadDraft);
  window.addEventListener('storage', ({ key }) => key === STORAGE_KEY && accessStorage(loadDraft));
  useDraftStore.subscribe(({ draft }) => {
    if (draft === storedDraft) return;
    storedDraft = draft;
    accessStorage(() =>
      localStorage.setItem(STORAGE_KEY, JSON.stringify({ version: FORMAT_VERSION, draft })),
    );
  });
}
