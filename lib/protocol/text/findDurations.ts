import { AMOUNT_PATTERN, parseAmount } from './parseAmount';

export interface DurationMatch {
  /** Offsets in the text; `end` is exclusive. */
  start: number;
  end: number;
  durationSec: number;
}

/** One amount with its unit. `1 h 30 min` has two. */
interface Term extends DurationMatch {
  unitSec: number;
}

const SECONDS_BY_INITIAL: Partial<Record<string, number>> = { s: 1, m: 60, h: 3600, d: 86_400, w: 604_800 };
const CONTEXT_LENGTH = 24;

const RANGE_SEPARATOR = String.raw`\s{0,3}(?:[-‐‑‒–—−~±]{1,2}|\+/-)\s{0,3}|-?\s{1,3}(?:to|or)\s{1,3}|-to-`;
const TERM = new RegExp(
  // An amount starts a word, or follows a repeat count (`3x5 min`) or a larger unit (`1h30min`).
  String.raw`(?:(?<![\p{L}\p{N}]|\d[.,:])|(?<=[\d\s]x|\d(?:h|hr|m|min)))(?<amount>${AMOUNT_PATTERN})` +
    String.raw`(?:(?<separator>${RANGE_SEPARATOR}|(?<=between \S{1,12}) and )(?<upperAmount>${AMOUNT_PATTERN}))?` +
    String.raw`\+?(?:[^\S\n]{1,3}(?:more |further |additional )?|[-‐‑]|(?<!\p{L}))` +
    String.raw`(?<unit>sec(?:ond)?s?|min(?:ute)?s?|h(?:ou)?rs?|days?|weeks?|[smhd]|['′’]{1,2}|["″”])` +
    String.raw`(?:(?<=\dh)(?<minutes>[0-5]\d)(?!\s?m(?:in|\b)))?(?!\p{L}|\d(?!\d?\s?[ms]))(?<half> and a half)?` +
    String.raw`|\b(?<phrase>half an hour|(?:a )?half[- ]hour|a quarter of an hour|an hour(?: and a half)?|a minute(?! amount))\b`,
  'giu',
);
const RANGE_GAP = new RegExp(`^(?:${RANGE_SEPARATOR})$`);
/** Rates (`1 min/kb`, `200 min⁻¹`) and ages (`3-day-old`). */
const NON_DURATION_SUFFIX =
  /^(?:\s?(?:\/|per )\s?[\d.,]*\s?(?:kb|bp|mm|cm)|⁻¹|\^-1|[-−]1(?!\s?[\dhm])|[- ]old\b)/i;

function getPhraseSeconds(phrase: string): number {
  if (/minute/i.test(phrase)) return 60;
  if (/quarter/i.test(phrase)) return 900;
  if (/^an/i.test(phrase)) return /half/i.test(phrase) ? 5400 : 3600;
  return 1800;
}

function getUnitSeconds(unit: string): number {
  return SECONDS_BY_INITIAL[unit.charAt(0).toLowerCase()] ?? (/^['′’]$/.test(unit) ? 60 : 1);
}

/** Some units are times only in context: `for 5'` but not `5' end`, `for 2 H` but not `16S`, never `5 M`. */
function isTimeUnit(unit: string, textBefore: string, textAfter: string): boolean {
  if (/^(?:[shd]|\p{L}{2,})$/u.test(unit)) return true;
  return (
    unit !== 'M' &&
    /(?:\bfor|[°º˚] ?C,?)\s+~?$/i.test(textBefore) &&
    /^(?:\s*(?:$|[.,;)\n\d])|\s+(?:at|in|on|with|and|then)\b)/.test(textAfter)
  );
}

function readTerm(match: RegExpExecArray, text: string, previousTerm: Term | undefined): Term | undefined {
  const { amount = '', separator = '', upperAmount, unit = '', minutes, half, phrase } = match.groups ?? {};
  const start = match.index;
  const end = start + match[0].length;
  const textBefore = text.slice(Math.max(0, start - CONTEXT_LENGTH), start);
  const textAfter = text.slice(end, end + CONTEXT_LENGTH);
  if (NON_DURATION_SUFFIX.test(textAfter)) return undefined;
  if (phrase) {
    const isFrequency = /\b(?:once|twice|times) $/i.test(textBefore);
    const durationSec = getPhraseSeconds(phrase);
    return isFrequency ? undefined : { start, end, durationSec, unitSec: durationSec };
  }
  const isCompoundPart = unit === 'm' && previousTerm !== undefined && start - previousTerm.end <= 1;
  if (!isCompoundPart && !isTimeUnit(unit, textBefore, textAfter)) return undefined;

  const unitSec = getUnitSeconds(unit);
  // In `step 2 - 10 min` and `72 - 30 s`, the first number is not the start of a range.
  const isLabel = /\b(?:step|day|pH|cycle|tube) $/i.test(textBefore);
  if (
    upperAmount &&
    (isLabel || (!/[±+]/.test(separator) && parseAmount(amount) > parseAmount(upperAmount)))
  ) {
    return {
      start: start + amount.length + separator.length,
      end,
      unitSec,
      durationSec: parseAmount(upperAmount) * unitSec,
    };
  }
  const extraSec = upperAmount ? 0 : Number(minutes ?? 0) * 60 + (half ? unitSec / 2 : 0);
  return { start, end, unitSec, durationSec: parseAmount(amount) * unitSec + extraSec };
}

/** Merges each term into the one before it when `combine`, given the text between them, returns a duration. */
function mergeTerms(
  terms: readonly Term[],
  text: string,
  combine: (first: Term, second: Term, gap: string) => number | undefined,
): Term[] {
  const mergedTerms: Term[] = [];
  for (const term of terms) {
    const previousTerm = mergedTerms.at(-1);
    const durationSec = previousTerm && combine(previousTerm, term, text.slice(previousTerm.end, term.start));
    if (!previousTerm || durationSec === undefined) mergedTerms.push(term);
    else mergedTerms.splice(-1, 1, { ...term, start: previousTerm.start, durationSec });
  }
  return mergedTerms;
}

function combineCompound(first: Term, second: Term, gap: string): number | undefined {
  const isRemainder = second.unitSec < first.unitSec && second.durationSec < first.unitSec;
  return isRemainder && /^(?:[^\S\n]*| and )$/.test(gap) ? first.durationSec + second.durationSec : undefined;
}

function combineRange(first: Term, second: Term, gap: string): number | undefined {
  return RANGE_GAP.test(gap) && first.durationSec < second.durationSec ? first.durationSec : undefined;
}

/** Returns the durations written in `text`, in order and in whole seconds. A range gives its lower end. */
export function findDurations(text: string): DurationMatch[] {
  const terms: Term[] = [];
  for (const match of text.matchAll(TERM)) {
    const term = readTerm(match, text, terms.at(-1));
    if (term) terms.push(term);
  }
  return mergeTerms(mergeTerms(terms, text, combineCompound), text, combineRange).map(
    ({ start, end, durationSec }) => ({ start, end, durationSec: Math.round(durationSec) }),
  );
}
