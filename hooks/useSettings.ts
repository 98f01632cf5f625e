import { useSyncExternalStore } from 'react';

import type { Settings } from '@/lib/settings';

import { useStores } from './useStores';

export function useSettings(): Settings {
  const { settings } = useStores();
  return useSyncExternalStore(settings.subscribe, settings.getSettings);
}
