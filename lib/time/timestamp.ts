import * as v from 'valibot';

/** An ISO 8601 time in UTC, as stored in records. The standard allows forms that `Date.parse` rejects. */
export const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((timestamp) => !Number.isNaN(Date.parse(timestamp))),
);

export function toTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString();
}
