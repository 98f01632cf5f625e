import * as v from 'valibot';

import { type ProtocolContent, protocolContentSchema } from '@/lib/protocol/protocol';
import type { Passage } from '@/lib/protocol/text/parseProtocolText';
import type { StepTimer } from '@/lib/protocol/text/readStepTimer';
import { formatDuration } from '@/lib/time/duration';
import { wholeNumberSchema } from '@/lib/wholeNumberSchema';

const rowSchema = v.object({
  id: wholeNumberSchema,
  /** False for text that is displayed but not sent to the phone. */
  isStep: v.boolean(),
  text: v.string(),
  /** The timer field as typed, which may be invalid. */
  durationText: v.string(),
  timerLabel: v.string(),
});

export const draftSchema = v.object({
  sourceId: v.string(),
  /** The protocol as it was last shown, saved or opened. The version is derived from it. */
  lastRelease: v.nullable(protocolContentSchema),
  sourceText: v.string(),
  /** Why `rows` do not reflect the latest change to `sourceText`. */
  sourceIssue: v.nullable(v.picklist(['conflictsWithEdits', 'tooLong'])),
  title: v.string(),
  rows: v.array(rowSchema),
  /** True if `title` or `rows` have changed since they were parsed or opened. */
  hasManualEdits: v.boolean(),
});

export type Row = v.InferOutput<typeof rowSchema>;
export type Draft = v.InferOutput<typeof draftSchema>;

export const DEFAULT_TITLE = 'Untitled protocol';

export function formatTimerFields({
  durationSec,
  timerLabel,
}: StepTimer): Pick<Row, 'durationText' | 'timerLabel'> {
  return {
    durationText: durationSec === null ? '' : formatDuration(durationSec).replace(/\s/g, ' '),
    timerLabel: timerLabel ?? '',
  };
}

export function createRow(passage: Passage, id: number): Row {
  return { id, isStep: passage.isStep, text: passage.text, ...formatTimerFields(passage) };
}

export function createEmptyDraft(sourceId: string = crypto.randomUUID()): Draft {
  return {
    sourceId,
    lastRelease: null,
    sourceText: '',
    sourceIssue: null,
    title: '',
    rows: [],
    hasManualEdits: false,
  };
}

export function createDraftFromProtocol(protocol: ProtocolContent): Draft {
  return {
    ...createEmptyDraft(protocol.sourceId),
    lastRelease: protocol,
    title: protocol.title,
    rows: protocol.steps.map((step) => createRow({ ...step, isStep: true }, step.index)),
  };
}

export function getStepRows({ rows }: Pick<Draft, 'rows'>): Row[] {
  return rows.filter(({ isStep }) => isStep);
}

export function getDisplayTitle({ title }: Pick<Draft, 'title'>): string {
  return title.trim() || DEFAULT_TITLE;
}
