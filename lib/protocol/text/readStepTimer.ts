import { MAX_DURATION_SEC } from '@/lib/time/duration';

import type { Step } from '../protocol';
import { type DurationMatch, findDurations } from './findDurations';
import { NOTE_PREFIX, WARNING_PREFIX } from './vocabulary';

export type StepTimer = Pick<Step, 'durationSec' | 'timerLabel'>;

export const NO_TIMER: StepTimer = { durationSec: null, timerLabel: null };

const CONTEXT_LENGTH = 1000;
const DAY_SEC = 86_400;

/** Each label, with the words that suggest it. Forms that usually name a reagent ("blocking") are left out. */
const LABEL_PATTERNS = Object.entries({
  'Heat shock': 'heat[- ]?shock(?:ed)?',
  Incubate: 'incubat(?:e|ed|ing|ion)',
  Spin: 'spin|spun|centrifug(?:e|ed|ing|ation)|^pellet',
  Wash: 'wash(?:es|ed)?',
  Rinse: 'rinse[sd]?',
  Block: '(?<!heat |heating )block(?:ed)?',
  Fix: 'fix|(?<=were |and |then )fixed',
  Permeabilize: 'permeabili[sz]e',
  Stain: 'stain',
  Destain: 'destain',
  Thaw: 'thaw',
  Heat: 'heat(?:ed)?',
  Warm: 'warm',
  Boil: 'boil(?:ed)?',
  Microwave: 'microwav(?:e|ing)',
  Cool: 'cool|chill',
  Dry: 'dry|dried',
  Vortex: 'vortex(?:ed|ing)?',
  Mix: '(?<!the |master |reaction )mix|stir',
  Shake: 'shake|rock|rotate',
  Soak: 'soak(?:ed)?',
  Sonicate: 'sonicated?',
  Lyse: 'lyse',
  Digest: 'digest',
  Ligate: 'ligate',
  Denature: 'denature',
  Anneal: 'anneal',
  Extend: 'extend',
  Elute: 'elute',
  Equilibrate: 'equilibrate',
  Grow: 'grown?',
  Recover: 'recover',
  Run: 'run',
  Expose: 'expose',
});
const EQUIPMENT_NOUN = '(?:buffer|solution|columns?|tubes?|block|ice)';
const LABEL_WORD = new RegExp(
  String.raw`\b(?:${LABEL_PATTERNS.map(([, pattern]) => `(${pattern})`).join('|')})\b(?! ${EQUIPMENT_NOUN}\b(?<!^\W*\w+ \w+))`,
  'gi',
);

function getLinePrefix(text: string, { start }: DurationMatch): string {
  const prefix = text.slice(Math.max(0, start - CONTEXT_LENGTH), start);
  return prefix.slice(prefix.lastIndexOf('\n') + 1);
}

function getSentencePrefix(text: string, duration: DurationMatch): string {
  return (
    getLinePrefix(text, duration)
      .split(/[.!?] (?=\p{Lu})/u)
      .at(-1) ?? ''
  );
}

function suggestTimerLabel(text: string, duration: DurationMatch): string | null {
  const sentencePrefix = getSentencePrefix(text, duration).replace(/\([^()]*\)/g, '');
  const textAfter = text.slice(duration.end, duration.end + 30);
  const [wordAfter] = textAfter.matchAll(LABEL_WORD);
  const match = wordAfter?.index === 1 ? wordAfter : [...sentencePrefix.matchAll(LABEL_WORD)].at(-1);
  const label = LABEL_PATTERNS.find((_, index) => match?.[index + 1])?.[0];
  return label ?? (/\bon ice\b/i.test(sentencePrefix + textAfter.slice(0, 8)) ? 'On ice' : null);
}

function isWaitingTime(text: string, duration: DurationMatch): boolean {
  const { durationSec } = duration;
  if (durationSec < 1 || durationSec > MAX_DURATION_SEC) return false;
  const linePrefix = getLinePrefix(text, duration).replace(/^• /, '');
  const isInNote = NOTE_PREFIX.test(linePrefix) && !WARNING_PREFIX.test(linePrefix);
  const isShelfLife =
    durationSec >= DAY_SEC &&
    /\b(?:stored?|stable|keeps?|kept|good|within)\b/i.test(getSentencePrefix(text, duration));
  return !isInNote && !isShelfLife;
}

/** An interval (`every 10 min`), a limit (`within 30 min`) or an offset that opens a clause (`24 h after seeding`). */
function isSecondaryDuration(text: string, duration: DurationMatch): boolean {
  const prefix = getLinePrefix(text, duration).slice(-30);
  return (
    /\b(?:every|within|exceed) ~?$/i.test(prefix) ||
    (/(?:^|[.;•] )(?:(?:at|about|around) )?~?$/i.test(prefix) &&
      /^ (?:after|before|post|prior|later)/i.test(text.slice(duration.end, duration.end + 8)))
  );
}

/**
 * Returns the durations in a step's `text` that could be its timer. Those in the step's notes and shelf lives are
 * left out, and so is a secondary duration unless there is nothing else.
 */
export function findStepDurations(text: string): DurationMatch[] {
  const durations = findDurations(text).filter((duration) => isWaitingTime(text, duration));
  const totals = durations.filter((duration) => !isSecondaryDuration(text, duration));
  return totals.length > 0 ? totals : durations;
}

/** Returns the first duration in a step's `text`, labelled with the action that it times. */
export function readStepTimer(text: string): StepTimer {
  const [duration] = findStepDurations(text);
  return duration
    ? { durationSec: duration.durationSec, timerLabel: suggestTimerLabel(text, duration) }
    : NO_TIMER;
}
