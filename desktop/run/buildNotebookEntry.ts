import { formatCount } from '@/lib/formatCount';
import type { RunExport } from '@/lib/run/runExport';
import { summarizeRun } from '@/lib/run/summarizeRun';
import { formatDuration } from '@/lib/time/duration';
import { formatTimestamp } from '@/lib/time/formatDateTime';

export interface EntryStep {
  stepNumber: number;
  text: string;
  /** Null for a step that the run never reached. */
  timing: { startTime: string; duration: string; remarks: string[] } | null;
  notes: { time: string; text: string }[];
}

/** A run with every value formatted, for the screen, the printer and the clipboard alike. */
export interface NotebookEntry {
  title: string;
  subtitle: string;
  facts: { label: string; value: string }[];
  steps: EntryStep[];
  footer: string;
}

const STATE_LABELS = { active: 'In progress', finished: 'Finished', abandoned: 'Abandoned' };

/** Returns `timeZone`, or UTC if this browser does not know it. */
function resolveTimeZone(timeZone: string): string {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return timeZone;
  } catch {
    return 'UTC';
  }
}

/** Clock times are those of the phone's time zone. One that is not on the run's first day includes its date. */
export function buildNotebookEntry({ protocol, run, timeZone }: RunExport): NotebookEntry {
  const timeFormat = { timeZone: resolveTimeZone(timeZone), uses24HourClock: true };
  const formatFullTime = (timestamp: string) => formatTimestamp(timestamp, timeFormat);
  const formatTime = (timestamp: string) => formatTimestamp(timestamp, timeFormat, run.startedAt);

  const summary = summarizeRun(protocol, run);
  return {
    title: protocol.title,
    subtitle: `${STATE_LABELS[run.state]} · Protocol version ${protocol.version} · ${formatCount(run.notes.length, 'note')}`,
    facts: [
      { label: 'Started', value: formatFullTime(run.startedAt) },
      { label: 'Ended', value: run.finishedAt === null ? 'Not yet' : formatFullTime(run.finishedAt) },
      { label: 'Duration', value: formatDuration(summary.durationSec) },
      { label: 'Steps reached', value: `${summary.visitedStepCount} of ${protocol.steps.length}` },
    ],
    steps: summary.steps.map(({ step, firstEnteredAt, durationSec, visitCount, notes }, index) => ({
      stepNumber: index + 1,
      text: step.text,
      timing:
        firstEnteredAt === null
          ? null
          : {
              startTime: formatTime(firstEnteredAt),
              duration: formatDuration(durationSec),
              remarks: [
                ...(step.durationSec === null ? [] : [`planned ${formatDuration(step.durationSec)}`]),
                ...(visitCount > 1 ? [formatCount(visitCount, 'visit')] : []),
              ],
            },
      notes: notes.map(({ createdAt, text }) => ({ time: formatTime(createdAt), text })),
    })),
    footer: `Recorded with Meniscus · Times in ${timeFormat.timeZone} · Run ${run.id}`,
  };
}
