import { MAX_DURATION_SEC } from '@/lib/time/duration';

import { launchTimers } from './launchTimers';

let app;
let timerId;

beforeEach(async () => {
  app = await launchTimers();
  timerId = await app.startTimer('Spin', 60);
});

function expectDone({ soundCount, announcedLabels }) {
  expect(app.listTimers().filter(({ state }) => state !== 'done')).toEqual([]);
  expect(app.services.sound.playAlarm).toHaveBeenCalledTimes(soundCount);
  expect(app.listAnnouncedLabels()).toEqual(announcedLabels);
}

test.each([
  [true, [['alarm']]],
  [false, []],
])('timers that end together ring once, with haptics %s', async (haptics, expectedCalls) => {
  app.stores.settings.updateSettings({ haptics });
  await app.startTimer('Wash', 60);
  await app.advanceTime(120_000);
  expectDone({ soundCount: 1, announcedLabels: ['Spin', 'Wash'] });
  expect(app.services.haptics.playEffect.mock.calls).toEqual(expectedCalls);
});

test.each(['dismissTimer', 'extendTimer'])(
  '%s stops the sound and removes banner and notification',
  async (action) => {
    await app.advanceTime(61_000);
    expect(app.system.delivered.size).toBe(1);
    app.stores.timers[action](timerId);
    await app.advanceTime(0);
    expect(app.services.sound.stopAlarm).toHaveBeenCalledTimes(1);
    expect(app.listAnnouncedLabels()).toEqual([]);
    expect(app.system.delivered.size).toBe(0);
  },
);

test.each([
  ['runs', 'advanceTime'],
  ['is suspended', 'shiftTime'],
])(
  'only the notification rings in the background, while JavaScript %s',
  async (_description, clockMethod) => {
    app.services.lifecycle.setForeground(false);
    app.services.clock[clockMethod](90_000);
    app.services.lifecycle.setForeground(true);
    await app.advanceTime(5000);
    expectDone({ soundCount: 0, announcedLabels: [] });
    expect(app.system.deliveryLog).toHaveLength(1);
  },
);

test.each([
  ['granted', []],
  ['denied', ['Spin']],
])(
  'a timer that ended while the app was closed is silent at launch, with permission %s',
  async (permission, announcedLabels) => {
    app.system.permission = permission;
    app.services.clock.shiftTime(60_000);
    app = await app.relaunchApp();
    expectDone({ soundCount: 0, announcedLabels });
  },
);

test('rings on a return between the end and the rounded fire time, since the notification is then silent', async () => {
  await app.advanceTime(100);
  await app.startTimer('Wash', 60);
  app.services.lifecycle.setForeground(false);
  await app.advanceTime(60_500);
  app.services.lifecycle.setForeground(true);
  expectDone({ soundCount: 1, announcedLabels: ['Wash'] });
});

test('rings when Undo restores a timer that has ended since', async () => {
  await app.advanceTime(58_000);
  app.stores.timers.cancelTimer(timerId);
  await app.advanceTime(4000);
  app.pressUndo();
  expectDone({ soundCount: 1, announcedLabels: ['Spin'] });
});

test('follows jumps of the wall clock, up to 30 days', async () => {
  await app.startTimer('Culture', MAX_DURATION_SEC);
  app.services.clock.shiftTime(-60_000);
  await app.advanceTime(60_000);
  expect(app.listAnnouncedLabels()).toEqual([]);
  app.services.clock.shiftTime(MAX_DURATION_SEC * 1000);
  await app.advanceTime(1000);
  expectDone({ soundCount: 1, announcedLabels: ['Spin', 'Culture'] });
});

test('a tapped notification opens its timer, if that still exists', async () => {
  await app.advanceTime(60_000);
  app.services.notifications.tapNotification('unknown');
  expect(app.stores.alarms.getState().openTimerIds).toEqual([]);
  app.services.notifications.tapNotification(timerId);
  expect(app.stores.alarms.getState()).toEqual({ openTimerIds: [timerId], announcedTimers: [] });
});

test('a tap that launches the app opens its timer once that has loaded', async () => {
  app.services.clock.shiftTime(90_000);
  app.system.launchTimerId = timerId;
  app = await app.relaunchApp();
  expect(app.stores.alarms.getState().openTimerIds).toEqual([timerId]);
});
