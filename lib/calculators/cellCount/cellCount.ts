import * as v from 'valibot';

import { wholeNumberSchema } from '@/lib/wholeNumberSchema';
import { timestampSchema } from '@/lib/time/timestamp';

export const cellCountSchema = v.object({
  id: v.string(),
  createdAt: timestampSchema,
  squares: v.array(v.object({ live: wholeNumberSchema, dead: wholeNumberSchema })),
  dilutionFactor: v.number(),
  squareFactor: v.number(),
  cellsPerMl: v.number(),
  viabilityPct: v.number(),
});

export type CellCount = v.InferOutput<typeof cellCountSchema>;

export type SquareTally = CellCount['squares'][number];
