/** Formats as `1 step` or `9 steps`. Requires a `noun` whose plural ends in an added "s". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
