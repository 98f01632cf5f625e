import * as v from 'valibot';

import { parseJson } from '@/lib/parseJson';

import { futureValueSchema, rootValueSchema, type StoredChunk } from './storedFormat';

export interface RootContent<Item> {
  records: Item[];
  /** The chunks that were read without any damage. */
  chunks: StoredChunk<Item>[];
  mergedKeys: string[];
  /** Every stored value that holds something unusable. Each must be backed up before its key is reused. */
  corruptTexts: string[];
}

/** Returns the valid records under `rootKey`, or null if it has no value. Rejects if a value cannot be read. */
export async function readRootValue<Item>(
  readText: (key: string) => Promise<string | null>,
  rootKey: string,
  recordSchema: v.GenericSchema<Item>,
): Promise<RootContent<Item> | null> {
  const rootText = await readText(rootKey);
  if (rootText === null) return null;
  const root = parseJson(rootText);
  if (v.is(futureValueSchema, root))
    throw new Error(`${rootKey} has unsupported format version ${root.version}`);
  if (!v.is(rootValueSchema, root))
    return { records: [], chunks: [], mergedKeys: [], corruptTexts: [rootText] };

  const isValidRecord = (value: unknown): value is Item => v.is(recordSchema, value);
  const content: RootContent<Item> = {
    records: [],
    chunks: [],
    mergedKeys: root.mergedKeys ?? [],
    corruptTexts: [],
  };
  if ('records' in root) {
    const records = root.records.filter(isValidRecord);
    return { ...content, records, corruptTexts: records.length < root.records.length ? [rootText] : [] };
  }

  for (const keys of root.chunks) {
    const texts = (await Promise.all(keys.map(readText))).map((text) => text ?? '');
    const chunkText = texts.join('');
    const values = parseJson(chunkText);
    const records = Array.isArray(values) ? values.filter(isValidRecord) : [];
    content.records.push(...records);
    if (Array.isArray(values) && records.length === values.length) {
      content.chunks.push({ keys, records, textLength: chunkText.length });
    } else {
      content.corruptTexts.push(...texts);
    }
  }
  return content;
}
