import {
  MAX_DURATION_SEC,
  MAX_NAME_LENGTH,
  MAX_PART_COUNT,
  MAX_STEP_COUNT,
  MAX_STEP_TEXT_LENGTH,
} from './limits';

const PROTOCOL_MESSAGES = {
  notProtocol: 'This is not a Meniscus protocol',
  malformedJson: 'This protocol’s JSON is incomplete or malformed',
  damagedCode: 'This code is damaged. Show it again from your desktop app.',
  newerFormat: 'Update Meniscus to read this code',
  tooLarge: 'This protocol is larger than 1 MB',
  tooManyParts: `This protocol needs more than ${MAX_PART_COUNT} parts. Split it into shorter protocols.`,
  missingTitle: 'This protocol has no title',
  titleTooLong: `The title is longer than ${MAX_NAME_LENGTH} characters`,
  invalidSourceId: `This protocol needs a sourceId of 1 to ${MAX_NAME_LENGTH} characters`,
  invalidVersion: 'This protocol needs a whole number as its version',
  missingSteps: 'This protocol has no steps',
  tooManySteps: `This protocol has more than ${MAX_STEP_COUNT} steps`,
};

const STEP_MESSAGES = {
  missingStepText: 'has no text',
  stepTextTooLong: `is longer than ${MAX_STEP_TEXT_LENGTH} characters`,
  invalidDuration: `needs a duration in whole seconds, from 1 second to ${MAX_DURATION_SEC / 86_400} days`,
  invalidTimerLabel: `needs a timer label that is text of at most ${MAX_NAME_LENGTH} characters`,
};

export type ProtocolError =
  { code: keyof typeof PROTOCOL_MESSAGES } | { code: keyof typeof STEP_MESSAGES; stepIndex: number };

export interface ProtocolFailure {
  ok: false;
  error: ProtocolError;
}

export function createFailure(code: keyof typeof PROTOCOL_MESSAGES): ProtocolFailure {
  return { ok: false, error: { code } };
}

/** Returns the message that users see for `error`. */
export function describeProtocolError(error: ProtocolError): string {
  return 'stepIndex' in error
    ? `Step ${error.stepIndex + 1} ${STEP_MESSAGES[error.code]}`
    : PROTOCOL_MESSAGES[error.code];
}
