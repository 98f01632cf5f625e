import type Fraction from 'fraction.js';

import { getPowerOfTen } from './getPowerOfTen';
import { toSuperscript } from './superscript';

const DISPLAY_DIGIT_COUNT = 3;

export interface FormattedNumber {
  /** For the screen, such as `96.2` or `1.00 × 10⁶`. */
  text: string;
  /** The same rounded number in a form that a spreadsheet reads, such as `1000000`. */
  clipboardText: string;
}

/** Returns floor(log₁₀ `value`). Requires `value` > 0. */
function getDecimalExponent(value: Fraction): number {
  const estimate = value.n.toString().length - value.d.toString().length;
  return value.lt(getPowerOfTen(estimate)) ? estimate - 1 : estimate;
}

/** Returns `digitCount` digits, halves rounded up, and the exponent of the first. Requires `value` > 0. */
function getSignificantDigits(value: Fraction, digitCount: number): { digits: string; exponent: number } {
  const exponent = getDecimalExponent(value);
  const step = getPowerOfTen(exponent - digitCount + 1);
  // Integer division avoids the reduction to lowest terms that each `Fraction` operation performs.
  const divisor = value.d * step.n;
  const digits = ((2n * value.n * step.d + divisor) / (2n * divisor)).toString();
  return { digits: digits.slice(0, digitCount), exponent: exponent + digits.length - digitCount };
}

/** Rounds to `digitCount` significant figures, halves up. Requires `value` ≥ 0. */
export function roundSignificant(value: Fraction, digitCount = DISPLAY_DIGIT_COUNT): Fraction {
  if (value.n === 0n) return value;
  const { digits, exponent } = getSignificantDigits(value, digitCount);
  return getPowerOfTen(exponent - digitCount + 1).mul(BigInt(digits));
}

/** Rounds up to the displayed significant figures, for a lower bound that must hold as displayed. Requires `value` > 0. */
export function ceilSignificant(value: Fraction): Fraction {
  const step = getPowerOfTen(getDecimalExponent(value) - DISPLAY_DIGIT_COUNT + 1);
  return value.div(step).ceil().mul(step);
}

/** Writes d.dd × 10^`exponent` without an exponent or trailing fractional zeros. */
function formatPositional(digits: string, exponent: number): string {
  const paddedDigits = exponent < 0 ? '0'.repeat(-exponent) + digits : digits.padEnd(exponent + 1, '0');
  const integerLength = Math.max(exponent, 0) + 1;
  const fractionDigits = paddedDigits.slice(integerLength).replace(/0+$/, '');
  return paddedDigits.slice(0, integerLength) + (fractionDigits && `.${fractionDigits}`);
}

/** Formats to `digitCount` significant figures, in scientific notation below 0.001 and from 10⁵. Requires `value` ≥ 0. */
export function formatNumber(value: Fraction, digitCount = DISPLAY_DIGIT_COUNT): FormattedNumber {
  if (value.n === 0n) return { text: '0', clipboardText: '0' };
  const { digits, exponent } = getSignificantDigits(value, digitCount);
  const mantissa = `${digits[0]}.${digits.slice(1, DISPLAY_DIGIT_COUNT)}${digits.slice(DISPLAY_DIGIT_COUNT).replace(/0+$/, '')}`;
  const positional = formatPositional(digits, exponent);
  return {
    text: exponent >= -3 && exponent < 5 ? positional : `${mantissa} × 10${toSuperscript(String(exponent))}`,
    clipboardText: Math.abs(exponent) < 15 ? positional : `${mantissa}e${exponent}`,
  };
}
