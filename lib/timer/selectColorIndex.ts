import { stripColors } from '@/lib/theme';

import { getTimerColor } from './describeTimer';

/** Returns the index of the first colour that the timers or presets in `records` use least. */
export function selectColorIndex(records: readonly { colorIndex: number }[]): number {
  const counts = stripColors.map(
    (color) => records.filter((record) => getTimerColor(record) === color).length,
  );
  return counts.indexOf(Math.min(...counts));
}
