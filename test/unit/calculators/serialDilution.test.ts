import fc from 'fast-check';

import { describeSeriesWarning } from '@/lib/calculators/serialDilution/describeSerialDilution';
import { evaluateSerialDilution } from '@/lib/calculators/serialDilution/evaluateSerialDilution';
import { planSerialDilution } from '@/lib/calculators/serialDilution/planSerialDilution';

import { generateDecimal } from './arbitraries';
import { expectPublishedValues, getReferenceCases } from './referenceCases';

const SERIES = {
  startConcentration: '1 mM',
  fold: '2',
  tubeCount: '4',
  finalVolume: '100',
  minimumVolume: '0.5',
};

const evaluateInputs = (inputs) => evaluateSerialDilution({ ...SERIES, ...inputs });

test.each(getReferenceCases('serialDilution'))(
  'matches the published answer of $id',
  ({ inputs, expected }) => {
    const { transferUl, diluentUl, concentrations } = evaluateInputs(inputs);
    expectPublishedValues({ transferVolume: transferUl, diluentVolume: diluentUl, concentrations }, expected);
  },
);

test('pipetting the plan gives each tube its concentration and leaves the final volume', () => {
  const goals = fc.record({
    startConcentration: generateDecimal(-12, 3),
    fold: generateDecimal(-3, 0).map((value) => value.add(1)),
    tubeCount: fc.integer({ min: 1, max: 24 }),
    finalVolumeUl: generateDecimal(-2, 3),
  });
  fc.assert(
    fc.property(goals, (goal) => {
      const { transferUl, diluentUl, concentrations } = planSerialDilution(goal);
      const mixedUl = transferUl.add(diluentUl);
      const sources = [goal.startConcentration, ...concentrations];
      expect(concentrations).toHaveLength(goal.tubeCount);
      expect(mixedUl.sub(transferUl).equals(goal.finalVolumeUl)).toBe(true);
      expect(
        concentrations.every((value, index) => value.mul(mixedUl).equals(sources[index].mul(transferUl))),
      ).toBe(true);
    }),
  );
});

test.each([{ tubeCount: '0' }, { tubeCount: '25' }, { tubeCount: '2.5' }, { fold: '1' }, { fold: '0.5' }])(
  'gives no result for %j',
  (inputs) => expect(evaluateInputs(inputs).status).toBe('incomplete'),
);

test.each([
  [{ fold: '201' }, null],
  [{ fold: '202' }, expect.stringContaining('transfer is below')],
  [{ fold: '1.1', finalVolume: '0.4' }, expect.stringContaining('diluent is below')],
])('flags only a volume below the minimum for %j', (inputs, expectedWarning) => {
  expect(describeSeriesWarning(evaluateInputs(inputs))).toEqual(expectedWarning);
});
