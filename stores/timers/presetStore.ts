import { DEFAULT_PRESETS, presetSchema, type QuickPreset } from '@/lib/timer/preset';

import { type Collection, persistCollection } from '../persistence/persistCollection';
import type { StoreContext } from '../storeContext';

export type PresetStore = Collection<QuickPreset>;

export function createPresetStore(context: StoreContext): PresetStore {
  return persistCollection(
    {
      name: 'presets',
      label: 'quick timers',
      schema: presetSchema,
      getId: ({ id }) => id,
      defaultRecords: DEFAULT_PRESETS,
    },
    context,
  );
}
