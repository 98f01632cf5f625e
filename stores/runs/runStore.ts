import type { Protocol } from '@/lib/protocol/protocol';
import { findActiveRun, type Run, runSchema } from '@/lib/run/run';
import {
  abandonOlderRuns,
  applyStepEvent,
  createRun,
  editNote,
  endRun,
  enterStep,
  recordTimerStart,
} from '@/lib/run/transitions';

import { type Collection, persistCollection } from '../persistence/persistCollection';
import type { FeatureContext } from '../storeContext';

export interface RunStore extends Collection<Run> {
  getActiveRun(): Run | undefined;
  /** Abandons the active run, if there is one, and starts a run of `protocol`. */
  startRun(protocol: Protocol): Run;
  /** Moves forward or back by one step. Does nothing past either end. */
  moveStep(offset: 1 | -1): void;
  jumpToStep(stepIndex: number): void;
  recordTimerStart(stepIndex: number): void;
  editNote(noteId: string, text: string): void;
  endActiveRun(state: 'finished' | 'abandoned'): void;
  /** Applies the queued lock-screen and voice events. Every other action does this first. */
  applyPendingEvents(): void;
}

export function createRunStore(context: FeatureContext): RunStore {
  const { clock, ids, liveActivity } = context.services;
  const applyEvents = (run: Run) =>
    run.state === 'active' ? liveActivity.getPendingEvents().reduce(applyStepEvent, run) : run;
  const collection = persistCollection<Run>(
    {
      name: 'runs',
      label: 'runs',
      schema: runSchema,
      getId: ({ id }) => id,
      normalizeRecords: (runs) => abandonOlderRuns(runs.map(applyEvents)),
    },
    context,
  );
  const getActiveRun = () => findActiveRun(collection.getState().records);

  function updateActiveRun(transition: (run: Run, now: number) => Run): void {
    const run = getActiveRun();
    const nextRun = run && transition(applyEvents(run), clock.getTime());
    if (nextRun && nextRun !== run) collection.saveRecord(nextRun);
  }

  const endActiveRun: RunStore['endActiveRun'] = (state) =>
    updateActiveRun((run, now) => endRun(run, state, now));

  return {
    ...collection,
    getActiveRun,
    endActiveRun,
    startRun(protocol) {
      endActiveRun('abandoned');
      const run = createRun(ids.createId(), protocol, clock.getTime());
      collection.saveRecord(run);
      void context.notificationPermission.requestPermission();
      return run;
    },
    moveStep: (offset) => updateActiveRun((run, now) => enterStep(run, run.currentStep + offset, now)),
    jumpToStep: (stepIndex) => updateActiveRun((run, now) => enterStep(run, stepIndex, now)),
    recordTimerStart: (stepIndex) => updateActiveRun((run) => recordTimerStart(run, stepIndex)),
    editNote: (noteId, text) => updateActiveRun((run) => editNote(run, noteId, text)),
    applyPendingEvents: () => updateActiveRun((run) => run),
  };
}
