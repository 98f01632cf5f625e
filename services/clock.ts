export interface ClockService {
  /** Returns milliseconds since the Unix epoch. */
  getTime(): number;
  /** Calls `callback` once after `delayMs`, which must be below 2³¹. Returns a function that cancels the call. */
  setTimeout(callback: () => void, delayMs: number): () => void;
}

export const deviceClock: ClockService = {
  getTime: () => Date.now(),
  setTimeout(callback, delayMs) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};
