import { fitStepText } from '@/lib/run/fitStepText';

const BOUNDS = { width: 350, height: 400, minSize: 28, maxSize: 48 };

test('a short step takes the largest size, and the longest the smallest', () => {
  expect(fitStepText('Mix well.', BOUNDS)).toBe(48);
  expect(fitStepText('Mix well. '.repeat(100), BOUNDS)).toBe(28);
});

test.each([
  ['a long word', 'Add paraformaldehyde.'],
  ['a quantity that must stay on one line', 'Seed 2.5 × 10⁵ cells/mL'],
  ['line breaks', 'a\nb\nc\nd\ne\nf\ng\nh\ni'],
])('the size shrinks for %s', (_description, text) => {
  expect(fitStepText(text, BOUNDS)).toBeLessThan(42);
  expect(fitStepText(text, BOUNDS)).toBeGreaterThan(28);
});
