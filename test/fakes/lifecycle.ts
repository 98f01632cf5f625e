import { createEmitter } from './createEmitter';

export function createFakeLifecycle() {
  const { subscribe, emitEvent } = createEmitter();
  let isForeground = true;
  return {
    subscribe,
    isForeground: () => isForeground,
    setForeground(value) {
      isForeground = value;
      emitEvent(value);
    },
  };
}
