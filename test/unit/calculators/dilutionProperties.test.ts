import fc from 'fast-check';

import { evaluateDilution } from '@/lib/calculators/dilution/evaluateDilution';
import { planIntermediates } from '@/lib/calculators/dilution/planIntermediates';
import { solveDilution } from '@/lib/calculators/dilution/solveDilution';
import { suggestFinalVolume } from '@/lib/calculators/dilution/suggestFinalVolume';
import { getUnitFactor, MASS_CONCENTRATION_UNITS, MOLARITY_UNITS, VOLUME_UNITS } from '@/lib/quantity/units';

import { generateDecimal } from './arbitraries';

const goalArbitrary = fc
  .record({ c2: generateDecimal(-9, -3), excessFold: generateDecimal(-3, 4), v2: generateDecimal(-2, 1) })
  .map(({ c2, excessFold, v2 }) => ({ c1: c2.mul(excessFold.add(1)), c2, v2 }));

test('solving for any unknown round-trips', () => {
  fc.assert(
    fc.property(goalArbitrary, fc.constantFrom('c1', 'v1', 'c2', 'v2'), (goal, unknown) => {
      const { terms } = solveDilution(goal);
      expect(solveDilution({ ...terms, [unknown]: undefined }).terms[unknown].toFraction()).toBe(
        terms[unknown].toFraction(),
      );
    }),
  );
});

test('units do not change the answer', () => {
  const unitArbitrary = fc.constantFrom(...MOLARITY_UNITS, ...MASS_CONCENTRATION_UNITS);
  fc.assert(
    fc.property(
      goalArbitrary,
      unitArbitrary,
      unitArbitrary,
      fc.constantFrom(...VOLUME_UNITS),
      generateDecimal(-2, 1),
      (goal, stockUnit, targetUnit, volumeUnit, molarMass) => {
        const writeQuantity = (value, unit) =>
          `${value
            .mul(MASS_CONCENTRATION_UNITS.includes(unit) ? molarMass : 1)
            .div(getUnitFactor(unit))
            .toString(40)} ${unit}`;
        const outcome = evaluateDilution({
          'molar.c1': writeQuantity(goal.c1, stockUnit),
          'molar.c2': writeQuantity(goal.c2, targetUnit),
          v2: writeQuantity(goal.v2, volumeUnit),
          molarMass: writeQuantity(molarMass, 'kDa'),
          minimumVolume: '1e-20',
        });
        expect(outcome.terms.v1.value.toFraction()).toBe(goal.c2.mul(goal.v2).div(goal.c1).toFraction());
      },
    ),
  );
});

test('carrying out a plan gives exactly C₂ and V₂, with no transfer below the minimum', () => {
  const intermediateCounts = new Set();
  fc.assert(
    fc.property(goalArbitrary, generateDecimal(-4, -3), (initialGoal, minimumUl) => {
      const goal = planIntermediates(initialGoal, minimumUl).ok
        ? initialGoal
        : { ...initialGoal, v2: suggestFinalVolume(initialGoal, minimumUl) };
      const { intermediates, finalStep } = planIntermediates(goal, minimumUl);
      intermediateCounts.add(intermediates.length);
      let tube = { concentration: goal.c1, volumeUl: null };
      for (const { transferUl, diluentUl, concentration } of [...intermediates, finalStep]) {
        expect(transferUl.gte(minimumUl) && diluentUl.gte(0)).toBe(true);
        expect(tube.volumeUl?.gte(transferUl.mul(2)) ?? true).toBe(true);
        const volumeUl = transferUl.add(diluentUl);
        tube = { concentration: tube.concentration.mul(transferUl).div(volumeUl), volumeUl };
        expect(concentration.toFraction()).toBe(tube.concentration.toFraction());
      }
      expect([tube.concentration.toFraction(), tube.volumeUl.toFraction()]).toEqual([
        goal.c2.toFraction(),
        goal.v2.toFraction(),
      ]);
    }),
  );
  expect([...intermediateCounts].sort()).toEqual([0, 1, 2, 3]);
});
