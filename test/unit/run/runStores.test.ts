import { getTimerStartCount } from '@/lib/run/transitions';
import { deleteAllData } from '@/stores/lifecycle';

import { flushPromises } from '../../fakes/createFakeServices';
import { launchApp } from '../launchApp';
import { CONTENT } from './fixtures';

const getRecords = (collection) => collection.getState().records;

async function launchWithRun() {
  const { stores, ...app } = await launchApp();
  const protocol = stores.protocols.importProtocol(CONTENT);
  return { ...app, ...stores, stores, protocol, run: stores.runs.startRun(protocol) };
}

describe('protocols', () => {
  test('only the same sourceId and version is a duplicate', async () => {
    const { protocols, protocol } = await launchWithRun();
    expect(protocols.findDuplicate({ ...CONTENT, title: 'Other' })).toBe(protocol);
    expect(protocols.findDuplicate({ ...CONTENT, sourceId: 'other' })).toBeUndefined();
    expect(protocols.importProtocol({ ...CONTENT, version: 2 }).title).toBe('Western blot');
    expect(protocols.importProtocol(CONTENT).title).toBe('Western blot (2)');
  });

  test('a run keeps its steps when its protocol is replaced', async () => {
    const { protocols, runs, protocol } = await launchWithRun();
    protocols.replaceProtocol(protocol.id, { ...CONTENT, steps: CONTENT.steps.slice(0, 1) });
    expect(getRecords(protocols)).toMatchObject([{ id: protocol.id, steps: [{ index: 0 }] }]);
    expect(runs.getActiveRun().protocol).toEqual(CONTENT);
  });

  test('deleting a protocol deletes its runs and draft, and no others', async () => {
    const { protocols, runs, noteDrafts, run, relaunchApp } = await launchWithRun();
    const otherProtocol = protocols.importProtocol(CONTENT);
    runs.startRun(otherProtocol);
    noteDrafts.updateDraft(0, 'Draft');
    protocols.deleteProtocol(otherProtocol.id);
    await flushPromises();
    const { stores } = await relaunchApp();
    expect(getRecords(stores.runs)).toMatchObject([{ id: run.id, state: 'abandoned' }]);
    expect(getRecords(stores.noteDrafts)).toEqual([]);
  });
});

describe('runs', () => {
  test('a queued lock-screen event applies before an action', async () => {
    const { runs, run, services } = await launchWithRun();
    const event = { id: 'event', runId: run.id, stepIndex: 1, timestamp: services.clock.getTime() };
    jest.spyOn(services.liveActivity, 'getPendingEvents').mockReturnValueOnce([event]);
    runs.moveStep(1);
    expect(runs.getActiveRun().stepLog.map(({ index }) => index)).toEqual([0, 1, 2]);
  });

  test('timer start counts survive a kill', async () => {
    const { runs, relaunchApp } = await launchWithRun();
    for (const stepIndex of [1, 1, 2]) runs.recordTimerStart(stepIndex);
    await flushPromises();
    const run = (await relaunchApp()).stores.runs.getActiveRun();
    expect([0, 1, 2].map((stepIndex) => getTimerStartCount(run, stepIndex))).toEqual([0, 2, 1]);
  });
});

describe('notes', () => {
  test('typing writes only the drafts', async () => {
    const { noteDrafts, services } = await launchWithRun();
    await flushPromises();
    services.storage.operations.length = 0;
    noteDrafts.updateDraft(0, 'Cold');
    await flushPromises();
    expect(services.storage.operations.filter(([operation]) => operation === 'set')).toEqual([
      ['set', 'meniscus.noteDrafts'],
    ]);
  });

  test('a draft stays with its first step, and saving twice adds one note', async () => {
    const { runs, noteDrafts } = await launchWithRun();
    noteDrafts.updateDraft(0, 'Cold');
    runs.moveStep(1);
    noteDrafts.updateDraft(1, 'Cold buffer');
    noteDrafts.saveDraft();
    noteDrafts.saveDraft();
    noteDrafts.updateDraft(1, 'Second');
    await flushPromises();
    expect(runs.getActiveRun().notes).toMatchObject([{ stepIndex: 0, text: 'Cold buffer' }]);
    expect(getRecords(noteDrafts)).toMatchObject([{ stepIndex: 1, text: 'Second' }]);
  });

  test('clearing the text discards the draft', async () => {
    const { runs, noteDrafts } = await launchWithRun();
    noteDrafts.updateDraft(0, 'Cold');
    noteDrafts.updateDraft(0, ' ');
    runs.endActiveRun('finished');
    expect(getRecords(runs)[0].notes).toEqual([]);
  });

  test.each([
    ['finishing', ({ runs }) => runs.endActiveRun('finished')],
    ['abandoning', ({ runs }) => runs.endActiveRun('abandoned')],
    ['starting another run', ({ runs, protocol }) => runs.startRun(protocol)],
  ])('%s saves the draft', async (_description, endRun) => {
    const app = await launchWithRun();
    app.noteDrafts.updateDraft(0, 'Unsaved');
    endRun(app);
    await flushPromises();
    expect(getRecords(app.runs)[0].notes).toMatchObject([{ text: 'Unsaved' }]);
    expect(getRecords(app.noteDrafts)).toEqual([]);
  });

  test('a note whose run cannot be written returns as a draft after a kill', async () => {
    const { noteDrafts, services, relaunchApp } = await launchWithRun();
    await flushPromises();
    services.storage.shouldFail = (operation, key) => operation === 'set' && key === 'meniscus.runs';
    noteDrafts.updateDraft(0, 'Cold');
    noteDrafts.saveDraft();
    await flushPromises();
    expect(getRecords((await relaunchApp()).stores.noteDrafts)).toMatchObject([{ text: 'Cold' }]);
  });

  test('Delete all data leaves no draft or export file', async () => {
    const { stores, noteDrafts, services } = await launchWithRun();
    noteDrafts.updateDraft(0, 'Cold');
    await deleteAllData(stores);
    await flushPromises();
    expect([...services.storage.values.keys()]).toEqual([]);
    expect(services.fileSharing.deleteFiles).toHaveBeenCalled();
  });
});

describe('export', () => {
  test('a double tap opens one share sheet and claims nothing', async () => {
    const { runExporter, run, toasts, services } = await launchWithRun();
    await Promise.all([runExporter.exportRun(run), runExporter.exportRun(run)]);
    expect(services.fileSharing.shareJsonFile.mock.calls).toEqual([
      ['western-blot-2027-01-07-1420.json', expect.stringContaining(run.id)],
    ]);
    expect(toasts.getState().toasts).toEqual([]);
  });

  test('a failure shows an error, keeps the run and allows a retry', async () => {
    const { runExporter, runs, run, toasts, services } = await launchWithRun();
    services.fileSharing.shareJsonFile.mockRejectedValueOnce(new Error('The share sheet is unavailable'));
    await runExporter.exportRun(run);
    expect(toasts.getState().toasts).toMatchObject([{ tone: 'error' }]);
    expect(getRecords(runs)).toEqual([run]);
    await runExporter.exportRun(run);
    expect(services.fileSharing.shareJsonFile).toHaveBeenCalledTimes(2);
  });
});
