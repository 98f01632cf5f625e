import fc from 'fast-check';

import { findFlattenedPower } from '@/lib/protocol/text/findFlattenedPower';
import { findMiddleOffset, splitAtDurations, splitLongText } from '@/lib/protocol/text/splitStepText';

test.each([
  [['Heat for 45 s.', 'Add SOC. Shake for 1 h.']],
  [['Heat for 45 s,', 'then chill for 2 min.']],
  [['Vortex 15 s', 'and spin 1 min.']],
  [['95 °C 30 s;', '55 °C 30 s;', '72 °C 1 min']],
  [['Heat for 30-60 s (45 s is best).', 'Chill for 2 min.']],
  [['Wash 3 × 5 min.\nNote: 10 min does no harm.']],
  [['Run for 1 h 30 min.']],
])('splitAtDurations gives %j', (expectedTexts) => {
  expect(splitAtDurations(expectedTexts.join(' '))).toEqual(expectedTexts);
});

test('findMiddleOffset prefers a sentence break, and never separates a number from its unit', () => {
  expect(findMiddleOffset('Mix. Add the rest of the buffer')).toBe(4);
  expect(findMiddleOffset('Add 500 microlitres')).toBe(3);
  expect(findMiddleOffset('Mix')).toBeUndefined();
});

test('splitLongText counts code points', () => {
  expect(splitLongText('🧪'.repeat(1001))).toEqual(['🧪'.repeat(1000), '🧪']);
});

test('splitLongText keeps every character and the limit', () => {
  const fragmentArbitrary = fc.constantFrom('Mix well. ', 'word ', '\n', '5 mL ', '🧪', 'x'.repeat(400));
  fc.assert(
    fc.property(fc.array(fragmentArbitrary, { maxLength: 60, size: 'max' }), (fragments) => {
      const texts = splitLongText(fragments.join(''));
      expect(texts.join('').replace(/\s/g, '')).toBe(fragments.join('').replace(/\s/g, ''));
      expect(texts.filter((text) => [...text].length > 1000 || !text.isWellFormed())).toEqual([]);
    }),
  );
});

test.each([
  ['Seed 2 x 106 cells.', 'Seed 2 x 10⁶ cells.'],
  ['Seed 105 cells per well.', 'Seed 10⁵ cells per well.'],
  ['Wash with 2 x 100 µL.', undefined],
  ['Dry at 105 °C.', undefined],
])('findFlattenedPower corrects %j to %j', (text, expectedText) => {
  expect(findFlattenedPower(text)?.correctedText).toBe(expectedText);
});
