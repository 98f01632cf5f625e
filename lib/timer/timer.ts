import * as v from 'valibot';

import { wholeNumberSchema } from '@/lib/wholeNumberSchema';
import { timestampSchema } from '@/lib/time/timestamp';

export const timerSchema = v.pipe(
  v.object({
    id: v.string(),
    label: v.string(),
    /** The full length, including added minutes. */
    durationSec: wholeNumberSchema,
    /** When it ends or ended. Null while paused. */
    endsAt: v.nullable(timestampSchema),
    /** The time left at the last start, pause or extension. While running, use `getRemainingSec`. */
    remainingSec: wholeNumberSchema,
    state: v.picklist(['running', 'paused', 'done', 'cancelled']),
    runId: v.nullable(v.string()),
    stepIndex: v.nullable(wholeNumberSchema),
    /** Index into `stripColors`, modulo its length. */
    colorIndex: wholeNumberSchema,
  }),
  v.check(({ state, endsAt }) => state !== 'running' || endsAt !== null),
);

export type Timer = v.InferOutput<typeof timerSchema>;

export type TimerRequest = Pick<Timer, 'label' | 'durationSec' | 'colorIndex'> &
  Partial<Pick<Timer, 'runId' | 'stepIndex'>>;

/** Returns `endsAt` in epoch milliseconds, or Infinity for a paused timer. */
export function getEndTime({ endsAt }: Timer): number {
  return endsAt === null ? Infinity : Date.parse(endsAt);
}

/** Returns whole seconds, rounded up, so that 0 means that the timer has ended. */
export function getRemainingSec(timer: Timer, now: number): number {
  return timer.state === 'running'
    ? Math.max(0, Math.ceil((getEndTime(timer) - now) / 1000))
    : timer.remainingSec;
}

/** Returns the running timers, soonest first. */
export function listRunningTimers(timers: readonly Timer[]): Timer[] {
  return listActiveTimers(timers.filter(({ state }) => state === 'running'));
}

/** A cancelled timer is kept only so that it can be restored. */
export function isActiveTimer({ state }: Timer): boolean {
  return state !== 'cancelled';
}

/** Returns the done, running and paused timers in order of their end, so that none moves when it expires. */
export function listActiveTimers(timers: readonly Timer[]): Timer[] {
  return timers
    .filter(isActiveTimer)
    .map((timer) => ({
      timer,
      endTime: getEndTime(timer),
      pausedSec: timer.state === 'paused' ? timer.remainingSec : 0,
    }))
    .sort((first, second) => first.endTime - second.endTime || first.pausedSec - second.pausedSec)
    .map(({ timer }) => timer);
}
