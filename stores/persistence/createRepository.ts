import type * as v from 'valibot';

import type { Services } from '@/services';

import { readRootValue } from './readRootValue';
import { getCollectionKeys, type StoredChunk } from './storedFormat';
import { writeRootValue } from './writeRootValue';

export type RepositoryServices = Pick<Services, 'storage' | 'clock' | 'ids'>;

export interface RepositoryDefinition<Item> {
  /** Part of the storage key. It must never change. */
  name: string;
  schema: v.GenericSchema<Item>;
  /** The records of a main key that has never been written. */
  defaultRecords?: readonly Item[];
}

export interface ReadOutcome<Item> {
  /** The records of each key that no earlier read returned, oldest key first. */
  recordLists: (readonly Item[])[];
  /** Every key has been read, so writes go to the main key. */
  isComplete: boolean;
  hasCorruption: boolean;
}

export interface Repository<Item> {
  readRecords(): Promise<ReadOutcome<Item>>;
  /** Requires a previous `readRecords`, and `records` that include what it returned, less deletions. */
  writeRecords(records: readonly Item[]): Promise<void>;
  removeAllKeys(): Promise<void>;
}

const SEQUENCE_LENGTH = 15;

/** Maps one collection to its storage keys. The caller must not overlap calls. */
export function createRepository<Item>(
  { name, schema, defaultRecords = [] }: RepositoryDefinition<Item>,
  { storage, clock, ids }: RepositoryServices,
): Repository<Item> {
  const { mainKey, chunkPrefix, recoveryPrefix, backupPrefix } = getCollectionKeys(name);
  const failedKeys = new Set<string>();
  /** Keys that the next successful write makes redundant, unless it indexes them. */
  const supersededKeys = new Set<string>();
  let storedChunks: StoredChunk<Item>[] = [];
  let writeKey: string | null = null;

  async function readText(key: string): Promise<string | null> {
    const hasFailedBefore = failedKeys.has(key);
    failedKeys.add(key);
    const text = await storage.getItem(key);
    // iOS answers null when a failed file read is repeated.
    if (text === null && hasFailedBefore) throw new Error(`${key} returned null after a failed read`);
    failedKeys.delete(key);
    return text;
  }

  /** Returns a key that sorts after all of `recoveryKeys`, even if the clock has been set back. */
  function createRecoveryKey(recoveryKeys: readonly string[]): string {
    const sequences = recoveryKeys.map((key) => parseInt(key.slice(recoveryPrefix.length), 10) + 1);
    const sequence = String(Math.max(clock.getTime(), ...sequences)).padStart(SEQUENCE_LENGTH, '0');
    return `${recoveryPrefix}${sequence}.${ids.createId()}`;
  }

  function createChunkKey(): string {
    const key = chunkPrefix + ids.createId();
    supersededKeys.add(key);
    return key;
  }

  async function readRecords(): Promise<ReadOutcome<Item>> {
    const outcome: ReadOutcome<Item> = { recordLists: [], isComplete: false, hasCorruption: false };
    let recoveryKeys: string[] = [];
    try {
      const allKeys = await storage.getAllKeys();
      recoveryKeys = allKeys.filter((key) => key.startsWith(recoveryPrefix)).sort();
      // Newest first, stopping at a failure: an older version of a record must not be shown, edited and saved as newest.
      for (const rootKey of [mainKey, ...recoveryKeys].reverse()) {
        if (rootKey === writeKey || supersededKeys.has(rootKey)) continue;
        const content = await readRootValue(readText, rootKey, schema);
        if (!content && rootKey === mainKey) outcome.recordLists.unshift(defaultRecords);
        if (!content) continue;
        for (const text of content.corruptTexts) await storage.setItem(backupPrefix + ids.createId(), text);
        outcome.hasCorruption ||= content.corruptTexts.length > 0;
        outcome.recordLists.unshift(content.records);
        content.mergedKeys.forEach((key) => supersededKeys.add(key));
        if (rootKey === mainKey) storedChunks = content.chunks;
        else supersededKeys.add(rootKey);
      }
      // An interrupted write leaves unindexed chunks. So does a corrupt index, whose chunks are kept with its backup.
      if (!outcome.hasCorruption && !allKeys.some((key) => key.startsWith(backupPrefix))) {
        allKeys.filter((key) => key.startsWith(chunkPrefix)).forEach((key) => supersededKeys.add(key));
      }
    } catch {
      writeKey ??= createRecoveryKey(recoveryKeys);
      return outcome;
    }
    if (writeKey) supersededKeys.add(writeKey);
    writeKey = mainKey;
    return { ...outcome, isComplete: true };
  }

  /** Removes recovery keys oldest first, then chunks. After a failure the remaining keys wait for the next write. */
  async function removeSupersededKeys(recoveryKeys: readonly string[]): Promise<void> {
    for (const key of new Set([...recoveryKeys, ...supersededKeys])) {
      const [{ status }] = await Promise.allSettled([storage.removeItem(key)]);
      if (status === 'rejected') return;
      supersededKeys.delete(key);
    }
  }

  async function writeRecords(records: readonly Item[]): Promise<void> {
    if (writeKey === null) throw new Error(`Collection "${name}" was written before it was read`);
    const recoveryKeys = [...supersededKeys].filter((key) => key.startsWith(recoveryPrefix)).sort();
    // A recovery key wins over the main key for as long as it exists, so the newest one is kept current.
    const rootKeys = writeKey === mainKey ? [...recoveryKeys.slice(-1), mainKey] : [writeKey];
    for (const rootKey of rootKeys) {
      const mergedKeys = recoveryKeys.filter((key) => key < rootKey);
      const chunks = await writeRootValue(storage, {
        rootKey,
        records,
        storedChunks,
        mergedKeys,
        createChunkKey,
      });
      storedChunks.flatMap(({ keys }) => keys).forEach((key) => supersededKeys.add(key));
      chunks.flatMap(({ keys }) => keys).forEach((key) => supersededKeys.delete(key));
      storedChunks = chunks;
    }
    await removeSupersededKeys(recoveryKeys);
  }

  async function removeAllKeys(): Promise<void> {
    const auxiliaryKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(`${mainKey}.`));
    await storage.removeItem(mainKey);
    auxiliaryKeys.forEach((key) => supersededKeys.add(key));
    failedKeys.clear();
    storedChunks = [];
    writeKey = mainKey;
    // Descending order removes recovery keys before the chunks that they index.
    for (const key of auxiliaryKeys.sort().reverse()) await storage.removeItem(key);
    supersededKeys.clear();
  }

  return { readRecords, writeRecords, removeAllKeys };
}
