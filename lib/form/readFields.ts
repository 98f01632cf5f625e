import type { Quantity } from '@/lib/quantity/units';

import type { FieldDefinition, FormInputs } from './field';
import { type FieldReading, readField } from './readField';

export interface FormReading {
  /** The quantity of each valid field, by field name. */
  quantities: Partial<Record<string, Quantity>>;
  /** What the first unusable field needs, or null if every field is usable. */
  prompt: string | null;
}

function getPrompt(field: FieldDefinition, reading: FieldReading): string | null {
  if (reading.status === 'ambiguous') return `Choose what ${reading.numberText} means`;
  if (reading.status === 'invalid') return field.prompt;
  return field.isOptional ? null : field.prompt;
}

export function readFields(inputs: FormInputs, fields: readonly FieldDefinition[]): FormReading {
  const formReading: FormReading = { quantities: {}, prompt: null };
  for (const field of fields) {
    const reading = readField(inputs, field);
    if (reading.status === 'valid') formReading.quantities[field.name] = reading.quantity;
    else formReading.prompt ??= getPrompt(field, reading);
  }
  return formReading;
}
