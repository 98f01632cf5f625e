import { useState } from 'react';

import type { FieldDefinition, FormInputs } from '@/lib/form/field';
import { createFormStore, type FormStore } from '@/stores/form/formStore';
import { createDraftInputSource } from '@/stores/form/inputSource';

import { useServices } from './useServices';

/** Creates a form whose inputs last only while the caller is mounted. It opens on `initialField`, if given. */
export function useDraftForm(
  fields: readonly FieldDefinition[],
  initialInputs: FormInputs,
  initialField?: FieldDefinition,
): FormStore {
  const services = useServices();
  const [form] = useState(() => {
    const store = createFormStore(createDraftInputSource(initialInputs), () => fields, services);
    store.focusField(initialField);
    return store;
  });
  return form;
}
