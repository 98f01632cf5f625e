export interface TimeFormat {
  /** An IANA name, such as `Europe/Berlin`. */
  timeZone: string;
  uses24HourClock: boolean;
}

// Constructing an Intl.DateTimeFormat costs far more than using one.
const formatterCache = new Map<string, Intl.DateTimeFormat>();

function formatWithOptions(timeMs: number, options: Intl.DateTimeFormatOptions): string {
  const cacheKey = JSON.stringify(options);
  const formatter = formatterCache.get(cacheKey) ?? new Intl.DateTimeFormat('en-GB', options);
  formatterCache.set(cacheKey, formatter);
  return formatter.format(timeMs);
}

/** Formats as `14:21` or `2:21 pm`. */
export function formatClockTime(timeMs: number, { timeZone, uses24HourClock }: TimeFormat): string {
  const hourOptions = uses24HourClock
    ? ({ hour: '2-digit', hourCycle: 'h23' } as const)
    : ({ hour: 'numeric', hourCycle: 'h12' } as const);
  return formatWithOptions(timeMs, { timeZone, minute: '2-digit', ...hourOptions });
}

/** Formats as `5 Jan 2027`. */
export function formatDate(timeMs: number, { timeZone }: TimeFormat): string {
  return formatWithOptions(timeMs, { timeZone, day: 'numeric', month: 'short', year: 'numeric' });
}

/** Formats as `5 Jan 2027, 14:21`, or as `14:21` on the day of `referenceTimestamp`. Both are ISO 8601. */
export function formatTimestamp(
  timestamp: string,
  timeFormat: TimeFormat,
  referenceTimestamp?: string,
): string {
  const timeMs = Date.parse(timestamp);
  const date = formatDate(timeMs, timeFormat);
  const clockTime = formatClockTime(timeMs, timeFormat);
  const isReferenceDate =
    referenceTimestamp && date === formatDate(Date.parse(referenceTimestamp), timeFormat);
  return isReferenceDate ? clockTime : `${date}, ${clockTime}`;
}

const HALF_YEAR_MS = 182 * 86_400_000;

/** Formats as `today`, as `5 Jan` within half a year of `now`, or else as `5 Jan 2027`. */
export function formatRelativeDate(timeMs: number, now: number, timeFormat: TimeFormat): string {
  const date = formatDate(timeMs, timeFormat);
  if (date === formatDate(now, timeFormat)) return 'today';
  if (Math.abs(now - timeMs) > HALF_YEAR_MS) return date;
  return formatWithOptions(timeMs, { timeZone: timeFormat.timeZone, day: 'numeric', month: 'short' });
}
