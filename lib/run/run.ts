import * as v from 'valibot';

import { wholeNumberSchema } from '@/lib/wholeNumberSchema';
import { protocolContentSchema } from '@/lib/protocol/protocol';
import { timestampSchema } from '@/lib/time/timestamp';

export const noteSchema = v.object({
  id: v.string(),
  stepIndex: wholeNumberSchema,
  text: v.string(),
  createdAt: timestampSchema,
});

export const stepLogEntrySchema = v.object({ index: wholeNumberSchema, enteredAt: timestampSchema });

export const runStateSchema = v.picklist(['active', 'finished', 'abandoned']);

export const runSchema = v.pipe(
  v.object({
    id: v.string(),
    protocolId: v.string(),
    /** The protocol as it was run, whatever replaces it later. */
    protocol: protocolContentSchema,
    startedAt: timestampSchema,
    /** When it was finished or abandoned. */
    finishedAt: v.nullable(timestampSchema),
    currentStep: wholeNumberSchema,
    state: runStateSchema,
    stepLog: v.array(stepLogEntrySchema),
    notes: v.array(noteSchema),
    /** How often each step's timer was started, by step index. */
    timerStartCounts: v.optional(v.record(v.string(), wholeNumberSchema)),
    /** The lock-screen and voice events that `stepLog` already includes. */
    appliedEventIds: v.array(v.string()),
  }),
  v.check(({ currentStep, protocol }) => currentStep < protocol.steps.length),
);

export type Note = v.InferOutput<typeof noteSchema>;
export type Run = v.InferOutput<typeof runSchema>;

/** A move to `stepIndex`, made on the lock screen or by voice. */
export interface StepEvent {
  id: string;
  runId: string;
  stepIndex: number;
  /** Epoch milliseconds. */
  timestamp: number;
}

export function findActiveRun(runs: readonly Run[]): Run | undefined {
  return runs.findLast(({ state }) => state === 'active');
}
