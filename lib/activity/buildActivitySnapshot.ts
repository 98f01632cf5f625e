import { buildSpeechText } from '@/lib/protocol/buildSpeechText';
import type { Step } from '@/lib/protocol/protocol';
import type { Run } from '@/lib/run/run';
import { getTimerColor } from '@/lib/timer/color';
import { getEndTime, listRunningTimers, type Timer } from '@/lib/timer/timer';

import type { ActivityRun, ActivitySnapshot, ActivityStep, ActivityTimer } from './activitySnapshot';
import { truncateText } from './truncateText';

// In code points. They fit the lock screen, and keep a Live Activity's content under its limit of 4 KB.
const MAX_STEP_LENGTH = 110;
const MAX_TITLE_LENGTH = 32;
const MAX_LABEL_LENGTH = 24;

/** An absent part is unknown, because its collection has not loaded. */
export interface ActivitySource {
  /** The active run, or null if there is none. */
  run?: Run | null;
  timers?: readonly Timer[];
}

const buildStep = ({ text }: Step, index: number): ActivityStep => ({
  text: truncateText(text, MAX_STEP_LENGTH),
  speechText: `Step ${index + 1}. ${buildSpeechText(text)}`,
});

const buildTimer = (timer: Timer): ActivityTimer => ({
  label: truncateText(timer.label, MAX_LABEL_LENGTH),
  endsAt: getEndTime(timer),
  color: getTimerColor(timer),
});

function buildRun({ id, protocol, currentStep, appliedEventIds }: Run, publishedRunId?: string): ActivityRun {
  const run = { id, title: truncateText(protocol.title, MAX_TITLE_LENGTH), currentStep, appliedEventIds };
  return id === publishedRunId ? run : { ...run, steps: protocol.steps.map(buildStep) };
}

/** Returns the known parts of `source` that differ by identity from `publishedSource`, or null if there are none. */
export function buildActivitySnapshot(
  { run, timers }: ActivitySource,
  publishedSource: ActivitySource = {},
): ActivitySnapshot | null {
  const snapshot: ActivitySnapshot = {};
  if (run !== undefined && run !== publishedSource.run)
    snapshot.run = run && buildRun(run, publishedSource.run?.id);
  if (timers && timers !== publishedSource.timers)
    snapshot.timers = listRunningTimers(timers).map(buildTimer);
  return Object.keys(snapshot).length > 0 ? snapshot : null;
}
