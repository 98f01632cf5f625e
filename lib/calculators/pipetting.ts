import type Fraction from 'fraction.js';

import { formatEnteredQuantity, formatVolume } from '@/lib/quantity/formatQuantity';

/** Returns `amount` increased by `extraPct` percent. */
export function addExtra(amount: Fraction, extraPct: Fraction): Fraction {
  return amount.mul(extraPct.div(100).add(1));
}

/** Returns ` + 10% extra`, or nothing if `extraPct` is zero. */
export function describeExtra(extraPct: Fraction): string {
  return extraPct.equals(0) ? '' : ` + ${formatEnteredQuantity({ value: extraPct, unit: '%' }).text} extra`;
}

/** Returns whether `volumeUl` is too small to pipette. A volume of zero is not pipetted. */
export function isBelowMinimum(volumeUl: Fraction, minimumUl: Fraction): boolean {
  return volumeUl.gt(0) && volumeUl.lt(minimumUl);
}

export function describeMinimum(minimumUl: Fraction): string {
  return `below your ${formatVolume(minimumUl).text} minimum`;
}
