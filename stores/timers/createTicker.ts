import type { Services } from '@/services';

/** Countdowns whose seconds change closer together than this share one tick. */
const MIN_INTERVAL_MS = 250;

export interface Ticker {
  /** Calls `listener` at each whole second before or after `originTime`. Returns a function that unsubscribes. */
  subscribe(originTime: number, listener: () => void): () => void;
}

/** Drives every visible countdown from one timeout, which exists only in the foreground and while one is subscribed. */
export function createTicker({ clock, lifecycle }: Pick<Services, 'clock' | 'lifecycle'>): Ticker {
  const originTimes = new Map<() => void, number>();
  let cancelTimeout: (() => void) | undefined;
  let unsubscribeLifecycle: (() => void) | undefined;

  function scheduleTick(minDelayMs = 0): void {
    cancelTimeout?.();
    if (originTimes.size === 0 || !lifecycle.isForeground()) return;
    const now = clock.getTime();
    const delays = [...originTimes.values()].map((time) => (((time - now) % 1000) + 1000) % 1000 || 1000);
    cancelTimeout = clock.setTimeout(emitTick, Math.max(minDelayMs, Math.min(...delays)));
  }

  function emitTick(): void {
    for (const listener of [...originTimes.keys()]) listener();
    scheduleTick(MIN_INTERVAL_MS);
  }

  return {
    subscribe(originTime, listener) {
      if (originTimes.size === 0) unsubscribeLifecycle = lifecycle.subscribe(emitTick);
      originTimes.set(listener, originTime);
      scheduleTick();
      return () => {
        originTimes.delete(listener);
        if (originTimes.size > 0) return;
        cancelTimeout?.();
        unsubscribeLifecycle?.();
      };
    },
  };
}
