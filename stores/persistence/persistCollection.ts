import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ToastStore } from '../toastStore';
import { createRepository, type RepositoryDefinition, type RepositoryServices } from './createRepository';

export interface CollectionDefinition<Item> extends RepositoryDefinition<Item> {
  /** Names the collection in messages to the user, such as "timers". */
  label: string;
  getId(record: Item): string;
  /** Restores invariants that span records, after a load has merged stored records with those in memory. */
  normalizeRecords?(records: readonly Item[]): readonly Item[];
}

export interface CollectionState<Item> {
  /** In insertion order. Records are immutable: a change is detected by identity. */
  records: readonly Item[];
  /** While `unreadable`, stored records may be missing from `records`, and changes go to a recovery key. */
  status: 'loading' | 'ready' | 'unreadable';
}

export interface Collection<Item> extends StoreApi<CollectionState<Item>> {
  /** Reads stored records and merges them under those in memory. Does nothing once the status is `ready`. */
  loadRecords(): Promise<void>;
  /** Replaces the record with the same ID, or appends `record`. */
  saveRecord(record: Item): void;
  /** Changes and writes nothing if no record matches. */
  removeRecords(predicate: (record: Item) => boolean): void;
  /** Resolves to whether every change made before the call is in storage. */
  flushWrites(): Promise<boolean>;
  /** Returns to the state of a fresh install. Rejects if a key could not be removed. */
  clearRecords(): Promise<void>;
}

export interface PersistenceContext {
  services: RepositoryServices;
  toasts: Pick<ToastStore, 'showToast'>;
}

/** Creates a store whose `records` are written to storage on every change. */
export function persistCollection<Item>(
  definition: CollectionDefinition<Item>,
  { services, toasts }: PersistenceContext,
): Collection<Item> {
  const { label, getId, defaultRecords = [], normalizeRecords } = definition;
  const repository = createRepository(definition, services);
  const store = createStore<CollectionState<Item>>(() => ({ records: [], status: 'loading' }));
  /** The records that storage is known to hold, or null if it must be written in any case. */
  let savedRecords: readonly Item[] | null = store.getState().records;
  let hasWriteFailed = false;
  let queueTail: Promise<unknown> = Promise.resolve();

  const showError = (message: string) => toasts.showToast({ message, tone: 'error' });

  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(operation, operation);
    queueTail = result;
    return result;
  }

  async function writeChanges(): Promise<boolean> {
    const { records, status } = store.getState();
    if (records === savedRecords) return true;
    if (status === 'loading') return false;
    try {
      await repository.writeRecords(records);
      savedRecords = records;
      hasWriteFailed = false;
    } catch {
      if (!hasWriteFailed) showError(`Couldn’t save your ${label}. Meniscus will try again.`);
      hasWriteFailed = true;
    }
    return !hasWriteFailed;
  }

  async function mergeStoredRecords(): Promise<void> {
    if (store.getState().status === 'ready') return;
    const { recordLists, isComplete, hasCorruption } = await repository.readRecords();
    const { records: currentRecords, status: previousStatus } = store.getState();
    if (previousStatus === 'ready') return; // `clearRecords` was called during the read.

    const sourceLists = [...recordLists, currentRecords];
    const mergedRecords = [...new Map(sourceLists.flat().map((record) => [getId(record), record])).values()];
    const records = normalizeRecords?.(mergedRecords) ?? mergedRecords;
    const [firstList = []] = sourceLists;
    const matchesStorage =
      previousStatus === 'loading' &&
      !hasCorruption &&
      currentRecords.length === 0 &&
      records.length === firstList.length &&
      records.every((record, index) => record === firstList[index]);
    savedRecords = matchesStorage ? records : null;
    store.setState({ records, status: isComplete ? 'ready' : 'unreadable' });

    if (hasCorruption) showError(`Some of your saved ${label} were damaged and couldn’t be opened.`);
    else if (!isComplete && previousStatus === 'loading')
      showError(`Couldn’t read your saved ${label}. Nothing was deleted.`);
  }

  const flushWrites = () => enqueueOperation(writeChanges);
  store.subscribe(({ records }) => {
    if (records !== savedRecords) void flushWrites();
  });

  return {
    ...store,
    flushWrites,
    loadRecords: () => enqueueOperation(mergeStoredRecords),
    saveRecord(record) {
      const records = store.getState().records.slice();
      const recordId = getId(record);
      const index = records.findLastIndex((candidate) => getId(candidate) === recordId);
      records[index === -1 ? records.length : index] = record;
      store.setState({ records });
    },
    removeRecords(predicate) {
      const previousRecords = store.getState().records;
      const records = previousRecords.filter((record) => !predicate(record));
      if (records.length < previousRecords.length) store.setState({ records });
    },
    clearRecords() {
      // Queued before the state changes, so that the write which the change triggers finds nothing to do.
      const removal = enqueueOperation(async () => {
        savedRecords = null;
        await repository.removeAllKeys();
        savedRecords = defaultRecords;
      });
      savedRecords = defaultRecords;
      store.setState({ records: defaultRecords, status: 'ready' });
      return removal;
    },
  };
}
