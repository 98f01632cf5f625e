import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { Tool } from '@/lib/calculators/tools';
import type { FieldSelector } from '@/lib/form/field';
import { createFormStore, type FormStore } from '@/stores/form/formStore';

import { useServices } from './useServices';
import { useStores } from './useStores';

/** Creates the form of a tool's screen over its last inputs. By default it opens on its first empty required field. */
export function useCalculatorForm(
  tool: Tool,
  getFields: FieldSelector,
  { autoFocus = true } = {},
): FormStore {
  const services = useServices();
  const { calculators } = useStores();
  const navigation = useNavigation();
  const [form] = useState(() => {
    const store = createFormStore(calculators.getInputSource(tool), getFields, services);
    if (autoFocus) store.focusEmptyField();
    return store;
  });
  useEffect(() => navigation.addListener('blur', form.closeKeypad), [navigation, form]);
  return form;
}
