import type Fraction from 'fraction.js';

import { getPowerOfTen } from '@/lib/quantity/getPowerOfTen';

/** Returns the smallest of 2, 5, 10, 20, 50 … µL that satisfies `predicate`. Requires that one does. */
export function findRoundVolume(predicate: (volumeUl: Fraction) => boolean): Fraction {
  for (let exponent = 0; ; exponent += 1) {
    const volumeUl = [2, 5, 10].map((multiple) => getPowerOfTen(exponent).mul(multiple)).find(predicate);
    if (volumeUl) return volumeUl;
  }
}
