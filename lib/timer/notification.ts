import { formatDuration } from '@/lib/time/duration';

import { getEndTime, type Timer } from './timer';

/** What the system reports of a scheduled or delivered notification. A timer has at most one of each. */
export interface TimerNotification {
  timerId: string;
  /** Epoch milliseconds, on a whole second. */
  fireTime: number;
  hasVibration: boolean;
  title: string;
}

export interface NotificationRequest extends TimerNotification {
  body: string;
}

/** Rounds the end up to a whole second, because iOS truncates a date trigger and would fire early. */
export function getFireTime(timer: Timer): number {
  return Math.ceil(getEndTime(timer) / 1000) * 1000;
}

/** Returns the text of the notification and of the banner. */
export function describeExpiry({ label, durationSec, stepIndex }: Timer): { title: string; body: string } {
  const origin = stepIndex === null ? '' : ` for step ${stepIndex + 1}`;
  return { title: `${label} is done`, body: `${formatDuration(durationSec)} timer${origin}` };
}

export function createNotificationRequest(timer: Timer, hasVibration: boolean): NotificationRequest {
  return { timerId: timer.id, fireTime: getFireTime(timer), hasVibration, ...describeExpiry(timer) };
}
