import type { StoredChunk } from './storedFormat';

/** Small enough that rewriting the chunk of one changed record takes well under a frame. */
const TARGET_CHUNK_LENGTH = 64_000;

export interface UnwrittenChunk<Item> {
  records: Item[];
  recordTexts: string[];
  textLength: number;
}

/** Groups `records` into chunks. A stored chunk whose records are unchanged, by identity, is reused and not serialized. */
export function planChunks<Item>(
  records: readonly Item[],
  storedChunks: readonly StoredChunk<Item>[],
): (StoredChunk<Item> | UnwrittenChunk<Item>)[] {
  const chunksByFirstRecord = new Map(storedChunks.map((chunk) => [chunk.records[0], chunk]));
  const chunks: (StoredChunk<Item> | UnwrittenChunk<Item>)[] = [];
  let openChunk: UnwrittenChunk<Item> | null = null;

  for (let index = 0; index < records.length;) {
    const record = records[index] as Item;
    const storedChunk = chunksByFirstRecord.get(record);
    if (storedChunk?.records.every((storedRecord, offset) => storedRecord === records[index + offset])) {
      chunks.push(storedChunk);
      openChunk = null;
      index += storedChunk.records.length;
      continue;
    }
    const recordText = JSON.stringify(record);
    if (!openChunk || openChunk.textLength + recordText.length > TARGET_CHUNK_LENGTH) {
      openChunk = { records: [], recordTexts: [], textLength: 0 };
      chunks.push(openChunk);
    }
    openChunk.records.push(record);
    openChunk.recordTexts.push(recordText);
    openChunk.textLength += recordText.length + 1;
    index += 1;
  }
  return chunks;
}
