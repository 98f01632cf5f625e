import fc from 'fast-check';

import { deleteAllData } from '@/stores/lifecycle';

import { flushPromises } from '../../fakes/createFakeServices';
import { launchTimers } from './launchTimers';

/** Far below iOS's 64, so that most sequences reach the limit. */
const MAX_SCHEDULED_COUNT = 3;

const roundEndTime = ({ endsAt }) => Math.ceil(Date.parse(endsAt) / 1000) * 1000;

function applyToTimer(app, actionName, number) {
  const timers = app.listTimers();
  if (timers.length > 0) app.stores.timers[actionName](timers[number % timers.length].id);
}

/** Each takes the app and a random number. One that returns a promise resolves to the relaunched app. */
const ACTIONS = {
  start: (app, number) => void app.startTimer(`Tube ${number % 3}`, 1 + (number % 200)),
  pause: (app, number) => applyToTimer(app, 'pauseTimer', number),
  resume: (app, number) => applyToTimer(app, 'resumeTimer', number),
  extend: (app, number) => applyToTimer(app, 'extendTimer', number),
  cancel: (app, number) => applyToTimer(app, 'cancelTimer', number),
  dismiss: (app, number) => applyToTimer(app, 'dismissTimer', number),
  undo: (app) => void app.pressUndo(),
  advanceMilliseconds: ({ services }, number) => services.clock.advanceTime(number % 1000),
  advanceSeconds: ({ services }, number) => services.clock.advanceTime((number % 40) * 1000),
  toggleForeground: ({ services: { lifecycle } }) => lifecycle.setForeground(!lifecycle.isForeground()),
  toggleHaptics: ({ stores: { settings } }) =>
    settings.updateSettings({ haptics: !settings.getSettings().haptics }),
  togglePermission({ services: { lifecycle }, system }) {
    lifecycle.setForeground(false);
    system.permission = system.permission === 'granted' ? 'denied' : 'granted';
    lifecycle.setForeground(true);
  },
  deleteAllData: ({ stores }) => void deleteAllData(stores),
  kill(app, number) {
    app.services.clock.shiftTime(number % 30_000);
    return app.relaunchApp();
  },
  forceStop(app) {
    app.system.disarmedIds = new Set(app.system.scheduled.keys());
    app.system.delivered.clear();
    return app.relaunchApp();
  },
};

const stepArbitrary = fc.record({
  actionName: fc.oneof(
    { weight: 1, arbitrary: fc.constant('start') },
    { weight: 3, arbitrary: fc.constantFrom(...Object.keys(ACTIONS)) },
  ),
  number: fc.noBias(fc.nat(1_000_000)),
  /** How far the scheduler gets before the next action. */
  releaseCount: fc.constantFrom(0, 1, 2, 4, 5, 7, Infinity),
});

/** Lets up to `releaseCount` halves of the scheduler's calls proceed, in an order that `number` selects. */
async function releaseCalls({ services: { notifications } }, releaseCount, number) {
  const { pendingSteps } = notifications;
  for (let count = 0; count < releaseCount; count += 1) {
    await flushPromises();
    if (pendingSteps.length === 0) return;
    pendingSteps.splice((number + count) % pendingSteps.length, 1)[0]();
  }
}

function expectMatchingNotifications(app) {
  const { scheduled, delivered, disarmedIds, permission } = app.system;
  const { haptics } = app.stores.settings.getSettings();
  const isUpcoming = (timer) =>
    timer.state === 'running' && roundEndTime(timer) > app.services.clock.getTime();
  // A timer that has ended needs no notification, but keeps the slot of one that it has.
  const expectedTimers = app
    .listTimers()
    .filter((timer) => isUpcoming(timer) || scheduled.has(timer.id))
    .sort((first, second) => Date.parse(first.endsAt) - Date.parse(second.endsAt))
    .slice(0, MAX_SCHEDULED_COUNT)
    .filter(isUpcoming);
  for (const timer of permission === 'granted' ? expectedTimers : []) {
    expect(disarmedIds).not.toContain(timer.id);
    expect(scheduled.get(timer.id)).toMatchObject({ title: `${timer.label} is done`, hasVibration: haptics });
  }
  for (const { timerId, fireTime } of [...scheduled.values(), ...delivered.values()]) {
    const timer = app.listTimers().find(({ id }) => id === timerId);
    expect(['running', 'done']).toContain(timer?.state);
    expect(fireTime).toBe(roundEndTime(timer));
  }
}

afterEach(() => jest.restoreAllMocks());

test('random actions, kills and scheduler delays leave no missing, duplicate or stale notification', async () => {
  const warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => {});
  let deliveryCount = 0;
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 80, size: 'max' }), async (steps) => {
      let app = await launchTimers({ permission: 'undetermined', maxScheduledCount: MAX_SCHEDULED_COUNT });
      for (const { actionName, number, releaseCount } of steps) {
        app.services.notifications.isDelayed = true;
        const relaunch = ACTIONS[actionName](app, number);
        if (relaunch) app = await relaunch;
        await releaseCalls(app, releaseCount, number);
        if (releaseCount === Infinity) expectMatchingNotifications(app);
      }
      await releaseCalls(app, Infinity, 0);
      expectMatchingNotifications(app);

      const deliveryKeys = app.system.deliveryLog.map(({ timerId, fireTime }) => `${timerId} ${fireTime}`);
      expect(deliveryKeys).toEqual([...new Set(deliveryKeys)]);
      deliveryCount += deliveryKeys.length;
    }),
  );
  expect(deliveryCount).toBeGreaterThan(100);
  // The only failure allowed is that of a request whose fire time passed while it was delayed.
  expect(warnSpy.mock.calls.filter(([, error]) => !(error instanceof RangeError))).toEqual([]);
});
