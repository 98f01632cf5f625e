import { MAX_DURATION_SEC } from '@/lib/time/duration';
import { toTimestamp } from '@/lib/time/timestamp';

import { getEndTime, getRemainingSec, type Timer, type TimerRequest } from './timer';

const EXTENSION_SEC = 60;

/** A change of state at `now`. It returns `timer` itself if it does not apply. */
export type TimerTransition = (timer: Timer, now: number) => Timer;

export function createTimer(id: string, request: TimerRequest, now: number): Timer {
  const { label, durationSec, colorIndex, runId = null, stepIndex = null } = request;
  const endsAt = toTimestamp(now + durationSec * 1000);
  return {
    id,
    label,
    durationSec,
    endsAt,
    remainingSec: durationSec,
    state: 'running',
    runId,
    stepIndex,
    colorIndex,
  };
}

export const expireTimer: TimerTransition = (timer, now) =>
  timer.state === 'running' && getEndTime(timer) <= now
    ? { ...timer, state: 'done', remainingSec: 0 }
    : timer;

/** A timer that has reached zero is not paused, so that it still rings. */
export const pauseTimer: TimerTransition = (timer, now) => {
  const remainingSec = getRemainingSec(timer, now);
  return timer.state === 'running' && remainingSec > 0
    ? { ...timer, state: 'paused', endsAt: null, remainingSec }
    : timer;
};

export const resumeTimer: TimerTransition = (timer, now) =>
  timer.state === 'paused'
    ? { ...timer, state: 'running', endsAt: toTimestamp(now + timer.remainingSec * 1000) }
    : timer;

/** Adds a minute, up to 30 days left. A timer that has ended restarts with one minute. */
export const extendTimer: TimerTransition = (timer, now) => {
  if (timer.state === 'cancelled') return timer;
  const remainingSec = getRemainingSec(timer, now);
  if (remainingSec === 0) return createTimer(timer.id, { ...timer, durationSec: EXTENSION_SEC }, now);
  const addedSec = Math.max(0, Math.min(EXTENSION_SEC, MAX_DURATION_SEC - remainingSec));
  const endsAt = timer.endsAt && toTimestamp(getEndTime(timer) + addedSec * 1000);
  return {
    ...timer,
    endsAt,
    durationSec: timer.durationSec + addedSec,
    remainingSec: remainingSec + addedSec,
  };
};

export const cancelTimer: TimerTransition = (timer) =>
  timer.state === 'running' || timer.state === 'paused' ? { ...timer, state: 'cancelled' } : timer;

/** Undoes `cancelTimer`. A running timer keeps its original end. */
export const restoreTimer: TimerTransition = (timer) =>
  timer.state === 'cancelled' ? { ...timer, state: timer.endsAt === null ? 'paused' : 'running' } : timer;
