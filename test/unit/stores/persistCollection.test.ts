import * as v from 'valibot';

import { persistCollection } from '@/stores/persistence/persistCollection';

import { createFakeClock, START_TIME } from '../../fakes/clock';
import { createFakeServices, flushPromises } from '../../fakes/createFakeServices';
import { createFakeStorage } from '../../fakes/storage';

const MAIN_KEY = 'meniscus.notes';
const DEFINITION = {
  name: 'notes',
  label: 'notes',
  schema: v.object({ id: v.string(), text: v.string() }),
  getId: ({ id }) => id,
};

const createNote = (id, text = id) => ({ id, text });
const createLargeNotes = (count) =>
  Array.from({ length: count }, (_, index) => createNote(`n${index}`, 'µ'.repeat(20_000)));
const createValues = (...records) => new Map([[MAIN_KEY, JSON.stringify({ version: 1, records })]]);
const isMainKeyRead = (operation, key) => operation === 'get' && key === MAIN_KEY;
const getBackups = (values) =>
  [...values].filter(([key]) => key.includes('.backup.')).map(([, text]) => text);

function createCollection(values, { shouldFail = () => false, time, defaultRecords } = {}) {
  const storage = Object.assign(createFakeStorage(values), { shouldFail });
  const showToast = jest.fn();
  const services = createFakeServices({ storage, clock: createFakeClock(time) });
  return {
    collection: persistCollection({ ...DEFINITION, defaultRecords }, { services, toasts: { showToast } }),
    storage,
    showToast,
  };
}

async function openCollection(values, options) {
  const session = createCollection(values, options);
  await session.collection.loadRecords();
  await flushPromises();
  return session;
}

const readRecords = async (values, options) =>
  (await openCollection(values, options)).collection.getState().records;

async function saveRecords(collection, ...records) {
  records.forEach(collection.saveRecord);
  await flushPromises();
}

test('stores a collection under one key with its format version, the newest change winning', async () => {
  const { collection, storage } = await openCollection(new Map());
  await saveRecords(collection, createNote('a'), createNote('b'), createNote('a', 'edited'));
  expect(storage.values).toEqual(createValues(createNote('a', 'edited'), createNote('b')));
});

test('writes nothing on load, or before it, and keeps a change made while loading', async () => {
  const values = createValues(createNote('a'));
  expect((await openCollection(values)).storage.operations.map(([operation]) => operation)).toEqual([
    'list',
    'get',
  ]);
  const { collection, storage } = createCollection(values);
  await saveRecords(collection, createNote('b'));
  expect(storage.operations).toEqual([]);
  await collection.loadRecords();
  await flushPromises();
  expect(await readRecords(values)).toEqual([createNote('a'), createNote('b')]);
});

test('default records apply to a fresh install only', async () => {
  const values = new Map();
  const options = { defaultRecords: [createNote('default')] };
  const { collection } = await openCollection(values, options);
  expect(collection.getState().records).toEqual(options.defaultRecords);
  collection.removeRecords(() => true);
  await flushPromises();
  expect(await readRecords(values, options)).toEqual([]);
});

describe('corrupt values', () => {
  test.each(['{"version":1,"records":[{"id"', 'null', '[]', ''])(
    '%j moves to a backup key, with one toast',
    async (text) => {
      const values = new Map([[MAIN_KEY, text]]);
      const { collection, showToast } = await openCollection(values);
      expect(collection.getState()).toEqual({ records: [], status: 'ready' });
      expect(showToast).toHaveBeenCalledTimes(1);
      expect((await openCollection(values)).showToast).not.toHaveBeenCalled();
      expect(getBackups(values)).toEqual([text]);
    },
  );

  test('one invalid record does not empty its collection', async () => {
    const values = createValues(createNote('a'), { id: 7 }, createNote('b'));
    const originalText = values.get(MAIN_KEY);
    expect(await readRecords(values)).toEqual([createNote('a'), createNote('b')]);
    expect(getBackups(values)).toEqual([originalText]);
  });

  test('corrupt text is not overwritten if its backup fails', async () => {
    const values = new Map([[MAIN_KEY, '{']]);
    const { collection } = await openCollection(values, {
      shouldFail: (_operation, key) => key.includes('.backup.'),
    });
    await saveRecords(collection, createNote('a'));
    expect(values.get(MAIN_KEY)).toBe('{');
    expect(await readRecords(values)).toEqual([createNote('a')]);
  });

  test('the chunks of a corrupt index are kept', async () => {
    const values = new Map();
    await saveRecords((await openCollection(values)).collection, ...createLargeNotes(30));
    const chunkKeys = JSON.parse(values.get(MAIN_KEY)).chunks.flat();
    values.set(MAIN_KEY, '{');
    for (const id of 'ab') await saveRecords((await openCollection(values)).collection, createNote(id));
    expect([...values.keys()]).toEqual(expect.arrayContaining(chunkKeys));
  });
});

