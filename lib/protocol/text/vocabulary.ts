const INSTRUCTION_VERBS = new Set(
  `acquire add adjust agitate air-dry aliquot allow amplify analyse analyze anneal apply aspirate assemble attach
  autoclave bake block blot boil bring calculate cap centrifuge change check chill clean close coat collect combine
  connect continue cool count cover cut decant dehydrate denature destain detach determine develop digest dilute dip
  discard dispense dispose dissociate dissolve divide drain dry elute embed ensure equilibrate examine expose extend
  extract fill filter fix flick freeze get grind grow harvest heat hold homogenise homogenize image immerse incubate
  induce inject inoculate insert invert keep label leave let ligate load lyse make measure melt microwave mix mount move
  neutralise neutralize open pass pellet perform permeabilise permeabilize pick pipet pipette place plate pool pour
  pre-chill pre-warm precipitate preheat prepare press prewarm proceed purify put quantify quench read record recover
  rehydrate remove repeat replace rest resuspend return rinse rock rotate run save scrape seal seed select set shake soak
  sonicate spin split spread stain start sterilise sterilize stir stop store streak suspend swirl take tap thaw
  transfect transfer transform treat triturate trypsinise trypsinize turn use visualise visualize vortex wait warm wash
  weigh wipe wrap`.split(/\s+/),
);

const LEADING_WORD = /^[^\p{L}\p{N}]*(?:(?:then|next|now|first|optional|\p{L}+ly)\W+){0,2}([\p{L}-]+)/iu;

export function startsWithVerb(text: string): boolean {
  return INSTRUCTION_VERBS.has(LEADING_WORD.exec(text.slice(0, 80))?.[1]?.toLowerCase() ?? '');
}

/** True if a clause of `text` is an imperative, or in the past passive of a methods section. */
export function isInstruction(text: string): boolean {
  return (
    /\b(?:was|were) (?:\w+ly |then )?(?:\w+ed|spun|grown|kept)\b/.test(text) ||
    text.split(/[.,:;!]\s/).some(startsWithVerb)
  );
}

/** True if `text` ends where a sentence cannot. */
export function endsMidSentence(text: string): boolean {
  return /(?:[,(×/=~]| \+|\b(?:a|an|and|at|by|for|from|in|into|of|or|per|than|the|to|with|x|pH|[Ss]teps?|Table|Figure|Fig\.|approx\.|e\.g\.|i\.e\.))$/.test(
    text.slice(-12),
  );
}

export function endsSentence(text: string): boolean {
  return /[.!?:。][)"'”’*_]*$/.test(text.slice(-6)) && !endsMidSentence(text);
}

/** True if `text` is short and has no sentence punctuation. */
export function hasHeadingForm(text: string): boolean {
  return (
    text.length <= 90 &&
    /^[\p{Lu}\p{Lo}]|^[a-z\d]\S*\p{Lu}/u.test(text) &&
    !/[.!;,]$|\p{Ll}{2}\. |\n/u.test(text)
  );
}

export const NOTE_PREFIX =
  /^[*_(▲⚠!\s]{0,6}(?:(?:notes?|tips?|hint|caution|warning|danger|attention|important|critical(?: step)?|pause point|n\.?b\.?)(?: \d)?[*_]{0,3}(?::|!| [-–—] |$))/i;

export const WARNING_PREFIX = /^\W{0,6}(?:caution|warning|danger|attention|important|critical)/i;

/** `background` sections may still hold instructions; `appendix` sections never do. */
export type SectionKind = 'procedure' | 'background' | 'appendix';

const SECTION_PATTERNS: [SectionKind, RegExp][] = [
  [
    'procedure',
    /^(?:(?:the|experimental|detailed|materials and) )?(?:protocols?|procedures?|methods?|steps|instructions|directions)$/,
  ],
  [
    'background',
    /^(?:\S+ ){0,2}(?:materials?|reagents|equipment|supplies|consumables|solutions|buffers|overview|introduction|summary|background|abstract|purpose|principle|description)(?: (?:and|&|required|needed|used|list)\b.*| \(.*)?$/,
  ],
  [
    'appendix',
    /^(?:(?:general|additional|important) )?(?:notes|tips|troubleshooting|references?|bibliography|contacts?|acknowledge?ments|authors?|see also|(?:table of )?contents)$/,
  ],
];

/** Returns the kind of a conventional section, or undefined if `heading` is particular to its protocol. */
export function classifySection(heading: string): SectionKind | undefined {
  if (heading.length > 90 || startsWithVerb(heading)) return undefined;
  const name = heading.replace(/^(?:[\d.]+|[A-Z]{1,3}\.) |:$/g, '').toLowerCase();
  return SECTION_PATTERNS.find(([, pattern]) => pattern.test(name))?.[0];
}
