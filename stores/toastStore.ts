import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ClockService } from '@/services/clock';

const BRIEF_TIMEOUT_MS = 2000;
const EXTENDED_TIMEOUT_MS = 6000;
const MAX_TOAST_COUNT = 3;

export interface Toast {
  message: string;
  /** Defaults to `success`. */
  tone?: 'success' | 'info' | 'error';
  action?: { label: string; onPress(): void };
}

export interface ToastStore extends StoreApi<{ toasts: readonly Toast[] }> {
  /** Replaces a visible toast that has the same message. */
  showToast(toast: Toast): void;
  dismissToast(toast: Toast): void;
}

export function createToastStore(clock: ClockService): ToastStore {
  const store = createStore<{ toasts: readonly Toast[] }>(() => ({ toasts: [] }));

  function dismissToast(toast: Toast): void {
    store.setState(({ toasts }) => ({ toasts: toasts.filter((candidate) => candidate !== toast) }));
  }

  function showToast(toast: Toast): void {
    const otherToasts = store.getState().toasts.filter(({ message }) => message !== toast.message);
    store.setState({ toasts: [...otherToasts, toast].slice(-MAX_TOAST_COUNT) });
    clock.setTimeout(
      () => dismissToast(toast),
      toast.action || toast.tone === 'error' ? EXTENDED_TIMEOUT_MS : BRIEF_TIMEOUT_MS,
    );
  }

  return { ...store, showToast, dismissToast };
}
