import type { ClockService } from '@/services/clock';

import type { InputSource } from './inputSource';

/** Returns a source with the current inputs of `source`, which notifies only after `delayMs` without a change. */
export function debounceInputSource(source: InputSource, clock: ClockService, delayMs: number): InputSource {
  const listeners = new Set<() => void>();
  let unsubscribe: (() => void) | undefined;
  let cancelTimeout: (() => void) | undefined;

  function scheduleNotification(): void {
    cancelTimeout?.();
    cancelTimeout = clock.setTimeout(() => listeners.forEach((listener) => listener()), delayMs);
  }

  return {
    ...source,
    subscribe(listener) {
      if (listeners.size === 0) unsubscribe = source.subscribe(scheduleNotification);
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) unsubscribe?.();
      };
    },
  };
}
