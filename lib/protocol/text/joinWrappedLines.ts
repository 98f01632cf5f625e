import type { Block } from './classifyLines';
import { classifySection, endsMidSentence, endsSentence, hasHeadingForm, startsWithVerb } from './vocabulary';

/** The range of line lengths at which editors and page layouts wrap. */
const MIN_WRAP_WIDTH = 30;
const MAX_WRAP_WIDTH = 170;
/** Lines in a proportional font vary in length, so one that reaches this fraction of the width counts as full. */
const FULL_LINE_RATIO = 0.88;

/** First and last parts of compounds, whose hyphen is not a line-break hyphen. */
const COMPOUND_START = /\b(?:air|anti|cross|flash|flow|heat|high|ice|low|non|post|room|snap|\p{L})-$/iu;
const COMPOUND_END =
  /^(?:free|cold|dry|well|based|treated|coated|conjugated|buffered|warmed|chilled|stranded|bottom|fold|grade)\b/;

const startsInLowerCase = (text: string) => /^\p{Ll}/u.test(text);
const measureText = (text: string) => text.replace(/\s+/g, ' ').length;

/** Returns the median length of the lines that break inside a sentence, or Infinity if none does. */
function estimateWrapWidth(lines: readonly Block[]): number {
  const lengths = lines
    .filter(({ text }, index) => {
      const nextLine = lines[index + 1];
      if (nextLine?.kind !== 'paragraph' || nextLine.followsBlankLine || endsSentence(text)) return false;
      return endsMidSentence(text) || (startsInLowerCase(nextLine.text) && !startsWithVerb(nextLine.text));
    })
    .map(({ text }) => measureText(text))
    .filter((length) => length >= MIN_WRAP_WIDTH && length <= MAX_WRAP_WIDTH)
    .sort((first, second) => first - second);
  return lengths[Math.floor(lengths.length / 2)] ?? Infinity;
}

interface LineContext {
  /** The first line of the open block. */
  firstLine: Block;
  previousText: string;
  nextLine: Block | undefined;
  wrapWidth: number;
}

function isContinuation(line: Block, { firstLine, previousText, nextLine, wrapWidth }: LineContext): boolean {
  const { text } = line;
  if (line.kind !== 'paragraph' || firstLine.kind === 'heading' || firstLine.kind === 'table') return false;
  if (previousText === '') return true;
  if (line.followsBlankLine) {
    // A page break, or a paste that has a blank line after every line.
    return endsMidSentence(previousText) && !startsWithVerb(text);
  }
  const isIndented = line.indent > firstLine.indent + 1;
  if (firstLine.kind === 'metadata') return isIndented;
  if (endsMidSentence(previousText) || /\S[-–]$/.test(previousText.slice(-2))) return true;
  if (startsInLowerCase(text)) {
    const isUnmarkedList = firstLine.kind === 'paragraph' && startsWithVerb(text);
    return !(isUnmarkedList && (startsInLowerCase(firstLine.text) || previousText.length < MIN_WRAP_WIDTH));
  }
  if (classifySection(text) || (endsSentence(previousText) && /^Page \d/.test(text))) return false;

  const isPreviousLineFull =
    measureText(`${previousText} ${text.split(' ', 1)[0]}`) >= wrapWidth * FULL_LINE_RATIO;
  const isInsideSentence = !endsSentence(previousText);
  if (isIndented && firstLine.kind !== 'paragraph') return true;
  if (firstLine.kind === 'item' && (firstLine.marker?.style !== 'bullet' || startsWithVerb(firstLine.text))) {
    const isHeading = nextLine?.kind === 'item' && hasHeadingForm(text) && !/^\d/.test(text);
    const isLong = text.split(' ').length > 4 && nextLine?.marker?.label !== '1';
    return !isHeading || (isInsideSentence && (isPreviousLineFull || isLong));
  }
  if (!isInsideSentence) return isPreviousLineFull && previousText.length <= MAX_WRAP_WIDTH;
  if (startsWithVerb(text)) return false;
  return isPreviousLineFull || (startsWithVerb(firstLine.text) && /^[\d(]/.test(text));
}

function concatenateLines(texts: readonly string[]): string {
  return texts
    .map((text, index) => {
      const nextText = texts[index + 1];
      const ending = text.slice(-12);
      if (nextText === undefined) return text;
      if (/^(?:and|or) /.test(nextText)) return `${text} `;
      const isStepName =
        index === 0 && /^[\p{L} ]{1,20}$/u.test(text) && !startsWithVerb(text) && !endsMidSentence(text);
      if (isStepName && !startsInLowerCase(nextText) && startsWithVerb(nextText)) return `${text}\n`;
      const isSplitWord = /\p{Ll}-$/u.test(ending) && startsInLowerCase(nextText);
      if (isSplitWord && !COMPOUND_START.test(ending) && !COMPOUND_END.test(nextText))
        return text.slice(0, -1);
      return /\S[-–/]$/.test(ending) ? text : `${text} `;
    })
    .join('');
}

/** Joins each of `lines` to the lines that continue it, and undoes hyphenation. */
export function joinWrappedLines(lines: readonly Block[]): Block[] {
  const wrapWidth = estimateWrapWidth(lines);
  const groups: { firstLine: Block; texts: string[] }[] = [];
  lines.forEach((line, index) => {
    const group = groups.at(-1);
    const context = { previousText: lines[index - 1]?.text ?? '', nextLine: lines[index + 1], wrapWidth };
    if (group && isContinuation(line, { ...context, firstLine: group.firstLine }))
      group.texts.push(line.text);
    else groups.push({ firstLine: line, texts: [line.text] });
  });
  return groups.map(({ firstLine, texts }) => ({ ...firstLine, text: concatenateLines(texts) }));
}
