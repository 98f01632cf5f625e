import * as v from 'valibot';

/** An ISO 8601 time in UTC, as stored in records. */
export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

export function toTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString();
}
