import * as v from 'valibot';

export const FORMAT_VERSION = 1;

/** In UTF-16 code units, so at most 1.5 MB of UTF-8. Android cannot read back a value over about 2 MB. */
export const MAX_VALUE_LENGTH = 500_000;

/** The value of a collection's key or of a recovery key. */
export const rootValueSchema = v.intersect([
  v.object({
    version: v.literal(FORMAT_VERSION),
    /** Older recovery keys whose records this value already includes. They are ignored if their removal was interrupted. */
    mergedKeys: v.optional(v.array(v.string())),
  }),
  v.union([
    v.object({ records: v.array(v.unknown()) }),
    /** For each chunk, the keys whose values concatenate to a JSON array of records. */
    v.object({ chunks: v.array(v.array(v.string())) }),
  ]),
]);

/** A value that a later release wrote. */
export const futureValueSchema = v.object({ version: v.pipe(v.number(), v.gtValue(FORMAT_VERSION)) });

export interface CollectionKeys {
  mainKey: string;
  chunkPrefix: string;
  recoveryPrefix: string;
  backupPrefix: string;
}

export function getCollectionKeys(collectionName: string): CollectionKeys {
  const mainKey = `meniscus.${collectionName}`;
  return {
    mainKey,
    chunkPrefix: `${mainKey}.chunk.`,
    recoveryPrefix: `${mainKey}.recovery.`,
    backupPrefix: `${mainKey}.backup.`,
  };
}

/** Consecutive records that are stored together, under `keys`. */
export interface StoredChunk<Item> {
  keys: string[];
  records: readonly Item[];
  textLength: number;
}
