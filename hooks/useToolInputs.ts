import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import type { Tool } from '@/lib/calculators/tools';
import type { FormInputs } from '@/lib/form/field';

import { useStores } from './useStores';

const skipSubscription = () => () => undefined;

/** Returns the last inputs of `tool`. A screen that is covered by another does not render on its keystrokes. */
export function useToolInputs(tool: Tool): FormInputs {
  const source = useStores().calculators.getInputSource(tool);
  return useSyncExternalStore(useIsFocused() ? source.subscribe : skipSubscription, source.getInputs);
}
