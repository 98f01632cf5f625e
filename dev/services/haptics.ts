import type { HapticsService } from '@/services/haptics';

/** Dispatches each effect as a `meniscus:haptic` event on `window`, where a test can observe it. */
export const browserHaptics: HapticsService = {
  playEffect: (effect) => window.dispatchEvent(new CustomEvent('meniscus:haptic', { detail: effect })),
};
