import type { HapticsService } from '@/services/haptics';
import type { KeepAwakeService } from '@/services/keepAwake';
import type { SystemSettingsService } from '@/services/systemSettings';

/** Dispatches `meniscus:<name>` on `window`, so that a test can observe an effect that a browser cannot produce. */
export function dispatchDeviceEvent(name: string, detail?: unknown): void {
  window.dispatchEvent(new CustomEvent(`meniscus:${name}`, { detail }));
}

export const browserHaptics: HapticsService = {
  playEffect: (effect) => dispatchDeviceEvent('haptic', effect),
};

export const browserSystemSettings: SystemSettingsService = {
  openSettings: async () => dispatchDeviceEvent('openSettings'),
};

export const browserKeepAwake: KeepAwakeService = {
  acquireLock() {
    dispatchDeviceEvent('keepAwake', true);
    return () => dispatchDeviceEvent('keepAwake', false);
  },
};
