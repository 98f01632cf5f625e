import { buildWorking } from '@/lib/calculators/dilution/buildWorking';
import {
  describeProduct,
  describeWarning,
  isBroughtToVolume,
  listNotes,
} from '@/lib/calculators/dilution/describeDilution';
import { evaluateDilution } from '@/lib/calculators/dilution/evaluateDilution';
import { formatQuantity, formatVolume } from '@/lib/quantity/formatQuantity';

import { expectPublishedValue, getReferenceCases } from './referenceCases';

function evaluateInputs({ mode = 'molar', c1, c2, ...otherInputs }) {
  return evaluateDilution({
    minimumVolume: '0.5',
    mode,
    [`${mode}.c1`]: c1,
    [`${mode}.c2`]: c2,
    ...otherInputs,
  });
}

const normalizeSpaces = (text) => text.replaceAll('\u00A0', ' ');

function formatSteps({ intermediates, finalStep, terms }) {
  return [...intermediates, finalStep].map(({ transferUl, diluentUl, concentration }) =>
    normalizeSpaces(
      `${formatVolume(transferUl).text} + ${formatVolume(diluentUl).text} (${formatQuantity({ value: concentration, unit: terms.c2.unit }).text})`,
    ),
  );
}

test.each(getReferenceCases('dilution'))('matches the published answer of $id', ({ inputs, expected }) => {
  const solveFor = ['c1', 'v1', 'c2', 'v2'].find((term) => !(term in inputs));
  const { terms, finalStep } = evaluateInputs({ ...inputs, solveFor });
  for (const [name, publishedText] of Object.entries(expected)) {
    expectPublishedValue(name === 'diluentVolume' ? finalStep.diluentUl : terms[name].value, publishedText);
  }
});

test.each([
  ['1 M', '1 µM', '100 µL', ['2 µL + 198 µL (10 mM)', '2 µL + 98 µL (200 µM)', '0.5 µL + 99.5 µL (1 µM)']],
  ['10 mM', '50 µM', '100 µL', ['0.5 µL + 99.5 µL (50 µM)']],
  ['10 mM', '10 µM', '100 µL', ['2 µL + 18 µL (1 mM)', '1 µL + 99 µL (10 µM)']],
  ['0.3 mM', '300 µM', '1 mL', ['1 mL + 0 µL (300 µM)']],
])('plans %s → %s in %s', (c1, c2, v2, expectedSteps) => {
  expect(formatSteps(evaluateInputs({ c1, c2, v2 }))).toEqual(expectedSteps);
});

test.each([
  ['1 M', '1 pM', '100 µL', '500 mL'],
  ['10 mM', '2 mM', '2 µL', '5 µL'],
  ['10 mM', '0.95 mM', '4 µL', '10 µL'],
])('%s → %s in %s needs a larger final volume, %s', (c1, c2, v2, expectedVolume) => {
  const outcome = evaluateInputs({ c1, c2, v2 });
  expect(outcome.status).toBe('finalVolumeTooSmall');
  expect(normalizeSpaces(formatVolume(outcome.suggestedVolumeUl).text)).toBe(expectedVolume);
});

test.each([
  [{ c1: '1 mM', c2: '1001 µM' }, 'targetExceedsStock'],
  [{ c1: '1 mg/mL', c2: '1 M', molarMass: '58.44' }, 'targetExceedsStock'],
  [{ mode: 'fold', c1: '0.5' }, 'targetExceedsStock'],
  [{ solveFor: 'c2', v1: '2 mL', v2: '1 mL' }, 'transferExceedsFinalVolume'],
  [{ mode: 'mass', c1: '70 % v/v', c2: '1 mg/mL' }, 'incompatibleUnits'],
  [{ mode: 'mass', c1: '100 U/mL', c2: '1 IU/mL' }, 'incompatibleUnits'],
  [{ c1: '1 mg/mL', c2: '1 µM', v2: '1' }, 'incomplete'],
  [{ c1: '1 mg/mL', c2: '1 µM', v2: '1', molarMass: '0' }, 'incomplete'],
  [{ c1: '0', c2: '1', v2: '1' }, 'incomplete'],
  [{ c1: '1', c2: '0', v2: '1' }, 'incomplete'],
  [{ c1: '1', c2: '1', v2: '0' }, 'incomplete'],
  [{ solveFor: 'v2', c1: '1', c2: '1', v1: '0' }, 'incomplete'],
])('%j is %s', (inputs, expectedStatus) => {
  expect(evaluateInputs(inputs).status).toBe(expectedStatus);
});

test('each mode keeps its own concentrations', () => {
  expect(evaluateDilution({ mode: 'fold', 'molar.c1': '100', v2: '1', minimumVolume: '0.5' }).prompt).toMatch(
    /^Enter the fold/,
  );
});

test('a ratio ignores the stored target', () => {
  const dilution = evaluateInputs({ mode: 'fold', c1: '1:2000', c2: '5', v2: '10 mL' });
  expect(dilution.terms.v1.value.toString()).toBe('5');
  expect(isBroughtToVolume(dilution)).toBe(true);
  expect(normalizeSpaces(describeProduct(dilution))).toBe('1:2000 is 1 part in 2000 in total · makes 10 mL');
  expect(listNotes(dilution)).toEqual(['Stock is 0.05% of the final volume']);
});

test.each([
  [{ c1: '10 mM', c2: '9.99 mM', v2: '100 µL' }, 'The diluent volume is below your 0.5 µL minimum'],
  [
    { solveFor: 'c2', c1: '10 mM', v1: '0.2 µL', v2: '100 µL' },
    'The stock volume is below your 0.5 µL minimum',
  ],
])('%j gives its result with a warning', (inputs, expectedWarning) => {
  expect(normalizeSpaces(describeWarning(evaluateInputs(inputs)))).toBe(expectedWarning);
});

test('the working uses the entered numbers in common units', () => {
  const sections = buildWorking(evaluateInputs({ c1: '10 mM', c2: '10 µM', v2: '100 µL' }));
  expect(sections.flatMap(({ lines }) => lines.map(normalizeSpaces))).toEqual([
    'C₁ = 10 mM = 10000 µM',
    'V₁ = C₂ × V₂ ÷ C₁',
    'V₁ = 10 µM × 100 µL ÷ 10000 µM',
    'V₁ = 0.1 µL',
    'Tube 1: 20 µL ÷ 2 µL = 10-fold',
    'Last transfer = 0.1 µL × 10 = 1 µL',
    '100 µL − 1 µL = 99 µL',
  ]);
});
