import { create } from 'zustand';

import type { RunExport } from '@/lib/run/runExport';

export type View = 'prepare' | 'run';

interface Toast {
  tone: 'success' | 'error';
  message: string;
}

interface PageState {
  view: View;
  runExport: RunExport | null;
  toast: Toast | null;
}

/** The state that a reload resets. */
export const usePageStore = create<PageState>(() => ({ view: 'prepare', runExport: null, toast: null }));

export function showView(view: View): void {
  usePageStore.setState({ view, toast: null });
}

export function showToast(tone: Toast['tone'], message: string): void {
  usePageStore.setState({ toast: { tone, message } });
}

export function dismissToast(): void {
  usePageStore.setState({ toast: null });
}
