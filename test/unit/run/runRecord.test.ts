import * as v from 'valibot';

import { buildRunExport } from '@/lib/run/buildRunExport';
import { createExportFileName } from '@/lib/run/createExportFileName';
import { runExportSchema } from '@/lib/run/runExport';
import { summarizeRun } from '@/lib/run/summarizeRun';
import {
  abandonOlderRuns,
  addNote,
  applyStepEvent,
  createRun,
  endRun,
  enterStep,
} from '@/lib/run/transitions';

import { START_TIME } from '../../fakes/clock';
import { CONTENT, PROTOCOL } from './fixtures';

const NEW_RUN = createRun('run', PROTOCOL, START_TIME);
const NOTE = { id: 'note', stepIndex: 1, text: 'Cold buffer', createdAt: NEW_RUN.startedAt };

/** `visits` are `[stepIndex, offsetSec]`. */
function createFinishedRun(visits, endOffsetSec) {
  const run = visits.reduce(
    (result, [index, offsetSec]) => enterStep(result, index, START_TIME + offsetSec * 1000),
    NEW_RUN,
  );
  return endRun(addNote(run, NOTE), 'finished', START_TIME + endOffsetSec * 1000);
}

describe('transitions', () => {
  test.each([-1, 0, 1.5, 4])('entering step %d from step 0 changes nothing', (stepIndex) => {
    expect(enterStep(NEW_RUN, stepIndex, START_TIME)).toBe(NEW_RUN);
  });

  test('an event applies once, to its own run, with its own time', () => {
    const event = { id: 'event', runId: 'run', stepIndex: 1, timestamp: START_TIME + 5000 };
    const run = applyStepEvent(NEW_RUN, event);
    expect(run.stepLog.at(-1)).toEqual({ index: 1, enteredAt: '2027-01-07T13:20:05.000Z' });
    expect(applyStepEvent(enterStep(run, 2, START_TIME), event).currentStep).toBe(2);
    expect(applyStepEvent(NEW_RUN, { ...event, runId: 'other' })).toBe(NEW_RUN);
  });

  test('a note is trimmed, added once and never blank', () => {
    const run = addNote(NEW_RUN, { ...NOTE, text: ' Cold buffer\n' });
    expect(addNote(run, NOTE).notes).toEqual([NOTE]);
    expect(addNote(NEW_RUN, { ...NOTE, text: ' ' })).toBe(NEW_RUN);
  });

  test('only the last of several active runs stays active', () => {
    const newerRun = createRun('newer', PROTOCOL, START_TIME + 1000);
    expect(abandonOlderRuns([NEW_RUN, newerRun])).toMatchObject([
      { state: 'abandoned', finishedAt: newerRun.startedAt },
      newerRun,
    ]);
  });
});

describe('summarizeRun', () => {
  test('adds up revisits and groups notes by step', () => {
    expect(
      summarizeRun(
        CONTENT,
        createFinishedRun(
          [
            [1, 10],
            [0, 30],
            [3, 35],
          ],
          95,
        ),
      ),
    ).toMatchObject({
      durationSec: 95,
      visitedStepCount: 3,
      steps: [
        { durationSec: 15, visitCount: 2, firstEnteredAt: NEW_RUN.startedAt, notes: [] },
        { durationSec: 20, visitCount: 1, notes: [NOTE] },
        { durationSec: 0, visitCount: 0, firstEnteredAt: null },
        { durationSec: 60 },
      ],
    });
  });

  test('counts no negative time after the clock is set back', () => {
    const summary = summarizeRun(
      CONTENT,
      createFinishedRun(
        [
          [1, 60],
          [2, -3500],
        ],
        -3470,
      ),
    );
    expect(summary.steps.map(({ durationSec }) => durationSec)).toEqual([60, 0, 30, 0]);
    expect(summary.durationSec).toBe(90);
  });

  test('accumulates no rounding error', () => {
    expect(
      summarizeRun(
        CONTENT,
        createFinishedRun(
          [
            [1, 1.4],
            [2, 2.8],
            [3, 4.2],
          ],
          5.6,
        ),
      ).durationSec,
    ).toBe(6);
  });
});

describe('export', () => {
  const runExport = buildRunExport(createFinishedRun([[1, 10]], 20), 'Europe/Berlin');

  test('the schema keeps every field of an export', () => {
    expect(v.parse(runExportSchema, JSON.parse(JSON.stringify(runExport)))).toEqual(runExport);
  });

  test('the schema rejects a note on a step that does not exist', () => {
    const run = { ...runExport.run, notes: [{ ...NOTE, stepIndex: 4 }] };
    expect(v.is(runExportSchema, { ...runExport, run })).toBe(false);
  });

  test.each([
    ['Western blot', 'western-blot'],
    ['../a\\b: "c"?*<d>|%2F\n', 'a-b-c-d-2f'],
    ['Färbung 染色', 'färbung-染色'],
    ['🧪 …', 'run'],
    ['𠮷'.repeat(200), '𠮷'.repeat(50)],
  ])('names the file of title %#', (title, expectedSlug) => {
    expect(createExportFileName(title, '2027-01-07T23:05:00.000Z', 'Europe/Berlin')).toBe(
      `${expectedSlug}-2027-01-08-0005.json`,
    );
  });
});
