import type { BackButtonService } from '@/services/backButton';

const listeners = new Set<() => void>();

window.addEventListener('keydown', ({ key }) => key === 'Escape' && [...listeners].at(-1)?.(), {
  capture: true,
});

/** The Escape key stands in for Android's Back. */
export const browserBackButton: BackButtonService = {
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
