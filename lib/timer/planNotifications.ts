import {
  createNotificationRequest,
  getFireTime,
  type NotificationRequest,
  type TimerNotification,
} from './notification';
import { isActiveTimer, listRunningTimers, type Timer } from './timer';

export interface NotificationState {
  timers: readonly Timer[];
  /** False if stored timers may be missing from `timers`. Nothing is then cancelled or dismissed. */
  isComplete: boolean;
  scheduled: readonly TimerNotification[];
  delivered: readonly TimerNotification[];
  /** False if an entry of `scheduled` may have lost its alarm. Each is then scheduled again. */
  isScheduleTrusted: boolean;
  maxScheduledCount: number;
  hasVibration: boolean;
}

export interface NotificationPlan {
  cancelIds: string[];
  dismissIds: string[];
  /** To be made after the cancellations, so that `maxScheduledCount` is never exceeded. */
  requests: NotificationRequest[];
}

/** Returns the calls that bring the system's notifications into line with the timers. */
export function planNotifications(state: NotificationState, now: number): NotificationPlan {
  const { timers, isComplete, scheduled, delivered, isScheduleTrusted, hasVibration } = state;
  const fireTimes = new Map(timers.filter(isActiveTimer).map((timer) => [timer.id, getFireTime(timer)]));
  const isCurrent = ({ timerId, fireTime }: TimerNotification) => fireTimes.get(timerId) === fireTime;
  const listTimerIds = (notifications: readonly TimerNotification[]) =>
    notifications.map(({ timerId }) => timerId);

  // iOS rejects a date in the past, and Android drops it together with the alarm that it replaces.
  const upcomingTimers = listRunningTimers(timers).filter((timer) => getFireTime(timer) > now);
  const upcomingIds = new Set(upcomingTimers.map(({ id }) => id));
  // The notification of a timer that has ended is about to be delivered. In the background it is the only alarm.
  const retainedIds = listTimerIds(
    scheduled.filter((entry) => !upcomingIds.has(entry.timerId) && (isCurrent(entry) || !isComplete)),
  );
  const selectedTimers = upcomingTimers.slice(0, Math.max(0, state.maxScheduledCount - retainedIds.length));
  const expectedIds = new Set([...retainedIds, ...selectedTimers.map(({ id }) => id)]);
  const trustedEntries = new Map(isScheduleTrusted ? scheduled.map((entry) => [entry.timerId, entry]) : []);
  const isScheduled = ({ timerId, fireTime, title }: NotificationRequest) => {
    const entry = trustedEntries.get(timerId);
    return entry?.fireTime === fireTime && entry.title === title && entry.hasVibration === hasVibration;
  };

  return {
    cancelIds: isComplete ? listTimerIds(scheduled).filter((timerId) => !expectedIds.has(timerId)) : [],
    dismissIds: isComplete ? listTimerIds(delivered.filter((entry) => !isCurrent(entry))) : [],
    requests: selectedTimers
      .map((timer) => createNotificationRequest(timer, hasVibration))
      .filter((request) => !isScheduled(request)),
  };
}
