import { createEmitter } from './createEmitter';

const MAX_TIMEOUT_MS = 2 ** 31 - 1;

/** The state that the operating system keeps. Store it as `device.notificationSystem` to preset it. */
export function createNotificationSystem(overrides = {}) {
  return {
    permission: 'granted',
    /** The permission after the prompt. */
    promptResult: 'granted',
    promptCount: 0,
    maxScheduledCount: 64,
    /** Requests by timer ID. */
    scheduled: new Map(),
    delivered: new Map(),
    /** IDs that are listed as scheduled but never fire, as after a force-stop on Android. */
    disarmedIds: new Set(),
    /** Every request that has been delivered. */
    deliveryLog: [],
    /** The timer of the notification whose tap launches the app. */
    launchTimerId: null,
    ...overrides,
  };
}

/** Has the stricter behaviour of the two platforms: it rejects a past date and a request over the limit. */
export function createFakeNotifications({ device, clock }) {
  const system = (device.notificationSystem ??= createNotificationSystem());
  const deliveries = createEmitter();
  const taps = createEmitter();
  let cancelTimeout;

  function deliverNotifications() {
    const armedRequests = [...system.scheduled.values()].filter(
      ({ timerId }) => !system.disarmedIds.has(timerId),
    );
    const delays = [];
    for (const request of armedRequests) {
      if (request.fireTime > clock.getTime()) {
        delays.push(request.fireTime - clock.getTime());
        continue;
      }
      system.scheduled.delete(request.timerId);
      if (system.permission !== 'granted') continue;
      system.delivered.set(request.timerId, request);
      system.deliveryLog.push(request);
      deliveries.emitEvent();
    }
    cancelTimeout?.();
    if (delays.length > 0)
      cancelTimeout = clock.setTimeout(deliverNotifications, Math.min(...delays, MAX_TIMEOUT_MS));
  }

  const waitForRelease = () =>
    notifications.isDelayed ? new Promise((resolve) => notifications.pendingSteps.push(resolve)) : null;

  const createCall =
    (name, perform) =>
    async (...parameters) => {
      await waitForRelease();
      if (notifications.shouldFail(name)) throw new Error(`Injected failure of ${name}`);
      deliverNotifications();
      const result = perform(...parameters);
      await waitForRelease();
      return result;
    };

  const notifications = {
    system,
    /** While true, a call waits in `pendingSteps` before it takes effect, and again before it resolves. */
    isDelayed: false,
    pendingSteps: [],
    /** Replace to make chosen calls reject. */
    shouldFail: (_name) => false,
    tapNotification: taps.emitEvent,

    maxScheduledCount: system.maxScheduledCount,
    getPermission: createCall('getPermission', () => system.permission),
    requestPermission: createCall('requestPermission', () => {
      system.promptCount += 1;
      return (system.permission = system.promptResult);
    }),
    listScheduled: createCall('listScheduled', () => [...system.scheduled.values()]),
    listDelivered: createCall('listDelivered', () => [...system.delivered.values()]),
    scheduleNotification: createCall('scheduleNotification', (request) => {
      if (request.fireTime <= clock.getTime())
        throw new RangeError(`fireTime ${request.fireTime} is in the past`);
      if (!system.scheduled.has(request.timerId) && system.scheduled.size >= system.maxScheduledCount)
        throw new Error(`More than ${system.maxScheduledCount} notifications are scheduled`);
      system.scheduled.set(request.timerId, request);
      system.disarmedIds.delete(request.timerId);
      deliverNotifications();
    }),
    cancelScheduled: createCall('cancelScheduled', (timerId) => void system.scheduled.delete(timerId)),
    dismissDelivered: createCall('dismissDelivered', (timerId) => void system.delivered.delete(timerId)),
    subscribeToDeliveries: deliveries.subscribe,
    subscribeToTaps(listener) {
      if (system.launchTimerId) listener(system.launchTimerId);
      system.launchTimerId = null;
      return taps.subscribe(listener);
    },
  };

  deliverNotifications();
  return notifications;
}
