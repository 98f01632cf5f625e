import Fraction from 'fraction.js';

import { getPowerOfTen } from './getPowerOfTen';

/** Returns the shortest decimal that identifies the finite `value`. `new Fraction(value)` would approximate it. */
export function convertToFraction(value: number): Fraction {
  const [mantissa = '', exponent] = value.toExponential().split('e');
  return new Fraction(mantissa).mul(getPowerOfTen(Number(exponent)));
}
