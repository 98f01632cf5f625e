import { createStore } from 'zustand/vanilla';

import type { Services } from '@/services';

import { createCalculatorFeature } from './calculators/createCalculatorFeature';
import type { Feature } from './feature';
import { createLockScreenFeature } from './lockScreen/createLockScreenFeature';
import { createNotificationPermissionStore } from './notificationPermissionStore';
import { createRunFeature } from './runs/createRunFeature';
import { createSettingsStore } from './settingsStore';
import { createTimerFeature } from './timers/createTimerFeature';
import { createToastStore } from './toastStore';

export type Stores = ReturnType<typeof createStores>;

/** Creates every store. Nothing is read or subscribed to until the functions in `lifecycle.ts` are called. */
export function createStores(services: Services) {
  const toasts = createToastStore(services.clock);
  const settings = createSettingsStore({ services, toasts });
  const notificationPermission = createNotificationPermissionStore(services.notifications);
  const context = { services, toasts, settings, notificationPermission };

  const calculator = createCalculatorFeature(context);
  const timer = createTimerFeature(context);
  const run = createRunFeature(context);
  const features: Feature[] = [
    { collections: [settings] },
    calculator.feature,
    timer.feature,
    run.feature,
    createLockScreenFeature(services, run.stores.runs, timer.stores.timers),
  ];

  /** `resetCount` rises with each Delete all data, which remounts every screen. */
  const session = createStore(() => ({ resetCount: 0 }));
  return {
    toasts,
    settings,
    notificationPermission,
    ...calculator.stores,
    ...timer.stores,
    ...run.stores,
    session,
    features,
  };
}
