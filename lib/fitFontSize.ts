/** Approximate advance widths in Inter SemiBold, in em. Other characters count as a tabular digit. */
const CHARACTER_WIDTHS: readonly (readonly [RegExp, number])[] = [
  [/[\s.,:/il]/, 0.32],
  [/[⁰¹²³⁴⁵⁶⁷⁸⁹⁻]/, 0.48],
  [/[mM%w]/, 0.95],
];
const DIGIT_WIDTH = 0.66;

/** Returns an upper estimate of the width of a number and its unit, in em. */
export function estimateWidthEm(text: string): number {
  return [...text].reduce(
    (sum, character) =>
      sum + (CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? DIGIT_WIDTH),
    0,
  );
}

/** Returns the largest font size within the bounds at which text of `widthEm` fits `availableWidth`. */
export function fitFontSize(
  widthEm: number,
  availableWidth: number,
  minSize: number,
  maxSize: number,
): number {
  return Math.max(minSize, Math.min(maxSize, Math.floor(availableWidth / Math.max(widthEm, 1))));
}
