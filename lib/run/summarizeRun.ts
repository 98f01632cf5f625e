import type { ProtocolContent, Step } from '@/lib/protocol/protocol';

import type { Note, Run } from './run';

export interface StepSummary {
  step: Step;
  /** 0 for a step that the run never entered. */
  visitCount: number;
  firstEnteredAt: string | null;
  /** The sum over all visits. */
  durationSec: number;
  notes: Note[];
}

export interface RunSummary {
  /** The sum of the steps' durations. */
  durationSec: number;
  visitedStepCount: number;
  /** One entry for each step of the protocol, in order. */
  steps: StepSummary[];
}

/** A visit during which the clock was set back past its start counts as 0 s, as does the open visit of an active run. */
export function summarizeRun(
  protocol: Pick<ProtocolContent, 'steps'>,
  { stepLog, notes, finishedAt }: Pick<Run, 'stepLog' | 'notes' | 'finishedAt'>,
): RunSummary {
  const steps = protocol.steps.map((step): StepSummary => ({
    step,
    visitCount: 0,
    firstEnteredAt: null,
    durationSec: 0,
    notes: [],
  }));
  // Rounding the offsets from the start, and not each visit, keeps rounding errors out of the sum.
  const startTime = Date.parse(stepLog[0]?.enteredAt ?? '');
  const getOffsetSec = (timestamp: string) => Math.round((Date.parse(timestamp) - startTime) / 1000);

  stepLog.forEach(({ index, enteredAt }, logIndex) => {
    const summary = steps[index];
    if (!summary) return;
    const leftAt = stepLog[logIndex + 1]?.enteredAt ?? finishedAt ?? enteredAt;
    summary.visitCount += 1;
    summary.firstEnteredAt ??= enteredAt;
    summary.durationSec += Math.max(getOffsetSec(leftAt) - getOffsetSec(enteredAt), 0);
  });
  for (const note of notes) steps[note.stepIndex]?.notes.push(note);

  return {
    durationSec: steps.reduce((sum, { durationSec }) => sum + durationSec, 0),
    visitedStepCount: steps.filter(({ visitCount }) => visitCount > 0).length,
    steps,
  };
}
