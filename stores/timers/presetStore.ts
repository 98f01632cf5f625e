import { selectColorIndex } from '@/lib/timer/selectColorIndex';
import {
  DEFAULT_PRESETS,
  presetSchema,
  type PresetDraft,
  type QuickPreset,
  sortPresets,
} from '@/lib/timer/preset';

import { type Collection, persistCollection } from '../persistence/persistCollection';
import type { StoreContext } from '../storeContext';

export interface PresetStore extends Collection<QuickPreset> {
  /** Appends a preset in the least used colour. */
  addPreset(draft: PresetDraft): void;
  updatePreset(presetId: string, draft: PresetDraft): void;
  /** Moves the preset by `offset` positions, unless that is past either end. */
  movePreset(presetId: string, offset: -1 | 1): void;
  /** Deletes the preset and offers Undo in a toast. Timers that it started keep running. */
  deletePreset(presetId: string): void;
}

export function createPresetStore(context: StoreContext): PresetStore {
  const collection = persistCollection(
    {
      name: 'presets',
      label: 'quick timers',
      schema: presetSchema,
      getId: ({ id }) => id,
      defaultRecords: DEFAULT_PRESETS,
    },
    context,
  );
  const findPreset = (presetId: string) => collection.getState().records.find(({ id }) => id === presetId);

  return {
    ...collection,
    addPreset(draft) {
      const { records } = collection.getState();
      collection.saveRecord({
        id: context.services.ids.createId(),
        ...draft,
        order: Math.max(-1, ...records.map(({ order }) => order)) + 1,
        colorIndex: selectColorIndex(records),
      });
    },
    updatePreset(presetId, draft) {
      const preset = findPreset(presetId);
      if (preset) collection.saveRecord({ ...preset, ...draft });
    },
    movePreset(presetId, offset) {
      const presets = sortPresets(collection.getState().records);
      const index = presets.findIndex(({ id }) => id === presetId);
      if (index === -1 || !presets[index + offset]) return;
      presets.splice(index + offset, 0, ...presets.splice(index, 1));
      collection.setState({ records: presets.map((preset, order) => ({ ...preset, order })) });
    },
    deletePreset(presetId) {
      const preset = findPreset(presetId);
      if (!preset) return;
      collection.removeRecords((record) => record === preset);
      const action = { label: 'Undo', onPress: () => collection.saveRecord(preset) };
      context.toasts.showToast({ message: `${preset.name} deleted`, tone: 'info', action });
    },
  };
}
