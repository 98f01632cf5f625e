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
  String.raw`(?:(?<![\p{L}\p{N}]|\d[.,:])|(?<=[\d\s]x|\d(?:d|h|hr|m|min|['′’])))(?<amount>${AMOUNT_PATTERN})` +
    String.raw`(?:(?<separator>${RANGE_SEPARATOR}|(?<=between \S{1,12}) and )(?<upperAmount>${AMOUNT_PATTERN}))?` +
    String.raw`(?:\+|(?<=\(\d{1,3})\))?(?:[^\S\n]{1,3}(?:more |further |additional )?|[-‐‑]|(?<!\p{L}))` +
    String.raw`(?<unit>sec(?:ond)?s?|min(?:ute)?s?|h(?:ou)?rs?|days?|weeks?|[smhd]|['′’]{1,2}|["″”])` +
    String.raw`(?:(?<=\dh)(?<minutes>[0-5]\d)(?!\s?m(?:in|\b)))?(?!\p{L}|\d(?!\d?\s?[hms'′’"″”]))(?<half> and a half)?` +
    String.raw`|\b(?<phrase>half an hour|(?:a )?half[- ]hour|(?:a quarter|three[- ]quarters)(?: of an)? hour|(?:an|another|a further|an additional) hour(?: and a half)?|(?:a|another|a further|an additional) minute(?! amount))\b`,
  'giu',
);
/** `00:05:00`, `1:30 min` or `1:30 h`. A bare `1:30` is a ratio, and `at 12:00 h` a time of day. */
const CLOCK_TERM =
  /(?<![\w:.]|\b(?:at|by|until) )(\d{1,2}):([0-5]\d)(?::([0-5]\d)(?![\d:])| ?(min(?:ute)?s?|h(?:(?:ou)?rs?)?)\b)/g;
const RANGE_GAP = new RegExp(`^(?:${RANGE_SEPARATOR})$`);
/** Rates (`1 min/kb`, `200 min⁻¹`), ages (`3-day-old`) and sedimentation coefficients (`16s rRNA`). */
const NON_DURATION_SUFFIX =
  /^(?:\s?(?:\/|per )\s?[\d.,]*\s?(?:kb|bp|mm|cm)|⁻¹|\^-1|[-−]1(?!\s?[\dhm])|[- ]old\b| (?:r[RD]NA|ribosom|subunit|amplicon|gene\b))/i;
const TIMED_PREFIX =
  /(?:\b(?:for|incubate|spin|centrifuge|vortex|wash|rinse|boil|heat|block|shake|grow|wait|sit|stand|ice)\s+|(?:\d ?(?:[x×] ?)?g|rpm),?\s+|[°º˚] ?C,?\s+|\d ?[x×]\s*)~?$/i;
const TIMED_SUFFIX = /^(?:\s*(?:$|[.,;)@\n\d])|\s+(?:at|in|on|with|and(?! [35]['′’])|then|each|RT)\b)/;

function getPhraseSeconds(phrase: string): number {
  if (/minute/i.test(phrase)) return 60;
  if (/quarter/i.test(phrase)) return /three/i.test(phrase) ? 2700 : 900;
  if (/half$/i.test(phrase)) return 5400;
  return /half/i.test(phrase) ? 1800 : 3600;
}

function getUnitSeconds(unit: string): number {
  return SECONDS_BY_INITIAL[unit.charAt(0).toLowerCase()] ?? (/^['′’]$/.test(unit) ? 60 : 1);
}

/** Some units are times only in context: `for 5'` but not `5' end`, `for 2d` but not `2d gel`, never `5 M`. */
function isTimeUnit(termText: string, textBefore: string, textAfter: string): boolean {
  if (/(?:[sh]|\sd|\p{L}{2})\d*$/u.test(termText)) return true;
  return !termText.endsWith('M') && TIMED_PREFIX.test(textBefore) && TIMED_SUFFIX.test(textAfter);
}

/** Three numbers without a unit are a ratio, such as `50:25:25`, unless one has a leading zero or `for` precedes them. */
function readClockTerm(match: RegExpExecArray, text: string): Term[] {
  const [termText, first, second, third = 0, unit] = match;
  const start = match.index;
  if (!unit && !/\b0/.test(termText) && !text.endsWith('for ', start)) return [];
  const unitSec = unit?.startsWith('m') ? 1 : 60;
  const durationSec = (Number(first) * 60 + Number(second)) * unitSec + Number(third);
  return [{ start, end: start + termText.length, unitSec, durationSec }];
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
  const isCompoundPart =
    /^(?:m|['′’"″”]+)$/.test(unit) && previousTerm !== undefined && start - previousTerm.end <= 1;
  if (!isCompoundPart && !isTimeUnit(match[0], textBefore, textAfter)) return undefined;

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
  combine: (first: Term, second: Term, gap: string, text: string) => number | undefined,
): Term[] {
  const mergedTerms: Term[] = [];
  for (const term of terms) {
    const previousTerm = mergedTerms.at(-1);
    const durationSec =
      previousTerm && combine(previousTerm, term, text.slice(previousTerm.end, term.start), text);
    if (!previousTerm || durationSec === undefined) mergedTerms.push(term);
    else mergedTerms.splice(-1, 1, { ...term, start: previousTerm.start, durationSec });
  }
  return mergedTerms;
}

function combineCompound(first: Term, second: Term, gap: string, text: string): number | undefined {
  const isRemainder = second.unitSec < first.unitSec && second.durationSec < first.unitSec;
  // Punctuation joins `1 hr. 30 min.` and `1 hour, 30 minutes`, but not `for 1 h. 10 min before the end`.
  const isJoined =
    /^(?:[^\S\n]*| and )$/.test(gap) ||
    (/^[.,] $/.test(gap) &&
      /(?:hrs?\.|hours?,) $/i.test(text.slice(first.start, second.start)) &&
      TIMED_SUFFIX.test(text.slice(second.end, second.end + CONTEXT_LENGTH)));
  return isRemainder && isJoined ? first.durationSec + second.durationSec : undefined;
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
  for (const match of text.matchAll(CLOCK_TERM)) terms.push(...readClockTerm(match, text));
  terms.sort((first, second) => first.start - second.start);
  return mergeTerms(mergeTerms(terms, text, combineCompound), text, combineRange).map(
    ({ start, end, durationSec }) => ({ start, end, durationSec: Math.round(durationSec) }),
  );
}
