import { createStore } from 'zustand/vanilla';

import type { FormInputs, InputPatch } from '@/lib/form/field';

/** Holds the inputs of one form. */
export interface InputSource {
  /** Returns the same object until the inputs change. */
  getInputs(): FormInputs;
  updateInputs(patch: InputPatch): void;
  /** Returns every input to its default. Returns a function that undoes the reset. */
  resetInputs(): () => void;
  subscribe(listener: () => void): () => void;
}

export function applyInputPatch(inputs: FormInputs, patch: InputPatch): FormInputs {
  const patchedInputs = { ...inputs };
  for (const [key, value] of Object.entries(patch)) {
    if (value === undefined) delete patchedInputs[key];
    else patchedInputs[key] = value;
  }
  return patchedInputs;
}

/** Creates a source that is held in memory only. */
export function createDraftInputSource(initialInputs: FormInputs): InputSource {
  const store = createStore(() => initialInputs);
  return {
    getInputs: store.getState,
    subscribe: store.subscribe,
    updateInputs: (patch) => store.setState((inputs) => applyInputPatch(inputs, patch), true),
    resetInputs() {
      const previousInputs = store.getState();
      store.setState(initialInputs, true);
      return () => store.setState(previousInputs, true);
    },
  };
}
