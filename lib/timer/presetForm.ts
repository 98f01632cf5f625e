import Fraction from 'fraction.js';

import type { FieldDefinition, FormInputs } from '@/lib/form/field';
import { readField } from '@/lib/form/readField';
import { MAX_DURATION_SEC, splitDuration } from '@/lib/time/duration';

import type { PresetDraft } from './preset';

export const MAX_NAME_LENGTH = 40;
export const DEFAULT_NAME = 'Timer';

function createDurationField(name: string, label: string): FieldDefinition {
  return {
    name,
    label,
    prompt: `Enter the ${name}`,
    units: [''],
    range: { min: 0, message: 'This cannot be negative' },
  };
}

export const HOURS_FIELD = createDurationField('hours', 'Hours');
export const MINUTES_FIELD = createDurationField('minutes', 'Minutes');
export const SECONDS_FIELD = createDurationField('seconds', 'Seconds');
export const DURATION_FIELDS = [HOURS_FIELD, MINUTES_FIELD, SECONDS_FIELD];

export type PresetReading =
  { ok: true; draft: PresetDraft } | { ok: false; isEmpty: boolean; message: string };

/** Returns the inputs that `readPresetInputs` reads as `draft`. */
export function createPresetInputs({ name, durationSec }: PresetDraft): FormInputs {
  const { days, hours, minutes, seconds } = splitDuration(durationSec);
  return { name, hours: String(days * 24 + hours), minutes: String(minutes), seconds: String(seconds) };
}

/** Sums the fields to the nearest second. Each takes any amount, so 90 minutes and 1.5 hours are the same. */
export function readPresetInputs(inputs: FormInputs): PresetReading {
  const createError = (message: string, isEmpty = false): PresetReading => ({ ok: false, isEmpty, message });
  let totalSec = new Fraction(0);
  for (const field of DURATION_FIELDS) {
    const reading = readField(inputs, field);
    if (reading.status === 'invalid') return createError(`${field.label}: ${reading.message}`);
    if (reading.status === 'ambiguous')
      return createError(`${field.prompt} as ${reading.readings.join(' or ')}`);
    totalSec = totalSec.mul(60).add(reading.status === 'valid' ? reading.quantity.value : 0);
  }
  if (totalSec.equals(0)) return createError('Enter a duration', true);
  if (totalSec.lt(1) || totalSec.gt(MAX_DURATION_SEC)) return createError('Enter 1 second to 30 days');
  const name = inputs.name?.trim().replace(/\s+/g, ' ') || DEFAULT_NAME;
  return { ok: true, draft: { name, durationSec: totalSec.round().valueOf() } };
}
