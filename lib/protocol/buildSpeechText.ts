import { formatDuration } from '@/lib/time/duration';

import { matchQuantities, type QuantityMatch } from './matchQuantities';
import { UNIT_NAMES } from './unitNames';

/** Shorthand, with the form of it that `matchQuantities` reads. */
const SHORTHAND_REPLACEMENTS: readonly [RegExp, string][] = [
  [/[ ·]([m\u00B5\u03BCu]?[Ll]|kg)(?:⁻¹|\^?[-−]1\b(?![.,]\d| ?[m\u00B5\u03BCu]?[Ll]\b))/g, '/$1'],
  [/\b([35])['′’][- ]?(?=end|overhang|UTR|RACE|phosph|primer|cap|(?:to|and) [35]['′’])/g, '$1 prime '],
  [
    /((?:\b(?:for|incubate|spin|centrifuge|wash|boil|heat|sit|stand|ice|rpm)|\d ?[x×g]) ?\d+)['′’](?=$|[.,;)\d]| (?:\d|(?:at|in|on|with|and|then|each|RT)\b))/gim,
    '$1 min',
  ],
  [/((?:\b(?:for|incubate|spin|centrifuge|vortex|heat)|min) ?\d+)(?:["″”]|'')/gi, '$1 s'],
];

/** Notation outside quantities that speech engines skip or spell out. */
const NOTATION_REPLACEMENTS: readonly [RegExp, string][] = [
  [/\bw\/v\b/gi, 'weight per volume'],
  [/\bv\/v\b/gi, 'volume per volume'],
  [/\bw\/w\b/gi, 'weight per weight'],
  [/\bo\/n\b/gi, 'overnight'],
  [/\b(at|to) RT\b(?!-| (?:mix|buffer|reaction|master))/g, '$1 room temperature'],
  [/(seconds?|minutes?|hours?),? RT\b(?=$|[.,;)])/g, '$1 at room temperature'],
  [/\bON(?= at \d+ degrees)/g, 'overnight'],
  [/(\d) ?N(?= (?:HCl|NaOH|KOH|H[2₂]SO))/g, '$1 normal'],
  [/(litres?|grams?|molar) ?[-–] ?(?=[\d.]+ \w*(?:litre|gram|molar))/g, '$1 to '],
  [/(seconds?|minutes?) ?[-–] ?(?=[\d.]+ (?:minute|hour))/g, '$1 to '],
  [/\bddH[2₂]O\b/g, 'double-distilled water'],
  [/\bdH[2₂]O\b/g, 'distilled water'],
  [/ [x×] ?(\d)(?=$|[.,;)](?!\d)| with\b| in\b)/g, ' $1 times'],
  [/< ?(?=\d)/g, 'less than '],
  [/(?<![-=])> ?(?=\d)/g, 'more than '],
  [/\bpH\b/g, 'P H'],
  [/[~≈] ?/g, 'about '],
  [/≥ ?/g, 'at least '],
  [/≤ ?/g, 'at most '],
  [/ ?± ?/g, ' plus or minus '],
];

/** In a sentence about centrifugation, a bare `g` from this value up is a force and not a mass. */
const MIN_CENTRIFUGAL_FORCE = 100;

/** A comma that cannot be a thousands separator. */
const DECIMAL_COMMA_PATTERN = /(?<=\b0),|,(?!\d{3}\b)/g;

function spellAmount(amount: string): string {
  return amount
    .replace(DECIMAL_COMMA_PATTERN, '.')
    .replace(/\s000/g, ',000')
    .replace(/⁻?[⁰¹²³⁴-⁹]+/g, (exponent) => `^${exponent.normalize('NFKC')}`)
    .replace(/e\+?/gi, '×10^')
    .replace(/(\d)\s?[-–:]\s?/g, '$1 to ')
    .replace(/[-−–]/g, 'minus ')
    .replace(/\s?[×x]\s?/g, ' times ')
    .replace(/\^/g, ' to the power of ')
    .replace(/(?<!\d)\./g, '0.');
}

/** `precedingText` and `followingText` are the text on either side of the quantity. */
function spellUnit(
  { amount, unit, isAttributive }: QuantityMatch,
  precedingText: string,
  followingText: string,
): string {
  const sentenceStart = precedingText.slice(precedingText.lastIndexOf('. ') + 1);
  if (/^[×x]$/i.test(unit)) {
    const isRepetition =
      /wash|rinse|repeat|invert/i.test(sentenceStart) &&
      /^(?: (?:with|in|for)\b|[.,;)]|$)/.test(followingText);
    return isRepetition || /^\s?\d/.test(followingText) ? 'times' : 'X';
  }
  if (
    unit === 'g' &&
    !followingText.startsWith(' of ') &&
    /spin|spun|centrifug|pellet/i.test(sentenceStart) &&
    parseFloat(amount.replace(/[,\s](?=\d{3})/g, '')) >= MIN_CENTRIFUGAL_FORCE
  ) {
    return 'times G';
  }
  const isPlural = amount !== '1' && !isAttributive && !/\ban? $/.test(sentenceStart);
  return unit
    .split('/')
    .map(
      (symbol, index) => UNIT_NAMES.get(symbol)?.[isPlural && index === 0 ? 'plural' : 'singular'] ?? symbol,
    )
    .join(' per ');
}

function applyReplacements(text: string, replacements: readonly [RegExp, string][]): string {
  return replacements.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);
}

/** Rewrites `00:30:00` and `1:30 min` with units, which keeps them from being read as a ratio or a time of day. */
function expandClockDurations(text: string): string {
  return text
    .replace(/\b(\d\d?):([0-5]\d):([0-5]\d)\b/g, (clockText, hours, minutes, seconds) =>
      /\b0/.test(clockText)
        ? formatDuration(Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds))
        : clockText,
    )
    .replace(/(?<!\b(?:at|by|until) )\b(\d\d?):([0-5]\d) ?(min|h)\b/g, (_clockText, first, second, unit) =>
      formatDuration((Number(first) * 60 + Number(second)) * (unit === 'h' ? 60 : 1)),
    );
}

/** Rewrites `stepText` for a speech engine, with units as a scientist says them: `5 µL` becomes `5 microlitres`. */
export function buildSpeechText(stepText: string): string {
  const text = applyReplacements(expandClockDurations(stepText), SHORTHAND_REPLACEMENTS);
  let speechText = '';
  let offset = 0;
  for (const quantity of matchQuantities(text)) {
    const unitName = spellUnit(quantity, text.slice(0, quantity.start), text.slice(quantity.end));
    speechText +=
      text.slice(offset, quantity.start) + spellAmount(quantity.amount) + (unitName && ` ${unitName}`);
    if (/\d/.test(text.charAt(quantity.end))) speechText += ' ';
    offset = quantity.end;
  }
  speechText += text.slice(offset);
  return applyReplacements(
    speechText.replace(/[\u00B5\u03BC][A-Za-z]+/g, (symbol) => UNIT_NAMES.get(symbol)?.plural ?? symbol),
    NOTATION_REPLACEMENTS,
  );
}
