import { matchQuantities, type QuantityMatch } from './matchQuantities';
import { UNIT_NAMES } from './unitNames';

/** Notation outside quantities that speech engines skip or spell out. */
const NOTATION_REPLACEMENTS: readonly [RegExp, string][] = [
  [/\bw\/v\b/gi, 'weight per volume'],
  [/\bv\/v\b/gi, 'volume per volume'],
  [/\bw\/w\b/gi, 'weight per weight'],
  [/\bo\/n\b/gi, 'overnight'],
  [/\b(at|to) RT\b(?!-| (?:mix|buffer|reaction|master))/g, '$1 room temperature'],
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

/** Rewrites `text` for a speech engine, with units as a scientist says them: `5 µL` becomes `5 microlitres`. */
export function buildSpeechText(text: string): string {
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
  return NOTATION_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    speechText.replace(/[\u00B5\u03BC][A-Za-z]+/g, (symbol) => UNIT_NAMES.get(symbol)?.plural ?? symbol),
  );
}
