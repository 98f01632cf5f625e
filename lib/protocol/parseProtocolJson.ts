import { strToU8 } from 'fflate';
import { array, type InferType, number, object, string, ValidationError } from 'yup';

import { parseJson } from '@/lib/parseJson';

import {
  isWithinLength,
  MAX_DURATION_SEC,
  MAX_JSON_BYTES,
  MAX_NAME_LENGTH,
  MAX_STEP_COUNT,
  MAX_STEP_TEXT_LENGTH,
} from './limits';
import type { ProtocolContent, Step } from './protocol';
import { createFailure, type ProtocolError, type ProtocolFailure } from './protocolError';

export type ProtocolResult = { ok: true; protocol: ProtocolContent } | ProtocolFailure;

// Each yup message in this file is an error code.
type ErrorCode = ProtocolError['code'];

function createTextSchema(maxLength: number, typeCode: ErrorCode, lengthCode = typeCode) {
  return string()
    .typeError(typeCode)
    .test('maxCodePoints', lengthCode, (text) => isWithinLength(text ?? '', maxLength));
}

function createRequiredTextSchema(maxLength: number, missingCode: ErrorCode, lengthCode = missingCode) {
  return createTextSchema(maxLength, missingCode, lengthCode)
    .required(missingCode)
    .matches(/\S/, missingCode);
}

function createIntegerSchema(minimum: number, maximum: number, code: ErrorCode) {
  return number().typeError(code).integer(code).min(minimum, code).max(maximum, code);
}

// The items of `steps` are validated separately, so that an oversized array is refused before they are read.
const payloadSchema = object({
  title: createRequiredTextSchema(MAX_NAME_LENGTH, 'missingTitle', 'titleTooLong'),
  sourceId: createRequiredTextSchema(MAX_NAME_LENGTH, 'invalidSourceId'),
  version: createIntegerSchema(0, Number.MAX_SAFE_INTEGER, 'invalidVersion').required('invalidVersion'),
  steps: array()
    .typeError('missingSteps')
    .required('missingSteps')
    .min(1, 'missingSteps')
    .max(MAX_STEP_COUNT, 'tooManySteps'),
})
  .typeError('notProtocol')
  .required('notProtocol')
  .test('hasProtocolKeys', 'notProtocol', (payload) => 'steps' in payload || 'sourceId' in payload);

const stepSchema = object({
  text: createRequiredTextSchema(MAX_STEP_TEXT_LENGTH, 'missingStepText', 'stepTextTooLong'),
  durationSec: createIntegerSchema(1, MAX_DURATION_SEC, 'invalidDuration').nullable(),
  timerLabel: createTextSchema(MAX_NAME_LENGTH, 'invalidTimerLabel').nullable(),
})
  .typeError('missingStepText')
  .required('missingStepText');

function createStep({ text, durationSec, timerLabel }: InferType<typeof stepSchema>, index: number): Step {
  return {
    index,
    text,
    durationSec: durationSec ?? null,
    timerLabel: timerLabel?.trim() ? timerLabel : null,
  };
}

/** Validates payload JSON. Text is kept verbatim, unknown keys are dropped, and a blank `timerLabel` becomes null. */
export function parseProtocolJson(json: string): ProtocolResult {
  if (json.length > MAX_JSON_BYTES || strToU8(json).length > MAX_JSON_BYTES) return createFailure('tooLarge');
  // `trim` also removes a byte order mark, which JSON.parse rejects.
  const trimmedJson = json.trim();
  const payload = parseJson(trimmedJson);
  if (payload === undefined && trimmedJson.startsWith('{')) return createFailure('malformedJson');

  let stepIndex: number | undefined;
  try {
    const { sourceId, version, title, steps: items } = payloadSchema.validateSync(payload, { strict: true });
    const steps = items.map((item, index) => {
      stepIndex = index;
      return createStep(stepSchema.validateSync(item, { strict: true }), index);
    });
    return { ok: true, protocol: { sourceId, version, title, steps } };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const location = stepIndex === undefined ? {} : { stepIndex };
    return { ok: false, error: { code: error.message, ...location } as ProtocolError };
  }
}
