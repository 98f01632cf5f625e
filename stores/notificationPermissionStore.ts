import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NotificationService } from '@/services/notifications';
import type { PermissionStatus } from '@/services/permission';

import { createReconciler } from './createReconciler';

export interface NotificationPermissionStore extends StoreApi<{ status: PermissionStatus }> {
  /** Reads the status again, as it may have changed in the system settings. */
  refreshPermission(): Promise<void>;
  /** Shows the system's prompt, unless the user has already answered it. */
  requestPermission(): Promise<void>;
}

export function createNotificationPermissionStore(
  notifications: NotificationService,
): NotificationPermissionStore {
  const store = createStore<{ status: PermissionStatus }>(() => ({ status: 'undetermined' }));
  let isRequested = false;
  let hasPrompted = false;

  const refreshPermission = createReconciler('notification permission', async () => {
    let status = await notifications.getPermission();
    if (isRequested && !hasPrompted && status === 'undetermined') {
      status = await notifications.requestPermission();
      hasPrompted = true;
    }
    // Android allows a second prompt after a refusal. That one waits for the next launch.
    store.setState({ status: hasPrompted && status === 'undetermined' ? 'denied' : status });
  });

  return {
    ...store,
    refreshPermission,
    requestPermission() {
      isRequested = true;
      return refreshPermission();
    },
  };
}
