import fc from 'fast-check';
import Fraction from 'fraction.js';

import { calculateSeeding } from '@/lib/calculators/seeding/calculateSeeding';
import { describeSeedingWarning, listSeedingSteps } from '@/lib/calculators/seeding/describeSeeding';
import { evaluateSeeding } from '@/lib/calculators/seeding/evaluateSeeding';
import { ceilSignificant } from '@/lib/quantity/formatNumber';

import { generateDecimal } from './arbitraries';
import { expectPublishedValues, getReferenceCases } from './referenceCases';

const evaluateInputs = (inputs) =>
  evaluateSeeding({ minimumVolume: '0.5', extraPct: '0', cellsPerMl: '1e6', ...inputs });

const generateInteger = (min, max) => fc.integer({ min, max }).map((value) => new Fraction(value));

test.each(getReferenceCases('seeding'))('matches the published answer of $id', ({ inputs, expected }) => {
  const { suspensionUl, mediumUl } = evaluateInputs({
    ...inputs,
    plate: 'custom',
    'custom.wellCount': inputs.wellCount,
    'custom.volumePerWell': inputs.volumePerWell,
  });
  expectPublishedValues({ suspensionVolume: suspensionUl, mediumVolume: mediumUl }, expected);
});

test('suspension and medium add up and seed each well, at the stated minimum if the cells are too dilute', () => {
  const goals = fc.record({
    wellCount: generateInteger(1, 1000),
    volumePerWellUl: generateDecimal(-1, 0),
    cellsPerWell: generateDecimal(0, 2),
    cellsPerMl: generateDecimal(0, 4),
    extraPct: generateInteger(0, 50),
  });
  fc.assert(
    fc.property(goals, (goal) => {
      const result = calculateSeeding(goal);
      const cellsPerMl = result.ok ? goal.cellsPerMl : ceilSignificant(result.minCellsPerMl);
      const { suspensionUl, mediumUl } = calculateSeeding({ ...goal, cellsPerMl }).mix;
      const totalUl = suspensionUl.add(mediumUl);
      const seededCells = cellsPerMl.div(1000).mul(suspensionUl).mul(goal.volumePerWellUl).div(totalUl);
      expect(mediumUl.gte(0)).toBe(true);
      expect(
        totalUl.equals(goal.wellCount.mul(goal.volumePerWellUl).mul(goal.extraPct.add(100)).div(100)),
      ).toBe(true);
      expect(seededCells.equals(goal.cellsPerWell)).toBe(true);
    }),
  );
});

test.each([
  ['6', 9500, 2000],
  ['12', 3800, 1000],
  ['24', 1900, 500],
  ['48', 950, 250],
  ['96', 320, 100],
  ['384', 56, 40],
])('a %s-well plate at 1000 cells/cm² takes %d cells in %d µL', (plate, ...expectedValues) => {
  const { wellCount, cellsPerWell, volumePerWellUl } = evaluateInputs({
    plate,
    density: 'cellsPerCm2',
    cellsPerCm2: '1000 cells per cm^2',
  });
  expect([wellCount, cellsPerWell, volumePerWellUl].map(Number)).toEqual([Number(plate), ...expectedValues]);
});

test('a suspension of exactly the seeding concentration needs no medium', () => {
  expect(evaluateInputs({ cellsPerWell: '100000 cells' }).mediumUl.toString()).toBe('0');
  expect(evaluateInputs({ cellsPerWell: '100001' }).status).toBe('cellsTooDilute');
});

test('flags a suspension volume below the minimum', () => {
  expect(describeSeedingWarning(evaluateInputs({ cellsPerWell: '5' }))).toContain('suspension is below');
  expect(describeSeedingWarning(evaluateInputs({ cellsPerWell: '6' }))).toBeNull();
});

test.each([
  ['1', /for 1\scell /],
  ['0.5', /for 0\.5\scells /],
])('describes a limiting dilution at %s per well', (cellsPerWell, expectedPattern) => {
  expect(listSeedingSteps(evaluateInputs({ cellsPerWell })).at(-1)).toMatch(expectedPattern);
});
