import { type ColorToken, stripColors } from '@/lib/theme';
import { formatDuration } from '@/lib/time/duration';
import { formatClockTime, formatRelativeDate, type TimeFormat } from '@/lib/time/formatDateTime';

/** Returns the colour of a timer or of a preset. */
export function getTimerColor({ colorIndex }: { colorIndex: number }): ColorToken {
  return stripColors[colorIndex % stripColors.length] ?? stripColors[0];
}

/** Formats as `14:21`, or as `9 Jan, 14:21` if `endTime` is not on the day of `now`. */
export function formatEndTime(endTime: number, now: number, timeFormat: TimeFormat): string {
  const date = formatRelativeDate(endTime, now, timeFormat);
  const clockTime = formatClockTime(endTime, timeFormat);
  return date === 'today' ? clockTime : `${date}, ${clockTime}`;
}

/** Formats as `just now`, `42 s ago`, `1 h 5 min ago` or `2 d 3 h ago`. */
export function formatElapsedTime(elapsedSec: number): string {
  if (elapsedSec < 1) return 'just now';
  const resolutionSec = elapsedSec < 60 ? 1 : elapsedSec < 86_400 ? 60 : 3600;
  return `${formatDuration(Math.floor(elapsedSec / resolutionSec) * resolutionSec)} ago`;
}
