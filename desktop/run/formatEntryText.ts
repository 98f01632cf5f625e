import type { EntryStep, NotebookEntry } from './buildNotebookEntry';

function formatStep({ stepNumber, text, timing, notes }: EntryStep): string {
  const lines = [
    `${stepNumber}. ${text}`,
    timing
      ? [`Started ${timing.startTime}`, `took ${timing.duration}`, ...timing.remarks].join(' · ')
      : 'Not reached',
    ...notes.map((note) => `Note (${note.time}): ${note.text}`),
  ];
  return lines.join('\n').replaceAll('\n', '\n   ');
}

/** Returns `entry` as plain text, for pasting into any lab notebook. */
export function formatEntryText({ title, subtitle, facts, steps, footer }: NotebookEntry): string {
  const header = [title, subtitle, ...facts.map(({ label, value }) => `${label}: ${value}`)].join('\n');
  return [header, ...steps.map(formatStep), footer].join('\n\n');
}
