import type { DecimalSeparator } from '@/lib/quantity/parseDecimal';
import { MAX_INPUT_LENGTH } from '@/lib/quantity/parseQuantity';
import { SUPERSCRIPT_CHARACTERS, toSuperscript } from '@/lib/quantity/superscript';

export type Digit = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';
export type EditKey = Digit | DecimalSeparator | 'exponent' | 'backspace' | 'clear';

export interface TextSelection {
  start: number;
  end: number;
}

export interface EditState {
  text: string;
  selection: TextSelection;
}

const EXPONENT_MARKER = '×10';
/** Matches everything before the digits of a superscript exponent, as the keypad writes it or as pasted. */
const SUPERSCRIPT_PREFIX_PATTERN = new RegExp(`^(?:.*× ?10(?![\\d^])|.*10(?=[${SUPERSCRIPT_CHARACTERS}]))`);

export function hasSuperscriptExponent(text: string): boolean {
  return SUPERSCRIPT_PREFIX_PATTERN.test(text);
}

function joinAtCaret(before: string, after: string): EditState {
  return { text: before + after, selection: { start: before.length, end: before.length } };
}

/** Appends an exponent, or toggles the sign of the existing one. */
function applyExponentKey(text: string): EditState {
  const prefix = SUPERSCRIPT_PREFIX_PATTERN.exec(text)?.[0];
  if (prefix === undefined)
    return joinAtCaret(/[e^]/i.test(text) ? text : (text || '1') + EXPONENT_MARKER, '');
  const exponent = text.slice(prefix.length);
  return joinAtCaret(prefix + (exponent.startsWith('⁻') ? exponent.slice(1) : `⁻${exponent}`), '');
}

/** Returns the text and selection after a keypad key, or `state` itself if the key does not apply. */
export function applyKey(state: EditState, key: EditKey): EditState {
  const { text, selection } = state;
  const before = text.slice(0, selection.start);
  const after = text.slice(selection.end);

  if (key === 'clear') return joinAtCaret('', '');
  if (key === 'backspace') {
    if (selection.start < selection.end) return joinAtCaret(before, after);
    if (!before.endsWith(EXPONENT_MARKER)) return joinAtCaret(before.slice(0, -1), after);
    return joinAtCaret(before.slice(0, -EXPONENT_MARKER.length), '');
  }
  if (before.length + after.length >= MAX_INPUT_LENGTH) return state;
  if (key === 'exponent') return applyExponentKey(before + after);
  if (key === '.' || key === ',') {
    if (/[.,]/.test(before + after) || hasSuperscriptExponent(before)) return state;
    return joinAtCaret((before || '0') + key, after);
  }
  return joinAtCaret(before + (hasSuperscriptExponent(before) ? toSuperscript(key) : key), after);
}
