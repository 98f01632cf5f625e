import fc from 'fast-check';

import { truncateText } from '@/lib/protocol/truncateText';

test.each([
  ['Add 5 µL of DNA.', 16, 'Add 5 µL of DNA.'],
  ['Discard the supernatant carefully', 26, 'Discard the supernatant…'],
  ['Resuspend in 250 µL of buffer', 19, 'Resuspend in…'],
  ['Resuspend in 250 µL of buffer', 20, 'Resuspend in 250 µL…'],
  ['Centrifuge at 13,000 × g for 1 min', 23, 'Centrifuge at…'],
  ['Precipitate with 2.5 volumes of ethanol', 24, 'Precipitate with…'],
  ['Dilute the antibody 1:1000 in milk', 25, 'Dilute the antibody…'],
  ['加入缓冲液然后加入1500微升乙醇', 12, '加入缓冲液然后加入…'],
  ['🧬🧬🧬🧬🧬🧬', 4, '🧬🧬🧬…'],
  [' Buffer 5\r\n10 mM  Tris ', 40, 'Buffer 5 · 10 mM Tris'],
])('truncates %j to %i code points as %j', (text, maxLength, expected) => {
  expect(truncateText(text, maxLength)).toBe(expected);
});

test('never exceeds the limit or keeps part of a quantity', () => {
  const tokens = [
    'add',
    'then',
    '10 mM',
    '0.5 µL',
    '5 mg/mL',
    '13,000 × g',
    '37 °C',
    '1:1000',
    '5–10 min',
    '2 × 10⁵ cells/mL',
  ];
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...tokens), { minLength: 1, maxLength: 40, size: 'max' }),
      fc.integer({ min: 24, max: 110 }),
      (words, maxLength) => {
        const result = truncateText(words.join(' and '), maxLength);
        const parts = words.flatMap((word) => [word, 'and']);
        const wholePrefixes = parts.map((_, count) => parts.slice(0, count).join(' '));
        expect([...result].length).toBeLessThanOrEqual(maxLength);
        expect(wholePrefixes).toContain(result.replace(/…$/, ''));
      },
    ),
  );
});
