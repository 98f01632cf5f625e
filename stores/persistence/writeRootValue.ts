import type { StorageService } from '@/services/storage';

import { planChunks } from './planChunks';
import { FORMAT_VERSION, MAX_VALUE_LENGTH, type StoredChunk } from './storedFormat';

export interface WriteRequest<Item> {
  rootKey: string;
  records: readonly Item[];
  storedChunks: readonly StoredChunk<Item>[];
  mergedKeys: readonly string[];
  createChunkKey(): string;
}

/** Splits `text` into storable values without separating a surrogate pair. */
function splitText(text: string): string[] {
  if (text.length <= MAX_VALUE_LENGTH) return [text];
  const splitIndex = /[\uD800-\uDBFF]/.test(text.charAt(MAX_VALUE_LENGTH - 1))
    ? MAX_VALUE_LENGTH - 1
    : MAX_VALUE_LENGTH;
  return [text.slice(0, splitIndex), ...splitText(text.slice(splitIndex))];
}

/**
 * Stores `records` under `rootKey` and returns the chunks that it now indexes. Changed chunks go to new keys before
 * `rootKey` is switched, so an interruption at any point leaves the old state or the new.
 */
export async function writeRootValue<Item>(
  storage: Pick<StorageService, 'setItem'>,
  request: WriteRequest<Item>,
): Promise<StoredChunk<Item>[]> {
  const { rootKey, records, storedChunks, mergedKeys, createChunkKey } = request;
  const header = { version: FORMAT_VERSION, mergedKeys: mergedKeys.length > 0 ? mergedKeys : undefined };
  const plannedChunks = planChunks(records, storedChunks);
  if (plannedChunks.reduce((sum, chunk) => sum + chunk.textLength, 0) <= MAX_VALUE_LENGTH) {
    await storage.setItem(rootKey, JSON.stringify({ ...header, records }));
    return [];
  }

  const chunks: StoredChunk<Item>[] = [];
  for (const chunk of plannedChunks) {
    if ('keys' in chunk) {
      chunks.push(chunk);
      continue;
    }
    const keys: string[] = [];
    for (const text of splitText(`[${chunk.recordTexts.join(',')}]`)) {
      const key = createChunkKey();
      await storage.setItem(key, text);
      keys.push(key);
    }
    chunks.push({ keys, records: chunk.records, textLength: chunk.textLength });
  }
  await storage.setItem(rootKey, JSON.stringify({ ...header, chunks: chunks.map(({ keys }) => keys) }));
  return chunks;
}
