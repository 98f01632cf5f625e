import { parseProtocolJson } from '@/lib/protocol/parseProtocolJson';
import type { ProtocolContent, Step } from '@/lib/protocol/protocol';
import { describeProtocolError } from '@/lib/protocol/protocolError';
import { serializeProtocol } from '@/lib/protocol/serializeProtocol';
import { type DurationInputError, parseDurationInput } from '@/lib/protocol/text/parseDurationInput';

import { type Draft, getDisplayTitle, getStepRows } from './draft';

export const DURATION_MESSAGES: Record<DurationInputError, string> = {
  missingUnit: 'Add a unit, as in 30 s, 5 min or 1 h 30 min.',
  invalid: 'Enter one time, such as 30 s, 5 min or 1 h 30 min.',
  outOfRange: 'A timer runs from 1 second to 30 days.',
};

export interface BuildFailure {
  ok: false;
  message: string;
  stepIndex?: number;
}

export type BuildResult = { ok: true; protocol: ProtocolContent } | BuildFailure;

/** Returns a string that differs between two protocols only if they would run differently. */
function serializeContent({ title, steps }: Pick<ProtocolContent, 'title' | 'steps'>): string {
  return JSON.stringify([
    title.trim(),
    steps.map(({ text, durationSec, timerLabel }) => [
      text.trim(),
      durationSec,
      durationSec && timerLabel?.trim(),
    ]),
  ]);
}

function deriveVersion(
  { sourceId, lastRelease }: Draft,
  content: Pick<ProtocolContent, 'title' | 'steps'>,
): number {
  if (lastRelease?.sourceId !== sourceId) return 1;
  return lastRelease.version + (serializeContent(content) === serializeContent(lastRelease) ? 0 : 1);
}

/** Returns the protocol that `draft` describes, or the first reason that the phone would refuse it. */
export function buildProtocol(draft: Draft): BuildResult {
  const steps: Step[] = [];
  for (const [index, row] of getStepRows(draft).entries()) {
    const duration = parseDurationInput(row.durationText);
    if (!duration.ok) {
      return {
        ok: false,
        stepIndex: index,
        message: `Check the timer of step ${index + 1}. ${DURATION_MESSAGES[duration.error]}`,
      };
    }
    const { durationSec } = duration;
    const timerLabel = durationSec === null ? null : row.timerLabel.trim() || null;
    steps.push({ index, text: row.text.trim(), durationSec, timerLabel });
  }

  const content = { title: getDisplayTitle(draft), steps };
  const result = parseProtocolJson(
    serializeProtocol({ ...content, sourceId: draft.sourceId, version: deriveVersion(draft, content) }),
  );
  if (result.ok) return result;
  const { error } = result;
  return {
    ok: false,
    message: describeProtocolError(error),
    stepIndex: 'stepIndex' in error ? error.stepIndex : undefined,
  };
}
