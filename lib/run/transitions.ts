import type { Protocol } from '@/lib/protocol/protocol';
import { toTimestamp } from '@/lib/time/timestamp';

import { findActiveRun, type Note, type Run, type StepEvent } from './run';

export function createRun(
  id: string,
  { id: protocolId, sourceId, version, title, steps }: Protocol,
  now: number,
): Run {
  const startedAt = toTimestamp(now);
  return {
    id,
    protocolId,
    protocol: { sourceId, version, title, steps },
    startedAt,
    finishedAt: null,
    currentStep: 0,
    state: 'active',
    stepLog: [{ index: 0, enteredAt: startedAt }],
    notes: [],
    appliedEventIds: [],
  };
}

/** Returns `run` itself if `stepIndex` is the current step or out of bounds. */
export function enterStep(run: Run, stepIndex: number, now: number): Run {
  if (stepIndex === run.currentStep || run.protocol.steps[stepIndex] === undefined) return run;
  return {
    ...run,
    currentStep: stepIndex,
    stepLog: [...run.stepLog, { index: stepIndex, enteredAt: toTimestamp(now) }],
  };
}

/** Returns `run` itself if `event` belongs to another run or has already been applied. */
export function applyStepEvent(run: Run, event: StepEvent): Run {
  if (event.runId !== run.id || run.appliedEventIds.includes(event.id)) return run;
  return {
    ...enterStep(run, event.stepIndex, event.timestamp),
    appliedEventIds: [...run.appliedEventIds, event.id],
  };
}

export function hasNote({ notes }: Run, noteId: string): boolean {
  return notes.some(({ id }) => id === noteId);
}

/** Returns `run` itself if the text is blank or a note has the same `id`. */
export function addNote(run: Run, { id, stepIndex, text, createdAt }: Note): Run {
  const trimmedText = text.trim();
  if (trimmedText === '' || hasNote(run, id)) return run;
  return { ...run, notes: [...run.notes, { id, stepIndex, text: trimmedText, createdAt }] };
}

/** Keeps the note's step and time. Requires `text` that is not blank. */
export function editNote(run: Run, noteId: string, text: string): Run {
  return { ...run, notes: run.notes.map((note) => (note.id === noteId ? { ...note, text } : note)) };
}

export function getTimerStartCount(run: Run, stepIndex: number): number {
  return run.timerStartCounts?.[stepIndex] ?? 0;
}

export function recordTimerStart(run: Run, stepIndex: number): Run {
  const startCount = getTimerStartCount(run, stepIndex) + 1;
  return { ...run, timerStartCounts: { ...run.timerStartCounts, [stepIndex]: startCount } };
}

export function endRun(run: Run, state: 'finished' | 'abandoned', now: number): Run {
  return { ...run, state, finishedAt: toTimestamp(now), appliedEventIds: [] };
}

/** Abandons every active run but the last, as of the start of that one. */
export function abandonOlderRuns(runs: readonly Run[]): readonly Run[] {
  const newestRun = findActiveRun(runs);
  if (!newestRun) return runs;
  return runs.map((run) =>
    run.state === 'active' && run !== newestRun
      ? endRun(run, 'abandoned', Date.parse(newestRun.startedAt))
      : run,
  );
}
