import { endsMidSentence, endsSentence, hasHeadingForm, startsWithVerb } from './vocabulary';

export type MarkerStyle = 'number' | 'outline' | 'letter' | 'capital' | 'bullet';

export interface ListMarker {
  style: MarkerStyle;
  /** The marker without its punctuation: `3`, `2.1`, `b` or `•`. */
  label: string;
  /** The number of characters before the item's text. */
  length: number;
}

interface Candidate extends ListMarker {
  /** True for a number with no punctuation after it, which is more often a quantity. */
  isBare: boolean;
}

const MARKER_PATTERNS: { style: MarkerStyle; pattern: RegExp; isBare?: boolean }[] = [
  { style: 'outline', pattern: /^(?:\*\*)?([1-9]\d?(?:\.\d\d?)+)[.)]?(?:\*\*)?\s+(?=[*_(]*\p{Lu})/u },
  { style: 'number', pattern: /^\*\*(?:step\s*)?(\d{1,4})[.):]?\*\*[.):]?\s*/i },
  { style: 'number', pattern: /^(?:Step|STEP)\s*(\d{1,4})(?:\s*[.):–—-](?!\d)\s*|\s+(?=\p{Lu})|$)/u },
  { style: 'number', pattern: /^\(?(\d{1,4}) ?(?:\.\)|[.)])(?:\s+|$|(?=\p{L}{2}))/u },
  { style: 'number', pattern: /^(\d{1,4})(?:\s*[:|–—-])?\s+(?=\p{Lu})/u, isBare: true },
  { style: 'letter', pattern: /^\(?([a-z]|[ivx]{2,4})[.)]\s+/ },
  { style: 'capital', pattern: /^\(?([A-Z]|[IVX]{2,4})[.)]\s+/ },
  { style: 'bullet', pattern: /^([•◦▪▫■□●○‣⁃➢►✓☐])\s*/ },
  { style: 'bullet', pattern: /^([-*+–—·§])\s+(?:\[[ xX]\]\s+)?/ },
  { style: 'bullet', pattern: /^(-(?=\p{L}{2})|o(?=\t| {2}| \p{Lu}))\s*/u },
];

const FIRST_LETTER_OR_ROMAN_NUMERAL = /^(?:a|i|v|[ivx]{2,})$/i;
const LEADING_UNIT = /^(?:[MLUXVNCGK]|Kb|Hz|OD\d*|Units?|Molar|Volumes?)\b/;

function matchCandidate(line: string): Candidate | undefined {
  for (const { style, pattern, isBare = false } of MARKER_PATTERNS) {
    const [markerText, label] = pattern.exec(line) ?? [];
    if (markerText === undefined || label === undefined) continue;
    const isQuantity = (isBare || style === 'outline') && LEADING_UNIT.test(line.slice(markerText.length));
    return isQuantity ? undefined : { style, label, length: markerText.length, isBare };
  }
  return undefined;
}

function isSuccessor(label: string | undefined, previousLabel: string | undefined): boolean {
  const successor = previousLabel?.replace(/\d+$|^[a-z]$/i, (counter) =>
    /\d/.test(counter) ? String(Number(counter) + 1) : String.fromCharCode(counter.charCodeAt(0) + 1),
  );
  return label !== undefined && label.replace(/^0+/, '') === successor;
}

interface CandidateContext {
  itemText: string;
  previousLine: string;
  /** The last accepted marker of the same style. */
  previousMarker: Candidate | undefined;
  /** The label of the next candidate of the same style. */
  nextLabel: string | undefined;
}

function isListMarker(
  { style, label, isBare }: Candidate,
  { itemText, previousLine, previousMarker, nextLabel }: CandidateContext,
): boolean {
  const previousLabel = previousMarker?.label;
  const continuesSequence = isSuccessor(label, previousLabel);
  const startsSequence = isSuccessor(nextLabel, label);
  const isWrapped = endsMidSentence(previousLine);
  const startsSentence = previousLine === '' || endsSentence(previousLine);
  switch (style) {
    case 'bullet':
      // Before a number, the character may be a sign, or the middle of a range or a sum.
      if (!/^[-–+]\d/.test(label + itemText) || previousLine.startsWith(label)) return true;
      return !(isWrapped || (label === '+' ? /\w$/ : /\s(?:\d{1,4}|s|min|h)$/).test(previousLine));
    case 'letter':
      return continuesSequence || (!isWrapped && FIRST_LETTER_OR_ROMAN_NUMERAL.test(label));
    case 'capital':
      // An abbreviated genus (`E. coli`) is followed by a lower-case word.
      if (/^\p{Ll}{2}/u.test(itemText) && !startsWithVerb(itemText)) return false;
      if (continuesSequence) return true;
      return (
        FIRST_LETTER_OR_ROMAN_NUMERAL.test(label) &&
        !isWrapped &&
        (startsSentence || startsSequence || hasHeadingForm(itemText))
      );
    case 'outline':
      return (
        continuesSequence ||
        (!isWrapped && (startsSequence || /\.[01]$/.test(label) || startsWithVerb(itemText)))
      );
    case 'number':
      if (isBare) {
        if (isWrapped || nextLabel === label) return false;
        return startsWithVerb(itemText)
          ? continuesSequence || startsSequence
          : continuesSequence && previousMarker?.isBare === true;
      }
      if (continuesSequence && nextLabel !== label) return true;
      if (isWrapped) return false;
      return (
        startsSentence ||
        startsSequence ||
        label === '1' ||
        Math.abs(Number(label) - Number(previousLabel ?? 0)) <= 3
      );
  }
}

/**
 * Returns the list marker of each of the trimmed `lines`. A wrapped line can begin like a marker (`8. Then`,
 * `1.5 Eppendorf`, `E. coli`), so each candidate is checked against the previous line and the list's sequence.
 */
export function findListMarkers(lines: readonly string[]): (ListMarker | undefined)[] {
  const candidates = lines.map(matchCandidate);
  const nextLabels = new Map<Candidate, string>();
  const lastCandidates = new Map<MarkerStyle, Candidate>();
  for (const candidate of candidates) {
    if (!candidate) continue;
    const lastCandidate = lastCandidates.get(candidate.style);
    if (lastCandidate) nextLabels.set(lastCandidate, candidate.label);
    lastCandidates.set(candidate.style, candidate);
  }

  const lastMarkers = new Map<MarkerStyle, Candidate>();
  return lines.map((line, index) => {
    const candidate = candidates[index];
    if (!candidate) return undefined;
    const context = {
      itemText: line.slice(candidate.length),
      previousLine: lines[index - 1] ?? '',
      previousMarker: lastMarkers.get(candidate.style),
      nextLabel: nextLabels.get(candidate),
    };
    if (!isListMarker(candidate, context)) return undefined;
    lastMarkers.set(candidate.style, candidate);
    return candidate;
  });
}
