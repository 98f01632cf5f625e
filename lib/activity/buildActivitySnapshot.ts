import { buildSpeechText } from '@/lib/protocol/buildSpeechText';
import { joinQuantities } from '@/lib/protocol/joinQuantities';
import { truncateText } from '@/lib/protocol/truncateText';
import type { Step } from '@/lib/protocol/protocol';
import type { Run } from '@/lib/run/run';
import { getTimerColor } from '@/lib/timer/describeTimer';
import { getEndTime, listRunningTimers, type Timer } from '@/lib/timer/timer';

import type { ActivityRun, ActivitySnapshot, ActivityStep, ActivityTimer } from './activitySnapshot';

// In code points. They fit the lock screen, and keep a Live Activity's content under its limit of 4 KB.
const MAX_STEP_LENGTH = 110;
const MAX_TITLE_LENGTH = 32;
const MAX_LABEL_LENGTH = 24;

const STEP_BATCH_SIZE = 20;

/** An absent part is unknown, because its collection has not loaded. */
export interface ActivitySource {
  /** The active run, or null if there is none. */
  run?: Run | null;
  timers?: readonly Timer[];
}

const buildStep = ({ text }: Step, index: number): ActivityStep => ({
  text: joinQuantities(truncateText(text, MAX_STEP_LENGTH)),
  speechText: `Step ${index + 1}. ${buildSpeechText(text)}`,
});

const buildRun = ({ id, protocol, currentStep, appliedEventIds }: Run): ActivityRun => ({
  id,
  title: truncateText(protocol.title, MAX_TITLE_LENGTH),
  currentStep,
  appliedEventIds,
});

const buildTimer = (timer: Timer): ActivityTimer => ({
  label: truncateText(timer.label, MAX_LABEL_LENGTH),
  endsAt: getEndTime(timer),
  color: getTimerColor(timer),
});

/**
 * Resolves to the known parts of `source` that differ by identity from `publishedSource`, or null if there are none.
 * Awaits `yieldThread` between batches of steps, so that a long protocol does not block input.
 */
export async function buildActivitySnapshot(
  { run, timers }: ActivitySource,
  publishedSource: ActivitySource = {},
  yieldThread?: () => Promise<void>,
): Promise<ActivitySnapshot | null> {
  const snapshot: ActivitySnapshot = {};
  if (run !== undefined && run !== publishedSource.run) snapshot.run = run && buildRun(run);
  if (run && snapshot.run && run.id !== publishedSource.run?.id) {
    snapshot.run.steps = [];
    for (const [index, step] of run.protocol.steps.entries()) {
      if (index > 0 && index % STEP_BATCH_SIZE === 0) await yieldThread?.();
      snapshot.run.steps.push(buildStep(step, index));
    }
  }
  if (timers && timers !== publishedSource.timers)
    snapshot.timers = listRunningTimers(timers).map(buildTimer);
  return Object.keys(snapshot).length > 0 ? snapshot : null;
}
