import { planNotifications } from '@/lib/timer/planNotifications';

import { createReconciler } from '../createReconciler';
import { combineSubscriptions } from '../feature';
import type { FeatureContext } from '../storeContext';
import type { TimerStore } from './timerStore';

const RETRY_DELAY_MS = 3000;
/** A single failure is expected when a fire time passes while its request is in flight. */
const REPORTED_FAILURE_COUNT = 2;

export interface NotificationScheduler {
  /** Keeps the system's notifications in line with the timers. Returns a function that stops this. */
  startScheduling(): () => void;
  /** Resolves once the notifications match the timers. Rejects if a call to the system failed. */
  flushNotifications(): Promise<void>;
}

/** Like `Promise.all`, but leaves no call in flight when it rejects. */
async function settleCalls(calls: Promise<void>[]): Promise<void> {
  await Promise.allSettled(calls);
  await Promise.all(calls);
}

export function createNotificationScheduler(
  timers: TimerStore,
  context: FeatureContext,
): NotificationScheduler {
  const { notificationPermission, settings, toasts } = context;
  const { clock, lifecycle, notifications } = context.services;
  // After a force-stop, Android still lists requests whose alarms are gone.
  let isScheduleTrusted = false;
  let failureCount = 0;
  let cancelRetry: (() => void) | undefined;

  async function applyPlan(): Promise<void> {
    const [scheduled, delivered] = await Promise.all([
      notifications.listScheduled(),
      notifications.listDelivered(),
    ]);
    const { records, status } = timers.getState();
    const { cancelIds, dismissIds, requests } = planNotifications(
      {
        timers: records,
        isComplete: status === 'ready',
        scheduled,
        delivered,
        isScheduleTrusted,
        maxScheduledCount: notifications.maxScheduledCount,
        hasVibration: settings.getSettings().haptics,
      },
      clock.getTime(),
    );
    isScheduleTrusted = true;
    const removals = [
      ...cancelIds.map((timerId) => notifications.cancelScheduled(timerId)),
      ...dismissIds.map((timerId) => notifications.dismissDelivered(timerId)),
    ];
    await Promise.allSettled(removals);
    await settleCalls([
      ...removals,
      ...requests.map((request) => notifications.scheduleNotification(request)),
    ]);
  }

  function handleFailure(): void {
    failureCount += 1;
    isScheduleTrusted = false;
    // iOS may refuse every request until the permission is granted, and the grant causes a run of its own.
    if (notificationPermission.getState().status !== 'granted') return;
    cancelRetry = clock.setTimeout(reconcileNotifications, RETRY_DELAY_MS);
    if (failureCount === REPORTED_FAILURE_COUNT)
      toasts.showToast({
        message: 'Couldn’t set an alarm. Keep Meniscus open to hear your timers.',
        tone: 'error',
      });
  }

  const reconcileNotifications = createReconciler('timer notifications', async () => {
    cancelRetry?.();
    if (timers.getState().status === 'loading') return;
    try {
      await applyPlan();
      failureCount = 0;
    } catch (error) {
      handleFailure();
      throw error;
    }
  });

  function rescheduleNotifications(): void {
    isScheduleTrusted = false;
    void reconcileNotifications();
  }

  return {
    startScheduling: () =>
      combineSubscriptions([
        timers.subscribe(({ status }, previous) =>
          status === previous.status ? reconcileNotifications() : rescheduleNotifications(),
        ),
        settings.subscribe(reconcileNotifications),
        // A delivery frees a slot for a timer beyond `maxScheduledCount`.
        notifications.subscribeToDeliveries(reconcileNotifications),
        notificationPermission.subscribe(({ status }, previous) => {
          if (status === 'granted' && previous.status !== 'granted') rescheduleNotifications();
        }),
        // iOS counts down an interval, which is wrong once the user has changed the time in the system settings.
        lifecycle.subscribe((isForeground) => isForeground && rescheduleNotifications()),
        () => cancelRetry?.(),
      ]),
    async flushNotifications() {
      await reconcileNotifications();
      if (failureCount > 0) throw new Error('The notifications do not match the timers');
    },
  };
}
