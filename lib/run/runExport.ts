import * as v from 'valibot';

import { protocolContentSchema } from '@/lib/protocol/protocol';
import { timestampSchema } from '@/lib/time/timestamp';
import { wholeNumberSchema } from '@/lib/wholeNumberSchema';

import { noteSchema, runStateSchema, stepLogEntrySchema } from './run';

export const RUN_EXPORT_FORMAT = 'meniscus.run';
export const RUN_EXPORT_VERSION = 1;

export const runExportSchema = v.pipe(
  v.object({
    format: v.literal(RUN_EXPORT_FORMAT),
    formatVersion: v.literal(RUN_EXPORT_VERSION),
    /** The IANA name that the phone reported. A reader's Intl may not know it. */
    timeZone: v.string(),
    protocol: protocolContentSchema,
    run: v.object({
      id: v.string(),
      protocolId: v.optional(v.string()),
      state: runStateSchema,
      startedAt: timestampSchema,
      finishedAt: v.nullable(timestampSchema),
      currentStep: v.optional(wholeNumberSchema),
      stepLog: v.array(stepLogEntrySchema),
      notes: v.array(noteSchema),
    }),
  }),
  v.check(
    ({ protocol: { steps }, run: { stepLog, notes } }) =>
      stepLog.every(({ index }) => index < steps.length) &&
      notes.every(({ stepIndex }) => stepIndex < steps.length),
    'An index in run.stepLog or run.notes is out of bounds of protocol.steps',
  ),
);

export type RunExport = v.InferOutput<typeof runExportSchema>;
