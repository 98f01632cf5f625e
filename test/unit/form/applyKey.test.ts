import { applyKey } from '@/lib/form/applyKey';

/** In `markedText`, one "|" marks the caret and two mark a selection. */
function applyKeys(markedText, keys) {
  const start = markedText.indexOf('|');
  const selection = { start, end: Math.max(start, markedText.lastIndexOf('|') - 1) };
  const state = keys.reduce(applyKey, { text: markedText.replaceAll('|', ''), selection });
  return `${state.text.slice(0, state.selection.start)}|${state.text.slice(state.selection.end)}`;
}

test.each([
  ['|', ['1', '2', '3'], '123|'],
  ['1|5', ['2', '.'], '12.|5'],
  ['|1.5|', ['.', '2'], '0.2|'],
  ['1.5|', ['.', ','], '1.5|'],
  ['12|3', ['backspace'], '1|3'],
  ['1|23|4', ['backspace'], '1|4'],
  ['|12', ['backspace'], '|12'],
  ['1|2', ['clear'], '|'],
  ['|', ['exponent', '6'], '1×10⁶|'],
  ['2|', ['exponent', '1', '2', 'exponent', '.'], '2×10⁻¹²|'],
  ['2×10⁻³|', ['exponent'], '2×10³|'],
  ['2×10³|', ['backspace', 'backspace'], '2|'],
  ['2|×10³', ['5'], '25|×10³'],
  ['1e|', ['exponent', '5'], '1e5|'],
  [`${'1'.repeat(40)}|`, ['2'], `${'1'.repeat(40)}|`],
])('%s with keys %j becomes %s', (markedText, keys, expected) => {
  expect(applyKeys(markedText, keys)).toBe(expected);
});
