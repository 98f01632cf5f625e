import { type FieldDefinition, getStorageKey } from '@/lib/form/field';
import { type FieldReading, readField } from '@/lib/form/readField';
import type { Unit } from '@/lib/quantity/units';

import { useFormSelector, useFormState } from './useForm';

export interface FieldState {
  unit: Unit;
  /** The two readings of the text, if it is ambiguous. */
  ambiguity: Extract<FieldReading, { status: 'ambiguous' }> | null;
  isFocused: boolean;
  /** The field is required, and has lost focus while empty. */
  isMissing: boolean;
  /** The cause of invalid text. It is withheld while the field is being edited. */
  errorMessage: string | null;
}

function getErrorMessage(reading: FieldReading, isBlurred: boolean | undefined): string | null {
  return reading.status === 'invalid' && isBlurred !== false ? reading.message : null;
}

/** Returns the state around a field's text, which most keystrokes leave unchanged. */
export function useField(field: FieldDefinition): FieldState {
  const key = getStorageKey(field);
  const isFocused = useFormState(
    ({ focusedField }) => focusedField !== null && getStorageKey(focusedField) === key,
  );
  const isBlurred = useFormState(({ blurredFields }) => blurredFields[key]);
  return useFormSelector((inputs) => {
    const reading = readField(inputs, field);
    return {
      unit: reading.unit,
      ambiguity: reading.status === 'ambiguous' ? reading : null,
      isFocused,
      isMissing: reading.status === 'empty' && !field.isOptional && isBlurred === true,
      errorMessage: getErrorMessage(reading, isBlurred),
    };
  });
}

/** Returns the first error of `fields` with its field's label, or null. */
export function useFirstFieldError(
  fields: readonly FieldDefinition[],
): { label: string; message: string } | null {
  const blurredFields = useFormState((state) => state.blurredFields);
  return useFormSelector((inputs) => {
    for (const field of fields) {
      const message = getErrorMessage(readField(inputs, field), blurredFields[getStorageKey(field)]);
      if (message) return { label: field.label, message };
    }
    return null;
  });
}
