/** The longest timer or step duration: 30 days. */
export const MAX_DURATION_SEC = 2_592_000;

export interface DurationParts {
  days: number;
  hours: number;
  minutes: number;
  seconds: number;
}

/** Requires an integer `durationSec` ≥ 0, as do the formatters below. */
export function splitDuration(durationSec: number): DurationParts {
  return {
    days: Math.floor(durationSec / 86_400),
    hours: Math.floor(durationSec / 3600) % 24,
    minutes: Math.floor(durationSec / 60) % 60,
    seconds: durationSec % 60,
  };
}

/** Formats as `45 s`, `5 min` or `1 h 30 min`, with a no-break space between each number and its unit. */
export function formatDuration(durationSec: number): string {
  const { days, hours, minutes, seconds } = splitDuration(durationSec);
  const parts = Object.entries({ d: days, h: hours, min: minutes, s: seconds }).filter(
    ([, amount]) => amount > 0,
  );
  return parts.map(([unit, amount]) => `${amount}\u00A0${unit}`).join(' ') || '0\u00A0s';
}

/** Formats as `0:42`, `1:00:00` or `2d 3:00:00`. */
export function formatCountdown(durationSec: number): string {
  const { days, hours, minutes, seconds } = splitDuration(durationSec);
  const padDigits = (amount: number) => String(amount).padStart(2, '0');
  if (durationSec < 3600) return `${minutes}:${padDigits(seconds)}`;
  return `${days > 0 ? `${days}d\u00A0` : ''}${hours}:${padDigits(minutes)}:${padDigits(seconds)}`;
}
