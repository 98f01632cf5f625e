import Fraction from 'fraction.js';

import type { SquareTally } from './cellCount';

export type CountResult = Record<'cellsPerMl' | 'viabilityPct', Fraction>;

export function sumTallies(squares: readonly SquareTally[]): SquareTally {
  return squares.reduce((sum, { live, dead }) => ({ live: sum.live + live, dead: sum.dead + dead }), {
    live: 0,
    dead: 0,
  });
}

/** Returns live cells per mL and viability over the counted `squares`, or null if they hold no cell. */
export function calculateCellCount(
  squares: readonly SquareTally[],
  dilutionFactor: Fraction,
  squareFactor: Fraction,
): CountResult | null {
  const { live, dead } = sumTallies(squares);
  if (live + dead === 0) return null;
  return {
    cellsPerMl: new Fraction(live, squares.length).mul(dilutionFactor).mul(squareFactor),
    viabilityPct: new Fraction(live * 100, live + dead),
  };
}
