import { MAX_DURATION_SEC } from '@/lib/time/duration';

import { findDurations } from './findDurations';

export type DurationInputError = 'missingUnit' | 'invalid' | 'outOfRange';

export type DurationInputResult =
  { ok: true; durationSec: number | null } | { ok: false; error: DurationInputError };

/** The context in which `findDurations` reads `5m` and `5'` as times. */
const PREFIX = 'for ';

/** Reads a timer field, which must hold one duration or nothing. */
export function parseDurationInput(input: string): DurationInputResult {
  const text = input.trim().replace(/\s+/g, ' ').replace(/\.$/, '').toLowerCase();
  if (text === '') return { ok: true, durationSec: null };
  const [duration] = findDurations(PREFIX + text);
  if (!duration && /^[\d.,:]+$/.test(text)) return { ok: false, error: 'missingUnit' };
  if (!duration || duration.end - duration.start !== text.length) return { ok: false, error: 'invalid' };
  const { durationSec } = duration;
  return durationSec >= 1 && durationSec <= MAX_DURATION_SEC
    ? { ok: true, durationSec }
    : { ok: false, error: 'outOfRange' };
}
