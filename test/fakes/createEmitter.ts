export function createEmitter() {
  const listeners = new Set();
  return {
    listeners,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitEvent: (...values) => [...listeners].forEach((listener) => listener(...values)),
  };
}
