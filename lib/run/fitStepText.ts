import { joinQuantities } from '@/lib/protocol/joinQuantities';
import { typography } from '@/lib/theme';

/** Upper estimates of advance widths in Inter SemiBold, in em. */
const CHARACTER_WIDTHS = new Map(
  Object.entries({
    " \u00A0ijlI'’": 0.28,
    '.,:;!': 0.33,
    'ftr()[]/': 0.4,
    '-°1': 0.47,
    aceksvxyzFLJ: 0.585,
    bdghnopquµμE: 0.63,
    '023456789×+~−BPRSTZ': 0.67,
    ACDGHKNOQUVXY: 0.77,
    mwM: 0.92,
  }).flatMap(([characters, width]) => Array.from(characters, (character) => [character, width] as const)),
);
/** Also covers full-width scripts. */
const DEFAULT_WIDTH_EM = 1.02;
const LINE_HEIGHT_EM = typography.display.lineHeight / typography.display.size;
const SIZE_DECREMENT = 2;

function measureWidthEm(text: string): number {
  let widthEm = 0;
  for (const character of text) widthEm += CHARACTER_WIDTHS.get(character) ?? DEFAULT_WIDTH_EM;
  return widthEm;
}

/** Returns the number of lines of one paragraph, or Infinity if a word would have to break. */
function countLines(wordWidthsEm: readonly number[], lineWidthEm: number): number {
  let lineCount = 1;
  let offsetEm = 0;
  for (const widthEm of wordWidthsEm) {
    if (widthEm > lineWidthEm) return Infinity;
    if (offsetEm + widthEm > lineWidthEm) {
      lineCount += 1;
      offsetEm = 0;
    }
    offsetEm += widthEm + measureWidthEm(' ');
  }
  return lineCount;
}

interface FitBounds {
  width: number;
  height: number;
  minSize: number;
  maxSize: number;
}

/** Returns the largest font size at which `text` wraps within the bounds, or `minSize` if it must scroll. */
export function fitStepText(text: string, { width, height, minSize, maxSize }: FitBounds): number {
  const paragraphs = joinQuantities(text)
    .split('\n')
    .map((paragraph) => paragraph.split(' ').map(measureWidthEm));
  for (let size = maxSize; size > minSize; size -= SIZE_DECREMENT) {
    const lineCount = paragraphs.reduce(
      (sum, wordWidthsEm) => sum + countLines(wordWidthsEm, width / size),
      0,
    );
    if (lineCount * Math.round(size * LINE_HEIGHT_EM) <= height) return size;
  }
  return minSize;
}
