import { createFakeClock } from './clock';
import { createEmitter } from './createEmitter';
import { createFakeLifecycle } from './lifecycle';
import { createFakeStorage } from './storage';

// Shared by all instances, so that IDs stay unique over simulated relaunches.
let idCount = 0;

export function createFakeServices(overrides = {}) {
  return {
    backButton: createEmitter(),
    clipboard: { copyText: jest.fn(async () => true) },
    clock: createFakeClock(),
    haptics: { playEffect: jest.fn() },
    ids: { createId: () => `id-${++idCount}` },
    lifecycle: createFakeLifecycle(),
    locale: {
      getDecimalSeparator: () => '.',
      getTimeFormat: () => ({ timeZone: 'Europe/Berlin', uses24HourClock: true }),
    },
    storage: createFakeStorage(),
    textSize: { ...createEmitter(), getScale: () => 1 },
    ...overrides,
  };
}

/** Resolves once every pending promise continuation has run. */
export function flushPromises() {
  return new Promise(setImmediate);
}
