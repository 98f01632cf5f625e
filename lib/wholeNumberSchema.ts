import * as v from 'valibot';

/** A non-negative integer: an index, a count or a number of seconds. */
export const wholeNumberSchema = v.pipe(v.number(), v.integer(), v.minValue(0));
