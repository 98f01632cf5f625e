import type { Services } from '@/services';

import type { NotificationPermissionStore } from './notificationPermissionStore';
import type { SettingsStore } from './settingsStore';
import type { ToastStore } from './toastStore';

/** What every store is created with. */
export interface StoreContext {
  services: Services;
  toasts: ToastStore;
}

/** Adds the stores that several features depend on. */
export interface FeatureContext extends StoreContext {
  settings: SettingsStore;
  notificationPermission: NotificationPermissionStore;
}
