import { isDeepStrictEqual } from 'node:util';

import fc from 'fast-check';

import { deleteAllData } from '@/stores/lifecycle';

import { flushPromises } from '../../fakes/createFakeServices';
import { createFakeStorage } from '../../fakes/storage';
import { launchApp } from '../launchApp';
import { USER_ACTIONS } from './userActions';

const ACTION_COUNT = 10_000;
const COLLECTION_NAMES = ['runs', 'protocols', 'timers', 'presets', 'cellCounts'];
const SEED = 1729;

function createIndexSelector() {
  const values = fc.sample(fc.noBias(fc.nat()), { seed: SEED, numRuns: 100_003 });
  let position = 0;
  return (count) => values[position++ % values.length] % count;
}

const hasPrefix = (list, prefix) =>
  prefix.every((item, index) => isDeepStrictEqual({ ...item }, { ...list[index] }));

/** A record may have grown since it was saved, but must hold all that it held then. */
function containsSavedContent(record, savedRecord) {
  if (!record || !savedRecord.notes || record === savedRecord) return record !== undefined;
  return (
    hasPrefix(record.notes, savedRecord.notes) &&
    hasPrefix(record.stepLog, savedRecord.stepLog) &&
    (savedRecord.state === 'active' || record.state === savedRecord.state)
  );
}

test(`${ACTION_COUNT} actions with kills, storage failures and clock jumps lose nothing that was saved`, async () => {
  const selectIndex = createIndexSelector();
  const savedRecords = Object.fromEntries(COLLECTION_NAMES.map((name) => [name, new Map()]));
  const observedStates = new Set();
  let app = await launchApp();
  let failures = {};

  const markDeleted = (name, id) => savedRecords[name].delete(id);
  const shouldFail = (operation) => failures[operation] && selectIndex(3) === 0;
  const selectFailures = () => {
    failures = Object.fromEntries(
      ['get', 'list', 'set', 'remove'].map((operation) => [operation, selectIndex(4) === 0]),
    );
  };

  async function relaunchApp() {
    app = await app.relaunchApp({
      storage: Object.assign(createFakeStorage(app.services.storage.values), { shouldFail }),
    });
  }

  function performUserAction() {
    const actions = Object.values(USER_ACTIONS);
    actions[selectIndex(actions.length)](app, selectIndex, markDeleted);
  }

  const deviceActions = [
    selectFailures,
    () => app.services.clock.advanceTime(selectIndex(120_000)),
    () => app.services.clock.shiftTime(selectIndex(7_200_000) - 3_600_000),
    () => [false, true].forEach(app.services.lifecycle.setForeground),
    async function killDuringWrite() {
      app.services.storage.operationBudget = selectIndex(4);
      performUserAction();
      await flushPromises();
      selectFailures();
      await relaunchApp();
    },
  ];

  function listViolations() {
    const violations = COLLECTION_NAMES.filter(
      (name) => app.stores[name].getState().status === 'ready',
    ).flatMap((name) => {
      const recordsById = new Map(app.stores[name].getState().records.map((record) => [record.id, record]));
      return [...savedRecords[name].values()]
        .filter((saved) => !containsSavedContent(recordsById.get(saved.id), saved))
        .map(({ id }) => `${name} lost data of ${id}`);
    });
    const activeRunCount = app.stores.runs
      .getState()
      .records.filter(({ state }) => state === 'active').length;
    return activeRunCount > 1 ? [...violations, `${activeRunCount} active runs`] : violations;
  }

  /** Without write failures every change counts as saved. With them, a change counts once the store says so. */
  async function recordSavedState() {
    for (const name of COLLECTION_NAMES) {
      const { records, status } = app.stores[name].getState();
      const isSaved = !failures.set || (await app.stores[name].flushWrites());
      observedStates.add(status).add(isSaved ? 'saved' : 'unsaved');
      if (isSaved)
        for (const record of records)
          if (record.state !== 'cancelled') savedRecords[name].set(record.id, record);
    }
    if (app.services.storage.values.get('meniscus.runs')?.startsWith('{"version":1,"chunks"'))
      observedStates.add('chunked');
  }

  for (let actionIndex = 1; actionIndex <= ACTION_COUNT; actionIndex += 1) {
    const hadWriteFailures = failures.set;
    await (selectIndex(6) === 0 ? deviceActions[selectIndex(deviceActions.length)] : performUserAction)();
    // A failed write is retried on the next change or on leaving the app, not when storage recovers.
    if (hadWriteFailures && !failures.set) [false, true].forEach(app.services.lifecycle.setForeground);
    app.services.clock.advanceTime(0);
    await flushPromises();
    expect({ actionIndex, violations: listViolations() }).toEqual({ actionIndex, violations: [] });
    await recordSavedState();

    if (actionIndex % 1000 !== 0) continue;
    failures = {};
    await relaunchApp();
    expect(COLLECTION_NAMES.filter((name) => app.stores[name].getState().status !== 'ready')).toEqual([]);
    expect(listViolations()).toEqual([]);
    await deleteAllData(app.stores);
    await flushPromises();
    expect([...app.services.storage.values.keys()]).toEqual([]);
    Object.values(savedRecords).forEach((records) => records.clear());
  }
  expect([...observedStates].sort()).toEqual(['chunked', 'ready', 'saved', 'unreadable', 'unsaved']);
}, 240_000);
