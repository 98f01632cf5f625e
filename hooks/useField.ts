import { type FieldDefinition, getFieldEntry, getStorageKey } from '@/lib/form/field';
import { type FieldReading, readField, readFieldEntry } from '@/lib/form/readField';

import { useFormSelector, useFormState } from './useForm';

export interface FieldState {
  text: string;
  reading: FieldReading;
  isFocused: boolean;
  /** The field is required, and has lost focus while empty. */
  isMissing: boolean;
  /** The cause of invalid text. It is withheld while the field is being edited. */
  errorMessage: string | null;
}

function getErrorMessage(reading: FieldReading, isBlurred: boolean | undefined): string | null {
  return reading.status === 'invalid' && isBlurred !== false ? reading.message : null;
}

export function useField(field: FieldDefinition): FieldState {
  const key = getStorageKey(field);
  const entry = useFormSelector((inputs) => getFieldEntry(inputs, field));
  const isFocused = useFormState(
    ({ focusedField }) => focusedField !== null && getStorageKey(focusedField) === key,
  );
  const isBlurred = useFormState(({ blurredFields }) => blurredFields[key]);
  const reading = readFieldEntry(entry, field);
  return {
    text: entry.text,
    reading,
    isFocused,
    isMissing: reading.status === 'empty' && !field.isOptional && isBlurred === true,
    errorMessage: getErrorMessage(reading, isBlurred),
  };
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
