import type { Services } from '@/services';

import type { ToastStore } from './toastStore';

/** What every feature store is created with. */
export interface StoreContext {
  services: Services;
  toasts: ToastStore;
}
