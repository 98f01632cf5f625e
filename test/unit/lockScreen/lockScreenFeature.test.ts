import fc from 'fast-check';

import { toTimestamp } from '@/lib/time/timestamp';
import { createLiveActivity } from '@/services/liveActivity';
import { createStores } from '@/stores/createStores';
import { deleteAllData, loadStartupCollections, startStores } from '@/stores/lifecycle';

import { START_TIME } from '../../fakes/clock';
import { createFakeServices, flushPromises } from '../../fakes/createFakeServices';
import { createFakeLiveActivity } from '../../fakes/liveActivity';
import { createFakeStorage } from '../../fakes/storage';
import { launchApp } from '../launchApp';
import { createProtocol } from './createProtocol';

const listLoggedSteps = ({ runs }) =>
  runs
    .getState()
    .records.at(-1)
    .stepLog.map(({ index }) => index);
const startTimer = ({ timers }, label, durationSec) =>
  timers.startTimer({ label, durationSec, colorIndex: 0 });

async function launchWithRun(protocol = createProtocol(), device = {}) {
  const app = await launchApp({ device });
  app.stores.runs.startRun(protocol);
  await flushPromises();
  return { ...app, device, liveActivity: app.services.liveActivity };
}

/** Relaunches `app` after presses that no JavaScript saw. */
function pressWhileKilled(app, offsets, overrides = {}) {
  const liveActivity = createFakeLiveActivity({ device: app.device, clock: app.services.clock });
  for (const offset of offsets) {
    app.services.clock.shiftTime(60_000);
    liveActivity.moveStep(offset);
  }
  return app.relaunchApp(overrides);
}

describe('events', () => {
  test('a press moves the run, and is acknowledged', async () => {
    const { stores, liveActivity } = await launchWithRun();
    expect(liveActivity.moveStep(1)).toBe('Step 2. Mix.');
    await flushPromises();
    expect(listLoggedSteps(stores)).toEqual([0, 1]);
    expect(liveActivity.getPendingEvents()).toEqual([]);
  });

  test('presses while the app is killed are logged with their own times', async () => {
    const { stores } = await pressWhileKilled(await launchWithRun(), [1, 1, -1]);
    expect(stores.runs.getActiveRun().stepLog).toEqual(
      [0, 1, 2, 1].map((index, minutes) => ({
        index,
        enteredAt: toTimestamp(START_TIME + minutes * 60_000),
      })),
    );
  });

  test('an event that was saved but not acknowledged is not applied again', async () => {
    const { stores, liveActivity, relaunchApp } = await launchWithRun();
    liveActivity.acknowledgeEvents = async () => {};
    liveActivity.moveStep(1);
    stores.runs.moveStep(1);
    await flushPromises();
    expect(liveActivity.getContent().step.number).toBe(3);

    const nextApp = await relaunchApp();
    expect(listLoggedSteps(nextApp.stores)).toEqual([0, 1, 2]);
    expect(nextApp.services.liveActivity.getPendingEvents()).toEqual([]);
  });

  test('an event stays queued while the run cannot be saved', async () => {
    const { services, liveActivity, relaunchApp } = await launchWithRun();
    services.storage.shouldFail = (operation) => operation === 'set';
    liveActivity.moveStep(1);
    await flushPromises();
    expect(liveActivity.getPendingEvents()).toHaveLength(1);
    expect(listLoggedSteps((await relaunchApp()).stores)).toEqual([0, 1]);
  });

  test('while runs are unreadable, the run stays on the lock screen and its events stay queued', async () => {
    const app = await launchWithRun();
    const storage = createFakeStorage(app.device.storedValues);
    storage.shouldFail = (operation, key) => operation === 'get' && key === 'meniscus.runs';
    const { services, stores } = await pressWhileKilled(app, [1], { storage });
    startTimer(stores, 'Spin', 60);
    await flushPromises();
    expect(services.liveActivity.getContent()).toMatchObject({
      step: { number: 2 },
      timers: [{ label: 'Spin' }],
    });
    expect(services.liveActivity.getPendingEvents()).toHaveLength(1);

    storage.shouldFail = () => false;
    services.lifecycle.setForeground(true);
    await flushPromises();
    expect(listLoggedSteps(stores)).toEqual([0, 1]);
    expect(services.liveActivity.getPendingEvents()).toEqual([]);
  });

  test('an event of an earlier run is discarded', async () => {
    const { stores, liveActivity } = await launchWithRun();
    stores.runs.startRun(createProtocol());
    liveActivity.moveStep(1);
    await flushPromises();
    expect(listLoggedSteps(stores)).toEqual([0]);
    expect(liveActivity.getContent().step.number).toBe(1);
    expect(liveActivity.getPendingEvents()).toEqual([]);
  });

  test('a press just before Finish is in the record', async () => {
    const { stores, liveActivity } = await launchWithRun();
    liveActivity.moveStep(1);
    stores.runs.endActiveRun('finished');
    expect(listLoggedSteps(stores)).toEqual([0, 1]);
  });

  test('each press is logged exactly once, wherever kills and failed writes fall', async () => {
    const action = fc.record({
      offset: fc.constantFrom(1, 1, -1),
      microtaskCount: fc.nat(40),
      isWriteFailing: fc.boolean(),
      isKilled: fc.boolean(),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(action), async (actions) => {
        let app = await launchWithRun();
        const expectedSteps = [0];
        for (const { offset, microtaskCount, isWriteFailing, isKilled } of actions) {
          app.services.storage.shouldFail = (operation) => isWriteFailing && operation === 'set';
          app.services.liveActivity.moveStep(offset);
          const stepIndex = expectedSteps.at(-1) + offset;
          if (stepIndex >= 0 && stepIndex < 5) expectedSteps.push(stepIndex);
          for (let count = 0; count < microtaskCount; count += 1) await null;
          if (isKilled) app = await app.relaunchApp();
          expect(app.services.liveActivity.getContent().step.number).toBe(expectedSteps.at(-1) + 1);
        }
        expect(listLoggedSteps((await app.relaunchApp()).stores)).toEqual(expectedSteps);
      }),
      { numRuns: 200 },
    );
  });
});

