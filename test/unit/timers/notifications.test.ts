import { deleteAllData } from '@/stores/lifecycle';

import { START_TIME } from '../../fakes/clock';
import { flushPromises } from '../../fakes/createFakeServices';
import { createFakeStorage } from '../../fakes/storage';
import { launchTimers } from './launchTimers';

const listTitles = ({ system }) => [...system.scheduled.values()].map(({ title }) => title);
const listToasts = ({ stores }) => stores.toasts.getState().toasts.map(({ message }) => message);

function returnToForeground({ services }) {
  services.lifecycle.setForeground(false);
  services.lifecycle.setForeground(true);
  return flushPromises();
}

function injectFailure({ services }, callName) {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  services.notifications.shouldFail = (name) => name === callName;
}

afterEach(() => jest.restoreAllMocks());

test('a notification is rounded up to a second, and is kept when its timer is marked as done', async () => {
  const app = await launchTimers();
  await app.advanceTime(1);
  const { id } = app.stores.timers.startTimer({
    label: 'Block',
    durationSec: 90,
    colorIndex: 0,
    runId: 'run',
    stepIndex: 3,
  });
  await flushPromises();
  await app.advanceTime(90_000);
  expect(app.listTimers()).toMatchObject([{ state: 'done' }]);
  await app.advanceTime(999);
  expect(app.system.deliveryLog).toEqual([
    {
      timerId: id,
      fireTime: START_TIME + 91_000,
      hasVibration: true,
      title: 'Block is done',
      body: '1\u00A0min 30\u00A0s timer for step 4',
    },
  ]);
});

test('of 100 timers the soonest 64 are scheduled, and each of the 100 is delivered once', async () => {
  const app = await launchTimers();
  await app.advanceTime(1);
  for (let index = 100; index > 0; index -= 1) await app.startTimer(`Tube ${index}`, index * 10);
  const expectedTitles = Array.from({ length: 100 }, (_, index) => `Tube ${index + 1} is done`);
  expect(listTitles(app).sort()).toEqual(expectedTitles.slice(0, 64).sort());
  await app.advanceTime(10_000);
  await app.advanceTime(999);
  expect(listTitles(app).sort()).toEqual(expectedTitles.slice(1, 65).sort());
  for (let index = 0; index < 100; index += 1) await app.advanceTime(10_000);
  expect(app.system.deliveryLog.map(({ title }) => title)).toEqual(expectedTitles);
});

test('a notification follows the new label of a timer that Undo has renamed', async () => {
  const app = await launchTimers();
  app.stores.timers.cancelTimer(await app.startTimer('Spin', 60));
  const pendingStart = app.startTimer('Spin', 30);
  app.pressUndo();
  await pendingStart;
  expect(listTitles(app)).toEqual(['Spin (2) is done', 'Spin is done']);
});

test('a launch after a force-stop restores the alarms that are still listed', async () => {
  const app = await launchTimers();
  app.system.disarmedIds.add(await app.startTimer('Spin', 60));
  await (await app.relaunchApp()).advanceTime(60_000);
  expect(app.system.deliveryLog).toHaveLength(1);
});

test('nothing is cancelled while the timers are unreadable, and new timers are scheduled', async () => {
  const firstApp = await launchTimers();
  await firstApp.startTimer('Block', 3600);
  const storage = createFakeStorage(firstApp.services.storage.values);
  storage.shouldFail = (operation, key) => operation === 'get' && key === 'meniscus.timers';
  const app = await firstApp.relaunchApp({ storage });
  app.stores.timers.pauseTimer(await app.startTimer('Spin', 60));
  await flushPromises();
  expect(listTitles(app)).toEqual(['Block is done', 'Spin is done']);

  storage.shouldFail = () => false;
  await returnToForeground(app);
  expect(listTitles(app)).toEqual(['Block is done']);
});

test('a failed request is retried, and a repeated failure is shown', async () => {
  const app = await launchTimers();
  injectFailure(app, 'scheduleNotification');
  await app.startTimer('Spin', 60);
  expect(listToasts(app)).toEqual([]);
  await app.advanceTime(3000);
  expect(listToasts(app)).toEqual([expect.stringContaining('Couldn’t set an alarm')]);
  injectFailure(app, null);
  await app.advanceTime(3000);
  expect(listTitles(app)).toEqual(['Spin is done']);
});

test('Delete all data reports a notification that it could not cancel', async () => {
  const app = await launchTimers();
  await app.startTimer('Spin', 60);
  injectFailure(app, 'cancelScheduled');
  await deleteAllData(app.stores);
  expect(listToasts(app)).toEqual([expect.stringContaining('couldn’t be deleted')]);
});

describe('permission', () => {
  test('is requested at the first timer, which does not wait for the answer', async () => {
    const app = await launchTimers({ permission: 'undetermined' });
    const pendingStart = app.startTimer('Spin', 60);
    expect(app.system.promptCount).toBe(0);
    expect(app.listTimers()).toMatchObject([{ state: 'running' }]);
    await pendingStart;
    await app.startTimer('Wash', 60);
    expect(app.system.promptCount).toBe(1);
  });

  test('counts as denied after a refusal that allows another prompt, which waits for the next launch', async () => {
    const app = await launchTimers({ permission: 'undetermined', promptResult: 'undetermined' });
    await app.startTimer('Spin', 60);
    await app.startTimer('Wash', 60);
    await returnToForeground(app);
    expect(app.stores.notificationPermission.getState().status).toBe('denied');
    expect(app.system.promptCount).toBe(1);
    await app.relaunchApp();
    expect(app.system.promptCount).toBe(2);
  });

  test('a grant in the system settings schedules what was refused', async () => {
    const app = await launchTimers({ permission: 'denied' });
    injectFailure(app, 'scheduleNotification');
    await app.startTimer('Spin', 60);
    await app.startTimer('Wash', 300);
    expect(listToasts(app)).toEqual([]);
    injectFailure(app, null);
    app.system.permission = 'granted';
    await app.stores.notificationPermission.refreshPermission();
    await flushPromises();
    expect(listTitles(app)).toEqual(['Spin is done', 'Wash is done']);
  });
});
