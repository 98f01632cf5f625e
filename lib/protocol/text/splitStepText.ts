import { MAX_STEP_TEXT_LENGTH } from '../limits';
import { findStepDurations } from './readStepTimer';

// Each pattern matches the white space at which a text may be cut.
const LINE_BREAK = /\n/g;
const SENTENCE_BREAK =
  /\n|(?<=[.!?][)"”]?)(?<!\b(?:e\.g|i\.e|approx|ca|vs|Fig|No|Cat)\.|(?:^|\n)\w{1,3}\.) (?=[^\p{Ll}])|(?<=。)/gu;
const CLAUSE_BREAK = /(?<=;) |(?<!\band) (?=(?:and )?then\b|followed by\b)/g;
const PHRASE_BREAK = /(?<=[,.]) | (?=(?:and|or|before)\b)/g;
const WORD_BREAK = /(?<!\d) /g;

function findOffsets(text: string, pattern: RegExp): number[] {
  return Array.from(text.matchAll(pattern), ({ index }) => index);
}

/** Cuts `text` at ascending `offsets`, and drops pieces that are only white space. */
export function splitAtOffsets(text: string, offsets: readonly number[]): string[] {
  return [0, ...offsets].map((start, index) => text.slice(start, offsets[index]).trim()).filter(Boolean);
}

/** Cuts `text` into pieces within the step limit: at a line or sentence if possible, else between words. */
export function splitLongText(text: string): string[] {
  const offsets: number[] = [];
  for (let start = 0; ;) {
    const codePoints = [...text.slice(start, start + 2 * MAX_STEP_TEXT_LENGTH)];
    const maxLength = codePoints.slice(0, MAX_STEP_TEXT_LENGTH).join('').length;
    if (start + maxLength >= text.length) return splitAtOffsets(text, offsets);
    // The two extra characters let a pattern match a break that lies exactly at the limit.
    const excerpt = text.slice(start, start + maxLength + 2);
    const findLastOffset = (pattern: RegExp, minOffset = 1) =>
      findOffsets(excerpt, pattern).findLast((offset) => offset >= minOffset && offset <= maxLength);
    start +=
      findLastOffset(LINE_BREAK, maxLength / 2) ??
      findLastOffset(SENTENCE_BREAK) ??
      findLastOffset(WORD_BREAK) ??
      maxLength;
    offsets.push(start);
  }
}

/** Returns the offset of the sentence break, or else the word break, that is nearest to the middle of `text`. */
export function findMiddleOffset(text: string): number | undefined {
  const getDistance = (offset: number) => Math.abs(offset - text.length / 2);
  return [SENTENCE_BREAK, CLAUSE_BREAK, PHRASE_BREAK, WORD_BREAK].flatMap((pattern) =>
    findOffsets(text, pattern).sort((first, second) => getDistance(first) - getDistance(second)),
  )[0];
}

/** Cuts `text` into one piece per duration. A duration in parentheses stays with the one before it. */
export function splitAtDurations(text: string): string[] {
  const isOutsideParentheses = (offset: number) =>
    text.lastIndexOf('(', offset) <= text.lastIndexOf(')', offset);
  const durations = findStepDurations(text).filter(
    ({ start }, index) => index === 0 || isOutsideParentheses(start),
  );
  const offsets = durations.flatMap(({ end }, index) => {
    const nextStart = durations[index + 1]?.start;
    if (nextStart === undefined) return [];
    const breakOffset = [SENTENCE_BREAK, CLAUSE_BREAK, PHRASE_BREAK]
      .flatMap((pattern) => findOffsets(text, pattern))
      .find((offset) => offset >= end && offset < nextStart && isOutsideParentheses(offset));
    return breakOffset ?? nextStart;
  });
  return splitAtOffsets(text, offsets);
}