describe('failed reads', () => {
  test('default records that were never written return after a failed read', async () => {
    const values = new Map();
    const defaultRecords = [createNote('default')];
    const { collection } = await openCollection(values, { defaultRecords, shouldFail: isMainKeyRead });
    await saveRecords(collection, createNote('a'));
    expect(await readRecords(values, { defaultRecords })).toEqual([...defaultRecords, createNote('a')]);
  });

  test('new data goes to a recovery key and merges later, the newer winning even if the clock went back', async () => {
    const values = createValues(createNote('a'), createNote('b'));
    const firstSession = await openCollection(values, { shouldFail: isMainKeyRead });
    expect(firstSession.collection.getState()).toEqual({ records: [], status: 'unreadable' });
    expect(firstSession.showToast).toHaveBeenCalledTimes(1);
    await saveRecords(firstSession.collection, createNote('b', 'second'), createNote('c'));
    const secondSession = await openCollection(values, {
      shouldFail: (operation) => operation === 'get',
      time: START_TIME - 1e9,
    });
    await saveRecords(secondSession.collection, createNote('b', 'third'));
    expect(await readRecords(values, { shouldFail: isMainKeyRead })).toEqual([
      createNote('b', 'third'),
      createNote('c'),
    ]);
    expect(await readRecords(values)).toEqual([createNote('a'), createNote('b', 'third'), createNote('c')]);
    expect([...values.keys()]).toEqual([MAIN_KEY]);
  });

  test('a retry merges in the same session, but distrusts null', async () => {
    const values = createValues(createNote('a'));
    const { collection, storage } = await openCollection(values, { shouldFail: isMainKeyRead });
    await saveRecords(collection, createNote('b'));
    storage.shouldFail = () => false;
    jest.spyOn(storage, 'getItem').mockResolvedValueOnce(null);
    await collection.loadRecords();
    expect(collection.getState().status).toBe('unreadable');
    await collection.loadRecords();
    expect(collection.getState()).toEqual({ records: [createNote('a'), createNote('b')], status: 'ready' });
  });

  test('a recovery key that could not be removed does not undo later edits', async () => {
    const values = createValues();
    await saveRecords(
      (await openCollection(values, { shouldFail: isMainKeyRead })).collection,
      createNote('a', 'old'),
    );
    const { collection } = await openCollection(values, {
      shouldFail: (operation) => operation === 'remove',
    });
    await saveRecords(collection, createNote('a', 'new'));
    expect(await readRecords(values)).toEqual([createNote('a', 'new')]);
  });

  test.each([
    ['over 2 MB', JSON.stringify({ version: 1, records: createLargeNotes(60) })],
    ['of a later format version', '{"version":2,"items":[]}'],
  ])('a value %s is never overwritten', async (_description, text) => {
    const { collection, storage } = await openCollection(new Map([[MAIN_KEY, text]]));
    await saveRecords(collection, createNote('a'));
    expect(storage.values.get(MAIN_KEY) === text).toBe(true);
  });
});

test('a failed write keeps the state, reports once and is retried on the next change', async () => {
  const { collection, storage, showToast } = await openCollection(new Map(), {
    shouldFail: (operation) => operation === 'set',
  });
  await saveRecords(collection, createNote('a'));
  expect(await collection.flushWrites()).toBe(false);
  expect(showToast).toHaveBeenCalledTimes(1);
  storage.shouldFail = () => false;
  await saveRecords(collection, createNote('b'));
  expect(await readRecords(storage.values)).toEqual([createNote('a'), createNote('b')]);
});

describe('chunks', () => {
  test('a collection over 2 MB, with a record over 2 MB, reads back whole', async () => {
    const records = [
      ...createLargeNotes(100),
      createNote('x', '🧪'.repeat(700_000)),
      createNote('xy', '🧪'.repeat(700_000)),
    ];
    const { collection, storage } = await openCollection(new Map());
    await saveRecords(collection, ...records);
    expect(await readRecords(storage.values)).toEqual(records);
  });

  test('one change rewrites one chunk and the index', async () => {
    const values = new Map();
    await saveRecords((await openCollection(values)).collection, ...createLargeNotes(100));
    const { collection, storage } = await openCollection(values);
    storage.operations.length = 0;
    await saveRecords(collection, createNote('n50'));
    expect(storage.operations.map(([operation]) => operation)).toEqual(['set', 'set', 'remove']);
  });

  test.each([20, 40])(
    'a kill at any point of a write over %d records leaves the old state or the new',
    async (recordCount) => {
      const oldRecords = createLargeNotes(recordCount);
      const newRecords = createLargeNotes(recordCount + 8).with(1, createNote('n1'));
      const { collection: seedCollection, storage: seedStorage } = await openCollection(new Map());
      await saveRecords(seedCollection, ...oldRecords);
      const observedCounts = new Set();
      for (let operationBudget = 0; operationBudget < 14; operationBudget += 1) {
        const values = new Map(seedStorage.values);
        const { collection, storage } = await openCollection(values);
        storage.operationBudget = operationBudget;
        await saveRecords(collection, newRecords[1], ...newRecords.slice(recordCount));
        const { collection: relaunched } = await openCollection(values);
        const { records } = relaunched.getState();
        expect(records).toEqual(records.length === recordCount ? oldRecords : newRecords);
        observedCounts.add(records.length);
        await saveRecords(relaunched, createNote('last'));
        expect(new Set(values.keys())).toEqual(
          new Set([MAIN_KEY, ...(JSON.parse(values.get(MAIN_KEY)).chunks ?? []).flat()]),
        );
      }
      expect(observedCounts.size).toBe(2);
    },
  );
});

test('clearing cancels pending writes and removes backup, recovery and chunk keys', async () => {
  const values = new Map([[MAIN_KEY, '{']]);
  await saveRecords((await openCollection(values)).collection, ...createLargeNotes(30));
  const { collection } = await openCollection(values, { shouldFail: isMainKeyRead });
  await saveRecords(collection, createNote('a'));
  collection.saveRecord(createNote('pending'));
  await collection.clearRecords();
  await flushPromises();
  expect([...values.keys()]).toEqual([]);
  expect(collection.getState()).toEqual({ records: [], status: 'ready' });
});
