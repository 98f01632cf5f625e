import { createContext, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { FormInputs } from '@/lib/form/field';
import type { FormState, FormStore } from '@/stores/form/formStore';

import { useRequiredContext } from './useRequiredContext';

export const FormContext = createContext<FormStore | null>(null);

export function useForm(): FormStore {
  return useRequiredContext(FormContext, 'FormContext');
}

export function useFormState<Selected>(selector: (state: FormState) => Selected): Selected {
  return useStore(useForm(), selector);
}

export function useIsKeypadOpen(): boolean {
  return useFormState(({ focusedField }) => focusedField !== null);
}

/** Returns all inputs, so the caller renders on every keystroke. */
export function useFormInputs(): FormInputs {
  const { source } = useForm();
  return useSyncExternalStore(source.subscribe, source.getInputs);
}

/** Returns a value derived from the inputs. The caller renders only when it changes, by shallow comparison. */
export function useFormSelector<Selected>(selector: (inputs: FormInputs) => Selected): Selected {
  const { source } = useForm();
  const selectStableValue = useShallow(selector);
  return useSyncExternalStore(source.subscribe, () => selectStableValue(source.getInputs()));
}
