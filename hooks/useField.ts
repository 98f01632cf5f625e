import { type FieldDefinition, getFieldEntry, getStorageKey } from '@/lib/form/field';
import { type FieldReading, readFieldEntry } from '@/lib/form/readField';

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
    errorMessage: reading.status === 'invalid' && isBlurred !== false ? reading.message : null,
  };
}
