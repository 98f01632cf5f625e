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
  let isRequestPending = false;

  const refreshPermission = createReconciler('notification permission', async () => {
    const status = await notifications.getPermission();
    const shouldPrompt = isRequestPending && status === 'undetermined';
    isRequestPending = false;
    store.setState({ status: shouldPrompt ? await notifications.requestPermission() : status });
  });

  return {
    ...store,
    refreshPermission,
    requestPermission() {
      isRequestPending = true;
      return refreshPermission();
    },
  };
}