describe('snapshots', () => {
  test('the run stays on the lock screen until runs have loaded', async () => {
    const { device } = await launchWithRun();
    const services = createFakeServices({ device });
    const stores = createStores(services);
    startStores(stores, services);
    await loadStartupCollections(stores);
    await flushPromises();
    expect(stores.runs.getState().status).toBe('loading');
    expect(services.liveActivity.getContent().step.number).toBe(1);
  });

  test.each(['finished', 'abandoned'])('a %s run leaves only its timers', async (state) => {
    const { stores, liveActivity } = await launchWithRun();
    const timer = startTimer(stores, 'Spin', 60);
    stores.runs.endActiveRun(state);
    await flushPromises();
    expect(liveActivity.getContent()).toEqual({ timers: [expect.objectContaining({ label: 'Spin' })] });
    expect(liveActivity.moveStep(1)).toBe('No protocol running');

    stores.timers.pauseTimer(timer.id);
    await flushPromises();
    expect(liveActivity.getContent()).toBeNull();
  });

  test('a step change or a new timer sends no step text', async () => {
    const { stores, liveActivity } = await launchWithRun();
    const publishSnapshot = jest.spyOn(liveActivity, 'publishSnapshot');
    stores.runs.moveStep(1);
    startTimer(stores, 'Block', 60);
    await flushPromises();
    expect(publishSnapshot).toHaveBeenCalledTimes(1);
    expect(publishSnapshot.mock.lastCall[0].run).not.toHaveProperty('steps');
    expect(liveActivity.getContent().step.text).toBe('Mix.');
  });

  test('500 steps are prepared in batches, and at once when the phone locks', async () => {
    const { services, stores, liveActivity } = await launchWithRun(createProtocol(Array(500).fill('Mix.')));
    stores.runs.moveStep(1);
    services.clock.advanceTime(0);
    await flushPromises();
    expect(liveActivity.getContent()).toBeNull();

    services.lifecycle.setForeground(false);
    await flushPromises();
    expect(liveActivity.getContent().step).toMatchObject({ number: 2, count: 500 });
  });

  test('a snapshot that could not be stored is sent again', async () => {
    const { services, stores } = await launchApp();
    const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    jest.spyOn(services.liveActivity, 'publishSnapshot').mockRejectedValueOnce(new Error('ENOSPC'));
    stores.runs.startRun(createProtocol());
    await flushPromises();
    expect(warn).toHaveBeenCalledTimes(1);

    services.lifecycle.setForeground(false);
    await flushPromises();
    expect(services.liveActivity.getContent().step.text).toBe('Add 5\u00A0µL.');
  });

  test.each(['🧬', '\u0001'])("the longest content of %j fits ActivityKit's 4 KB", async (character) => {
    const { stores, liveActivity } = await launchWithRun(
      createProtocol([character.repeat(1000)], character.repeat(200)),
    );
    for (const durationSec of [1, 2, 3, 4, 5]) startTimer(stores, character.repeat(200), durationSec);
    await flushPromises();
    expect(liveActivity.getContent().timers).toHaveLength(3);
    expect(Buffer.byteLength(JSON.stringify(liveActivity.getContent()))).toBeLessThan(2048);
  });

  test('an unpaired surrogate never reaches native code', async () => {
    const { liveActivity } = await launchWithRun(createProtocol(['Mix \uD83E 🧬 \uDDEC']));
    expect(liveActivity.getContent().step.text).toBe('Mix \uFFFD 🧬 \uFFFD');
  });

  test('Delete all data removes the steps, the timers and the queue', async () => {
    const { device, stores, liveActivity } = await launchWithRun();
    startTimer(stores, 'Block', 60);
    liveActivity.moveStep(1);
    await deleteAllData(stores);
    await flushPromises();
    expect(liveActivity.getContent()).toBeNull();
    expect([...device.lockScreenFiles.values()].join()).not.toMatch(/Miniprep|Mix|Block|event-/);
  });

  test('runs and timers work without the native module', async () => {
    const { stores } = await launchApp({ liveActivity: createLiveActivity(null) });
    stores.runs.startRun(createProtocol());
    stores.runs.moveStep(1);
    startTimer(stores, 'Spin', 60);
    await flushPromises();
    expect(listLoggedSteps(stores)).toEqual([0, 1]);
    expect(stores.timers.getState().records).toMatchObject([{ state: 'running' }]);
  });
});
