/** Sorts by the ISO 8601 timestamp under `key`. Of two records with one timestamp, the later in `records` leads. */
export function sortNewestFirst<Key extends string, Item extends Record<Key, string>>(
  records: readonly Item[],
  key: Key,
): Item[] {
  return [...records].reverse().sort((first, second) => Date.parse(second[key]) - Date.parse(first[key]));
}
