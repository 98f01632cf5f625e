const SMALL_NUMBER_WORDS =
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const TENS_WORDS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const NAMED_VALUES = new Map<string, number>([
  ...SMALL_NUMBER_WORDS.map((word, index) => [word, index + 1] as const),
  ...TENS_WORDS.map((word, index) => [word, (index + 2) * 10] as const),
  ['hundred', 100],
  ['half', 0.5],
  ['¼', 0.25],
  ['½', 0.5],
  ['¾', 0.75],
]);

const FRACTION = String.raw`(?:\d{1,3}(?: and)? ?)?[¼½¾]|(?:\d{1,3}(?: and)? )?(?:1[/⁄][234]|3[/⁄]4)`;
const DECIMAL = String.raw`\d{1,7}(?:[.,]\d{1,3})?|\.\d{1,3}`;
const WORDS = `(?:${TENS_WORDS.join('|')})(?:[- ](?:${SMALL_NUMBER_WORDS.slice(0, 9).join('|')}))?|${SMALL_NUMBER_WORDS.join('|')}`;

/** Regular expression source that matches `5`, `1,5`, `1 1/2`, `2½`, `forty-five` or `one and a half`. */
export const AMOUNT_PATTERN = `(?:${FRACTION}|${DECIMAL}|(?:one|a) hundred(?:(?: and)? (?:${WORDS}))?|${WORDS})(?: and a half)?`;

function parseTerm(term: string): number {
  if (!/\d/.test(term)) return NAMED_VALUES.get(term) ?? 0;
  const decimalText = term.replace(',', /^[1-9]\d*,\d{3}$/.test(term) ? '' : '.');
  const [numerator, denominator = 1] = decimalText.split(/[/⁄]/);
  return Number(numerator) / Number(denominator);
}

/** Requires `text` that matches `AMOUNT_PATTERN`. */
export function parseAmount(text: string): number {
  return text
    .toLowerCase()
    .replace('one hundred', 'hundred')
    .split(/[- ]|(?=[¼½¾])/)
    .reduce((sum, term) => sum + parseTerm(term), 0);
}
