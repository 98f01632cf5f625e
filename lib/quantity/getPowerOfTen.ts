import Fraction from 'fraction.js';

const powerCache = new Map<number, Fraction>();

/** Returns 10^`exponent` exactly. Requires an integer `exponent`. */
export function getPowerOfTen(exponent: number): Fraction {
  let power = powerCache.get(exponent);
  if (!power) {
    const magnitude = BigInt(`1${'0'.repeat(Math.abs(exponent))}`);
    power = exponent < 0 ? new Fraction(1n, magnitude) : new Fraction(magnitude, 1n);
    powerCache.set(exponent, power);
  }
  return power;
}
