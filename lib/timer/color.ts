import { type ColorToken, stripColors } from '@/lib/theme';

/** A timer or a preset. */
interface ColoredRecord {
  colorIndex: number;
}

export function getTimerColor({ colorIndex }: ColoredRecord): ColorToken {
  return stripColors[colorIndex % stripColors.length] ?? stripColors[0];
}

/** Returns the index of the first colour that `records` use least. */
export function selectColorIndex(records: readonly ColoredRecord[]): number {
  const counts = stripColors.map(
    (color) => records.filter((record) => getTimerColor(record) === color).length,
  );
  return counts.indexOf(Math.min(...counts));
}
