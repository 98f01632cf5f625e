import { parseDurationInput } from '@/lib/protocol/text/parseDurationInput';
import { NO_TIMER, readStepTimer } from '@/lib/protocol/text/readStepTimer';
import { splitLongText } from '@/lib/protocol/text/splitStepText';

import { createRow, formatTimerFields, type Row } from './draft';

type Rows = readonly Row[];

/** `replace` receives the row, and an id from which all higher ones are unused. */
function replaceRow(rows: Rows, id: number, replace: (row: Row, nextId: number) => Row | Row[]): Row[] {
  const nextId = getNextId(rows);
  return rows.flatMap((row) => (row.id === id ? replace(row, nextId) : row));
}

function getNextId(rows: Rows): number {
  return Math.max(-1, ...rows.map(({ id }) => id)) + 1;
}

function createStepRow(text: string, id: number): Row {
  return createRow({ isStep: true, text, ...readStepTimer(text) }, id);
}

/** A timer field that matches the old text follows the new one; a field that the user has set keeps its value. */
function applyText(row: Row, text: string): Row {
  const oldTimer = readStepTimer(row.text);
  const newFields = formatTimerFields(readStepTimer(text));
  const duration = parseDurationInput(row.durationText);
  if (!duration.ok || duration.durationSec !== oldTimer.durationSec) return { ...row, text };
  const isLabelSuggested = row.timerLabel === (oldTimer.timerLabel ?? '');
  return { ...row, text, ...newFields, timerLabel: isLabelSuggested ? newFields.timerLabel : row.timerLabel };
}

export function setStepText(rows: Rows, id: number, text: string): Row[] {
  return replaceRow(rows, id, (row) => applyText(row, text));
}

export function setTimerFields(
  rows: Rows,
  id: number,
  fields: Partial<Pick<Row, 'durationText' | 'timerLabel'>>,
): Row[] {
  return replaceRow(rows, id, (row) => ({ ...row, ...fields }));
}

export function appendStep(rows: Rows): Row[] {
  return [...rows, createStepRow('', getNextId(rows))];
}

export function insertStepAfter(rows: Rows, id: number): Row[] {
  return replaceRow(rows, id, (row, nextId) => [row, createStepRow('', nextId)]);
}

export function deleteRow(rows: Rows, id: number): Row[] {
  return rows.filter((row) => row.id !== id);
}

/** Replaces a step with one step for each of the texts. */
export function splitStep(rows: Rows, id: number, [firstText = '', ...otherTexts]: readonly string[]): Row[] {
  return replaceRow(rows, id, (row, nextId) => [
    applyText(row, firstText),
    ...otherTexts.map((text, index) => createStepRow(text, nextId + index)),
  ]);
}

/** Appends a step's text to the step before it, which keeps its timer if it has one. */
export function joinWithPreviousStep(rows: Rows, id: number): Row[] {
  const index = rows.findIndex((row) => row.id === id);
  const row = rows[index];
  const previousRow = rows.slice(0, index).findLast(({ isStep }) => isStep);
  if (!row || !previousRow) return [...rows];
  return replaceRow(deleteRow(rows, id), previousRow.id, () => ({
    ...(previousRow.durationText === '' ? row : previousRow),
    id: previousRow.id,
    text: `${previousRow.text}\n${row.text}`.trim(),
  }));
}

/** Turns text that was left out into steps without timers. */
export function includeRow(rows: Rows, id: number): Row[] {
  return replaceRow(rows, id, (row, nextId) =>
    splitLongText(row.text).map((text, index) =>
      createRow({ isStep: true, text, ...NO_TIMER }, nextId + index),
    ),
  );
}
