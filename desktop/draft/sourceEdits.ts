import { shallow } from 'zustand/shallow';

import { MAX_STEP_COUNT } from '@/lib/protocol/limits';
import type { ProtocolContent } from '@/lib/protocol/protocol';
import { parseProtocolText } from '@/lib/protocol/text/parseProtocolText';

import { createRow, type Draft } from './draft';

/** The share of distinct words that two texts with different titles must have in common to be one protocol. */
const MIN_REVISION_SIMILARITY = 0.6;

/** Bounds the time that parsing takes. */
export const MAX_LINE_COUNT = 20_000;

type StepTexts = readonly { text: string }[];

function collectWords(steps: StepTexts): Set<string> {
  return new Set(steps.flatMap(({ text }) => text.toLowerCase().match(/\p{L}+/gu) ?? []));
}

function isRevision(release: ProtocolContent, title: string, steps: StepTexts): boolean {
  if (title === release.title) return true;
  const releaseWords = collectWords(release.steps);
  const words = collectWords(steps);
  const sharedWordCount = [...words].filter((word) => releaseWords.has(word)).length;
  return sharedWordCount >= MIN_REVISION_SIMILARITY * Math.max(words.size, releaseWords.size);
}

/** Pasting an unrelated protocol over a released one starts a new protocol. */
function resolveSourceId({ sourceId, lastRelease }: Draft, title: string, steps: StepTexts): string {
  if (lastRelease && isRevision(lastRelease, title, steps)) return lastRelease.sourceId;
  return sourceId === lastRelease?.sourceId ? crypto.randomUUID() : sourceId;
}

/** Replaces the title and rows, with any manual edits, by those of the source text. */
export function rebuildFromSource(draft: Draft): Draft {
  const hasTooManyLines = draft.sourceText.split('\n', MAX_LINE_COUNT + 1).length > MAX_LINE_COUNT;
  const { title, passages } = parseProtocolText(hasTooManyLines ? '' : draft.sourceText);
  const steps = passages.filter(({ isStep }) => isStep);
  const isOverLimit = hasTooManyLines || steps.length > MAX_STEP_COUNT;
  // An unchanged row keeps its identity, so that it does not render again.
  const rows = (isOverLimit ? [] : passages).map(createRow).map((row, index) => {
    const previousRow = draft.rows[index];
    return previousRow && shallow(previousRow, row) ? previousRow : row;
  });
  return {
    ...draft,
    sourceId: resolveSourceId(draft, title, steps),
    sourceIssue: isOverLimit ? 'tooLong' : null,
    title,
    rows,
    hasManualEdits: false,
  };
}

/** The rows follow `sourceText` only while they have no manual edits. */
export function setSourceText(draft: Draft, sourceText: string): Draft {
  if (!draft.hasManualEdits) return rebuildFromSource({ ...draft, sourceText });
  if (draft.rows.some(({ text }) => text.trim() !== ''))
    return { ...draft, sourceText, sourceIssue: 'conflictsWithEdits' };
  const rebuiltDraft = rebuildFromSource({ ...draft, sourceText });
  const isTitleTyped = draft.sourceText === '' && draft.title !== '';
  return isTitleTyped ? { ...rebuiltDraft, title: draft.title, hasManualEdits: true } : rebuiltDraft;
}
