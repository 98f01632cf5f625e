import { useStore } from 'zustand';

import { useFormSelector } from '@/hooks/useForm';
import { useStores } from '@/hooks/useStores';
import { isCountSaved } from '@/lib/calculators/cellCount/countRecord';

export function useIsCountSaved(): boolean {
  const counts = useStore(useStores().cellCounts, (state) => state.records);
  return useFormSelector((inputs) => isCountSaved(inputs, counts));
}
