import { createStore } from 'zustand/vanilla';

import type { Services } from '@/services';

import { createCalculatorStore } from './calculatorStore';
import { createSettingsStore } from './settingsStore';
import { createToastStore } from './toastStore';

export type Stores = ReturnType<typeof createStores>;

/** Creates every store. Nothing is read or subscribed to until `startStores`. */
export function createStores(services: Services) {
  const toasts = createToastStore(services.clock);
  const context = { services, toasts };
  const settings = createSettingsStore(context);
  const calculators = createCalculatorStore(context, settings);
  /** `resetCount` rises with each Delete all data, which remounts every screen. */
  const session = createStore(() => ({ resetCount: 0 }));
  return { toasts, settings, calculators, session };
}
