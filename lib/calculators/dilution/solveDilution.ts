import type Fraction from 'fraction.js';

/** The terms of C₁V₁ = C₂V₂. Both concentrations are in one unit, and so are both volumes. */
export interface DilutionTerms {
  c1: Fraction;
  v1: Fraction;
  c2: Fraction;
  v2: Fraction;
}

export type DilutionTerm = keyof DilutionTerms;

export type DilutionResult =
  | { ok: true; terms: DilutionTerms }
  | { ok: false; error: 'targetExceedsStock' | 'transferExceedsFinalVolume' | 'missingTerms' };

/** Solves for the one absent term. An impossible pair is reported even if a third term is absent. Requires terms > 0. */
export function solveDilution({ c1, v1, c2, v2 }: Partial<DilutionTerms>): DilutionResult {
  if (c1 && c2?.gt(c1)) return { ok: false, error: 'targetExceedsStock' };
  if (v2 && v1?.gt(v2)) return { ok: false, error: 'transferExceedsFinalVolume' };
  if (c1 && c2 && v2) return { ok: true, terms: { c1, v1: c2.mul(v2).div(c1), c2, v2 } };
  if (c1 && v1 && c2) return { ok: true, terms: { c1, v1, c2, v2: c1.mul(v1).div(c2) } };
  if (c1 && v1 && v2) return { ok: true, terms: { c1, v1, c2: c1.mul(v1).div(v2), v2 } };
  if (v1 && c2 && v2) return { ok: true, terms: { c1: c2.mul(v2).div(v1), v1, c2, v2 } };
  return { ok: false, error: 'missingTerms' };
}
