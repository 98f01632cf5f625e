import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '@/lib/settings';
import type { HapticEffect } from '@/services/haptics';

import { type Collection, persistCollection } from './persistence/persistCollection';
import type { StoreContext } from './storeContext';

export interface SettingsStore extends Collection<Settings> {
  getSettings(): Settings;
  updateSettings(changes: Partial<Settings>): void;
  /** Plays `effect` unless haptics are turned off. */
  playHaptic(effect: HapticEffect): void;
}

export function createSettingsStore(context: StoreContext): SettingsStore {
  const collection = persistCollection(
    { name: 'settings', label: 'settings', schema: settingsSchema, getId: () => 'settings' },
    context,
  );
  const getSettings = () => collection.getState().records[0] ?? DEFAULT_SETTINGS;
  return {
    ...collection,
    getSettings,
    updateSettings: (changes) => collection.saveRecord({ ...getSettings(), ...changes }),
    playHaptic(effect) {
      if (getSettings().haptics) context.services.haptics.playEffect(effect);
    },
  };
}
