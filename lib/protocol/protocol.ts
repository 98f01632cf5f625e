import * as v from 'valibot';

import { wholeNumberSchema } from '@/lib/wholeNumberSchema';
import { timestampSchema } from '@/lib/time/timestamp';

const stepSchema = v.object({
  index: wholeNumberSchema,
  text: v.string(),
  durationSec: v.nullable(wholeNumberSchema),
  timerLabel: v.nullable(v.string()),
});

/** What a code carries, and what a run keeps of its protocol. */
export const protocolContentSchema = v.object({
  sourceId: v.string(),
  version: v.number(),
  title: v.string(),
  steps: v.pipe(v.array(stepSchema), v.nonEmpty()),
});

export const protocolSchema = v.object({
  ...protocolContentSchema.entries,
  id: v.string(),
  importedAt: timestampSchema,
});

export type Step = v.InferOutput<typeof stepSchema>;
export type ProtocolContent = v.InferOutput<typeof protocolContentSchema>;
export type Protocol = v.InferOutput<typeof protocolSchema>;
