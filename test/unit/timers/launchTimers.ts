import { flushPromises } from '../../fakes/createFakeServices';
import { createNotificationSystem } from '../../fakes/notifications';
import { launchApp } from '../launchApp';

function addTimerHelpers(app) {
  const { services, stores } = app;
  return {
    ...app,
    system: services.notifications.system,
    async startTimer(label, durationSec) {
      const timer = stores.timers.startTimer({ label, durationSec, colorIndex: 0 });
      await flushPromises();
      return timer?.id;
    },
    async advanceTime(durationMs) {
      services.clock.advanceTime(durationMs);
      await flushPromises();
    },
    listTimers: () => stores.timers.getState().records,
    listAnnouncedLabels: () => stores.alarms.getState().announcedTimers.map(({ label }) => label),
    pressUndo: () => stores.toasts.getState().toasts.at(-1)?.action?.onPress(),
    relaunchApp: async (overrides) => addTimerHelpers(await app.relaunchApp(overrides)),
  };
}

/** Launches the app on a device whose notification system has `systemOverrides`. */
export async function launchTimers(systemOverrides) {
  return addTimerHelpers(
    await launchApp({ device: { notificationSystem: createNotificationSystem(systemOverrides) } }),
  );
}
