import { describeSolutionWorking, suggestStrongerStock } from '@/lib/calculators/solution/describeSolution';
import { evaluateSolution } from '@/lib/calculators/solution/evaluateSolution';

import { expectPublishedValues, getReferenceCases } from './referenceCases';

function evaluateInputs({ mode = 'molarity', concentration, ...otherInputs }) {
  return evaluateSolution({ mode, [`${mode}.concentration`]: concentration, ...otherInputs });
}

test.each(getReferenceCases('solution'))('matches the published answer of $id', ({ inputs, expected }) => {
  expectPublishedValues({ mass: evaluateInputs(inputs).mass.value }, expected);
});

test('only the molarity mode reads the molar mass', () => {
  const inputs = { concentration: '2', volume: '100', molarMass: 'abc' };
  expect(evaluateInputs(inputs)).toEqual({ status: 'incomplete', prompt: 'Enter the molar mass' });
  expect(evaluateInputs({ ...inputs, mode: 'percentWv' }).mass.value.toString()).toBe('2');
});

test.each([
  ['1 mg/mL', null],
  ['0.999 mg/mL', expect.stringMatching(/^9\.99\smg .* 9\.99\smg\/mL\. Dilute that 10-fold/)],
  ['10 µg/mL', expect.stringMatching(/^1\smg .* 1\smg\/mL\. Dilute that 100-fold/)],
])('suggests a stronger stock only under 1 mg, for 1 mL at %s', (concentration, expectedSuggestion) => {
  expect(suggestStrongerStock(evaluateInputs({ mode: 'percentWv', concentration, volume: '1 mL' }))).toEqual(
    expectedSuggestion,
  );
});

test.each([
  ['molarity', '150 mM', '0.15 M × 0.25 L × 58.44 g/mol'],
  ['percentWv', '4.3%', '4.3 g per 100 mL × 250 mL'],
  ['percentWv', '500 µg/mL', '0.5 g/L × 0.25 L'],
])('writes out the %s calculation for %s', (mode, concentration, expectedText) => {
  const solution = evaluateInputs({ mode, concentration, volume: '250 mL', molarMass: '58.44' });
  expect(describeSolutionWorking(solution).replace(/\s/g, ' ')).toBe(expectedText);
});
