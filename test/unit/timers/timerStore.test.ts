import { launchTimers } from './launchTimers';

test('a bounced request starts one timer, and a later one gets its own label', async () => {
  const app = await launchTimers();
  await app.startTimer('Spin', 60);
  await app.advanceTime(499);
  await app.startTimer('Spin', 60);
  await app.advanceTime(1);
  await app.startTimer('Spin', 60);
  await app.startTimer('Wash', 60);
  expect(app.listTimers().map(({ label }) => label)).toEqual(['Spin', 'Spin (2)', 'Wash']);
});

test('a countdown writes nothing to storage', async () => {
  const app = await launchTimers();
  await app.startTimer('Spin', 60);
  app.services.storage.operations.length = 0;
  await app.advanceTime(59_000);
  expect(app.services.storage.operations).toEqual([]);
});

test('a cancelled record is deleted, unless Undo has restored it', async () => {
  const app = await launchTimers();
  app.stores.timers.cancelTimer(await app.startTimer('Spin', 60));
  app.stores.timers.cancelTimer(await app.startTimer('Wash', 300));
  app.pressUndo();
  await app.advanceTime(10_000);
  expect(app.listTimers()).toMatchObject([{ label: 'Wash', state: 'running' }]);
});

test('Undo renames a timer whose label has been taken', async () => {
  const app = await launchTimers();
  app.stores.timers.cancelTimer(await app.startTimer('Spin', 60));
  await app.startTimer('Spin', 30);
  app.pressUndo();
  app.pressUndo();
  expect(app.listTimers().map(({ label }) => label)).toEqual(['Spin (2)', 'Spin']);
});

test('a done timer stays over a relaunch until dismissed, and a running one cannot be dismissed', async () => {
  const app = await launchTimers();
  const timerId = await app.startTimer('Spin', 60);
  app.stores.timers.dismissTimer(timerId);
  await app.advanceTime(90_000);
  const nextApp = await app.relaunchApp();
  expect(nextApp.listTimers()).toMatchObject([{ state: 'done' }]);
  nextApp.stores.timers.dismissTimer(timerId);
  expect(nextApp.listTimers()).toEqual([]);
});
