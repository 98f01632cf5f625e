import type { Tool } from '@/lib/calculators/tools';
import type { FormInputs } from '@/lib/form/field';

import { useSnapshotWhileFocused } from './useSnapshotWhileFocused';
import { useStores } from './useStores';

/** Returns the last inputs of `tool`. A screen that is covered by another does not render on its keystrokes. */
export function useToolInputs(tool: Tool): FormInputs {
  const source = useStores().calculators.getInputSource(tool);
  return useSnapshotWhileFocused(source.subscribe, source.getInputs);
}
