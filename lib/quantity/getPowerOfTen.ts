import Fraction from 'fraction.js';

/** Returns 10^`exponent` exactly. Requires an integer `exponent`. */
export function getPowerOfTen(exponent: number): Fraction {
  const power = BigInt(`1${'0'.repeat(Math.abs(exponent))}`);
  return exponent < 0 ? new Fraction(1n, power) : new Fraction(power, 1n);
}
