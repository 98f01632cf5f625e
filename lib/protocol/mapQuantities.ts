import { findQuantities } from './findQuantities';

/** Returns the pieces of `text` in order, with each quantity replaced by the result of `mapQuantity`. */
export function mapQuantities<Result>(
  text: string,
  mapQuantity: (quantityText: string, index: number) => Result,
): (string | Result)[] {
  const ranges = findQuantities(text);
  const pieces = ranges.flatMap(({ start, end }, index) => [
    text.slice(ranges[index - 1]?.end ?? 0, start),
    mapQuantity(text.slice(start, end), index),
  ]);
  return [...pieces, text.slice(ranges.at(-1)?.end ?? 0)];
}
