import { matchQuantities } from './matchQuantities';

/** UTF-16 offsets; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

/** Returns the amounts, temperatures, times, speeds and ratios in `text`, in order and without overlap. */
export function findQuantities(text: string): TextRange[] {
  return matchQuantities(text).map(({ start, end }) => ({ start, end }));
}
