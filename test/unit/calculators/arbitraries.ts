import fc from 'fast-check';

import { getPowerOfTen } from '@/lib/quantity/getPowerOfTen';

/** Generates fractions of up to four digits × 10^exponent. */
export function generateDecimal(minExponent, maxExponent) {
  return fc
    .tuple(fc.integer({ min: 1, max: 9999 }), fc.integer({ min: minExponent, max: maxExponent }))
    .map(([digits, exponent]) => getPowerOfTen(exponent).mul(digits));
}
