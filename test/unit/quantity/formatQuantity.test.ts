import { formatQuantity } from '@/lib/quantity/formatQuantity';
import { createQuantity } from '@/lib/quantity/units';

test.each([
  ['22.0', 'µL', '22 µL', '22'],
  ['1.005', 'mL', '1.01 mL', '1.01'],
  ['10.75', 'g', '10.8 g', '10.8'],
  ['0.9999', 'nM', '1 nM', '1'],
  ['999.5', 'µL', '1 mL', '1'],
  ['999.4', 'µL', '999 µL', '999'],
  ['10', 'nL', '0.01 µL', '0.01'],
  ['0.00999', 'µL', '9.99 nL', '9.99'],
  ['1000', 'mL', '1 L', '1'],
  ['0', 'µL', '0 µL', '0'],
  ['0.5', 'g', '500 mg', '500'],
  ['0.00005844', 'g', '0.0584 mg', '0.0584'],
  ['1000000', 'cells/mL', '1.00 × 10⁶ cells/mL', '1000000'],
  ['0.00001234', 'pM', '1.23 × 10⁻⁵ pM', '0.0000123'],
  ['0.00000000000000000002', 'pM', '2.00 × 10⁻²⁰ pM', '2.00e-20'],
  ['2500', 'ng/µL', '2.5 µg/µL', '2.5'],
  ['0.05', '% w/v', '0.05% w/v', '0.05'],
  ['2', '×', '2×', '2'],
  ['100000', '1:n', '1:100000', '100000'],
])('formats %s %s as %s and copies %s', (amount, unit, expectedText, expectedClipboardText) => {
  const { number, suffix, clipboardText } = formatQuantity(createQuantity(amount, unit));
  expect([number + suffix, clipboardText]).toEqual([expectedText, expectedClipboardText]);
});
