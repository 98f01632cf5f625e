import { combineSubscriptions, type Feature } from '../feature';
import type { FeatureContext } from '../storeContext';
import { createAlarmStore } from './alarmStore';
import { createNotificationScheduler } from './createNotificationScheduler';
import { createTicker } from './createTicker';
import { createPresetStore } from './presetStore';
import { createTimerStore } from './timerStore';

export function createTimerFeature(context: FeatureContext) {
  const timers = createTimerStore(context);
  const presets = createPresetStore(context);
  const alarms = createAlarmStore(timers, context);
  const scheduler = createNotificationScheduler(timers, context);
  const feature: Feature = {
    collections: [timers, presets],
    connectDevice: () =>
      combineSubscriptions([
        alarms.startAlarms(),
        scheduler.startScheduling(),
        // The prompt that a stored timer caused may have been left unanswered.
        timers.subscribe(({ records }, previous) => {
          if (previous.status === 'loading' && records.some(({ state }) => state === 'running'))
            void context.notificationPermission.requestPermission();
        }),
      ]),
    clearDevice: scheduler.flushNotifications,
  };
  return { stores: { timers, presets, alarms, ticker: createTicker(context.services) }, feature };
}
