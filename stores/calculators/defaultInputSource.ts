import type { CellCount } from '@/lib/calculators/cellCount/cellCount';
import { getCountInputs } from '@/lib/calculators/seeding/countPrefill';
import type { FormInputs } from '@/lib/form/field';
import { getSettingsInputs } from '@/lib/form/sharedFields';
import type { Settings } from '@/lib/settings';
import { sortNewestFirst } from '@/lib/time/sortNewestFirst';

import { combineSubscriptions } from '../feature';
import type { InputSource } from '../form/inputSource';
import type { SettingsStore } from '../settingsStore';
import type { CellCountStore } from './cellCountStore';

export type DefaultInputSource = Pick<InputSource, 'getInputs' | 'subscribe'>;

/** Provides the inputs that a tool takes from Settings and from the newest saved count until they are edited. */
export function createDefaultInputSource(
  settingsStore: SettingsStore,
  cellCounts: CellCountStore,
): DefaultInputSource {
  let cache: { settings: Settings; counts: readonly CellCount[]; inputs: FormInputs } | undefined;
  return {
    getInputs() {
      const settings = settingsStore.getSettings();
      const counts = cellCounts.getState().records;
      if (cache?.settings !== settings || cache.counts !== counts) {
        const [newestCount] = sortNewestFirst(counts, 'createdAt');
        const inputs = { ...getSettingsInputs(settings), ...(newestCount && getCountInputs(newestCount)) };
        cache = { settings, counts, inputs };
      }
      return cache.inputs;
    },
    subscribe: (listener) =>
      combineSubscriptions([settingsStore.subscribe(listener), cellCounts.subscribe(listener)]),
  };
}
