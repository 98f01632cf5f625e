import fc from 'fast-check';

import { parseQuantity } from '@/lib/quantity/parseQuantity';
import {
  FOLD_UNITS,
  getUnitFactor,
  MASS_CONCENTRATION_UNITS,
  MOLAR_MASS_UNITS,
  MOLARITY_UNITS,
  OTHER_CONCENTRATION_UNITS,
  VOLUME_UNITS,
} from '@/lib/quantity/units';

const CONCENTRATION_UNITS = [...MOLARITY_UNITS, ...MASS_CONCENTRATION_UNITS, ...OTHER_CONCENTRATION_UNITS];

function describeParsedText(text, units = [''], options = {}) {
  const result = parseQuantity(text, { units, unit: units[0], knownSeparator: '.', ...options });
  if (!result.ok) return result.readings ?? result.error;
  const { value, unit } = result.quantity;
  return `${value.div(getUnitFactor(unit)).toString(40)} ${unit}`.trim();
}

test.each(
  Object.entries({
    '2.5': '2.5',
    '2,5': '2.5',
    '.5': '0.5',
    '5.': '5',
    '0,125': '0.125',
    '  2.5\u00A0\r\n': '2.5',
    '\uFEFF2.5': '2.5',
    '２．５': '2.5',
    '+3': '3',
    '007': '7',
    '1.000': '1',
    '1234,567': '1234.567',
    '1e6': '1000000',
    '2.5E-3': '0.0025',
    '1.00E+06': '1000000',
    '2.5x10^5': '250000',
    '2.5 × 10⁵': '250000',
    '2.5⋅10⁵': '250000',
    '2.5 ✕ 10⁵': '250000',
    '10^4': '10000',
    '10⁴': '10000',
    '2×10⁻³': '0.002',
    '2 * 10^−3': '0.002',
    '1,000,000': '1000000',
    '1 000 000': '1000000',
    '1\u202F000': '1000',
    '1.000.000': '1000000',
    '1’000': '1000',
    '1,234.5': '1234.5',
    '1.234,5': '1234.5',
  }),
)('reads %j as %s', (text, expected) => {
  expect(describeParsedText(text)).toBe(expected);
});

test.each([
  ['10 mM', '10 mM', CONCENTRATION_UNITS],
  ['10uM', '10 µM', CONCENTRATION_UNITS],
  ['10 mmol/L', '10 mM', CONCENTRATION_UNITS],
  ['3 micromolar', '3 µM', CONCENTRATION_UNITS],
  ['2 mg mL⁻¹', '2 mg/mL', CONCENTRATION_UNITS],
  ['50 mcg/ml', '50 µg/mL', CONCENTRATION_UNITS],
  ['5 units/ul', '5 U/µL', CONCENTRATION_UNITS],
  ['5%', '5 % w/v', CONCENTRATION_UNITS],
  ['70% (v/v)', '70 % v/v', CONCENTRATION_UNITS],
  ['5 μl', '5 µL', VOLUME_UNITS],
  ['5 µL', '5 µL', VOLUME_UNITS],
  ['2 ML', '2 mL', VOLUME_UNITS],
  ['2 litres', '2 L', VOLUME_UNITS],
  ['5 µL,', '5 µL', VOLUME_UNITS],
  ['(10 mM);', '10 mM', CONCENTRATION_UNITS],
  ['5 mg ml\u20101', '5 mg/mL', CONCENTRATION_UNITS],
  ['58.44 g⋅mol⁻¹', '58.44 g/mol', MOLAR_MASS_UNITS],
  ['1∶2000', '2000 1:n', FOLD_UNITS],
  ['10X', '10 ×', FOLD_UNITS],
  ['10-fold', '10 ×', FOLD_UNITS],
  ['1:1000', '1000 1:n', FOLD_UNITS],
  ['1 / 500', '500 1:n', FOLD_UNITS],
  ['1 in 10 000', '10000 1:n', FOLD_UNITS],
  ['66.5 kDa', '66.5 kDa', MOLAR_MASS_UNITS],
  ['180 Da', '180 g/mol', MOLAR_MASS_UNITS],
  ['58.44 g·mol−1', '58.44 g/mol', MOLAR_MASS_UNITS],
])('reads the unit of %j as %s', (text, expected, units) => {
  expect(describeParsedText(text, units)).toBe(expected);
});

test('a bare % keeps a selected % v/v', () => {
  expect(describeParsedText('70%', CONCENTRATION_UNITS, { unit: '% v/v' })).toBe('70 % v/v');
});

test.each([
  ['1,000', '.', ['1000', '1']],
  ['50,000', null, ['50000', '50']],
  ['1,250', null, ['1250', '1.25']],
  ['1.000', null, ['1000', '1']],
  ['1:10,000', '.', ['10000', '10']],
])('%j with known separator %j is ambiguous', (text, knownSeparator, expectedReadings) => {
  expect(describeParsedText(text, FOLD_UNITS, { knownSeparator })).toEqual(expectedReadings);
});

test.each([
  [' ', 'empty'],
  ['abc', 'notANumber'],
  ['1.2.3', 'notANumber'],
  ['.', 'notANumber'],
  ['1 2', 'notANumber'],
  ['1\t250', 'notANumber'],
  ['1,00,000', 'notANumber'],
  ['1:10', 'notANumber'],
  ['-5', 'negative'],
  ['−5', 'negative'],
  ['5 kg', 'unknownUnit'],
  ['5-10', 'notANumber'],
  ['5 ± 1', 'notANumber'],
  ['(5)', 'notANumber'],
  ['2.5 × 105', 'unmarkedExponent'],
  ['2.5 x 10-3 mL', 'unmarkedExponent'],
  ['2.5x10e5', 'unmarkedExponent'],
  ['1'.repeat(41), 'tooLong'],
  ['1e31', 'exponentOutOfRange'],
  ['1e-31', 'exponentOutOfRange'],
  ['1e', 'incompleteExponent'],
  ['2×10', 'incompleteExponent'],
  ['2×10⁻', 'incompleteExponent'],
])('rejects the volume %j as %s', (text, expectedError) => {
  expect(describeParsedText(text, VOLUME_UNITS)).toBe(expectedError);
});

test('rejects a lone "m" and a ratio that does not start with 1', () => {
  expect(describeParsedText('10 m', MOLARITY_UNITS)).toBe('unknownUnit');
  expect(describeParsedText('2:100', FOLD_UNITS)).toBe('unsupportedRatio');
});

test('any text gives a non-negative quantity or a typed error', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0011259.,eEx×^-+ :/⁻⁵µLm'), maxLength: 9 }), (text) => {
      const result = parseQuantity(text, {
        units: [...VOLUME_UNITS, ...FOLD_UNITS],
        unit: 'µL',
        knownSeparator: null,
      });
      expect(result.ok ? result.quantity.value.gte(0) : typeof result.error === 'string').toBe(true);
    }),
    { numRuns: 3000 },
  );
});
