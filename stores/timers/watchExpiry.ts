import { getFireTime } from '@/lib/timer/notification';
import { getEndTime, type Timer } from '@/lib/timer/timer';
import type { Services } from '@/services';

import { combineSubscriptions } from '../feature';
import type { TimerStore } from './timerStore';

/** A timeout counts uptime, so the wall clock is read this often in case it has jumped. */
const POLL_INTERVAL_MS = 1000;

export interface ExpiryListener {
  /** Receives timers whose notification arrives in the foreground, where it is silent. */
  onForegroundExpiry(timers: Timer[]): void;
  /** Receives timers whose notification was due while the app was closed or in the background. */
  onBackgroundExpiry(timers: Timer[]): void;
}

/**
 * Marks each timer as done when it ends or, if that is in the background, on the return to the foreground.
 * Returns a function that stops watching.
 */
export function watchExpiry(
  timers: TimerStore,
  { clock, lifecycle }: Pick<Services, 'clock' | 'lifecycle'>,
  listener: ExpiryListener,
): () => void {
  const launchTime = clock.getTime();
  // On a return to the foreground, an overdue timeout can run before the lifecycle event does.
  let isForeground = lifecycle.isForeground();
  let cancelTimeout: (() => void) | undefined;

  /** The system has sounded every notification with a fire time up to `foregroundTime`. */
  function expireTimers(foregroundTime = -Infinity): void {
    if (!isForeground) return;
    const expiredTimers = timers.expireTimers();
    const foregroundTimers = expiredTimers.filter((timer) => getFireTime(timer) > foregroundTime);
    const backgroundTimers = expiredTimers.filter((timer) => getFireTime(timer) <= foregroundTime);
    if (foregroundTimers.length > 0) listener.onForegroundExpiry(foregroundTimers);
    if (backgroundTimers.length > 0) listener.onBackgroundExpiry(backgroundTimers);
  }

  function waitUntil(endTime: number): void {
    cancelTimeout = clock.setTimeout(
      () => (clock.getTime() < endTime ? waitUntil(endTime) : expireTimers()),
      Math.max(0, Math.min(endTime - clock.getTime(), POLL_INTERVAL_MS)),
    );
  }

  function scheduleExpiry(): void {
    cancelTimeout?.();
    const runningTimers = timers.getState().records.filter(({ state }) => state === 'running');
    if (runningTimers.length > 0) waitUntil(Math.min(...runningTimers.map(getEndTime)));
  }

  return combineSubscriptions([
    timers.subscribe(({ status }, previous) => {
      if (status === previous.status) expireTimers();
      else expireTimers(previous.status === 'loading' ? launchTime : clock.getTime());
      scheduleExpiry();
    }),
    lifecycle.subscribe((nextIsForeground) => {
      if (nextIsForeground === isForeground) return;
      isForeground = nextIsForeground;
      expireTimers(clock.getTime());
      scheduleExpiry();
    }),
    () => cancelTimeout?.(),
  ]);
}
