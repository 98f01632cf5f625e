import { createFakeClock } from './clock';
import { createEmitter } from './createEmitter';
import { createFakeLifecycle } from './lifecycle';
import { createFakeLiveActivity } from './liveActivity';
import { createFakeNotifications } from './notifications';
import { createFakeScanner } from './scanner';
import { createFakeStorage } from './storage';

// Shared by all instances, so that IDs stay unique over simulated relaunches.
let idCount = 0;

/** `device` holds what a fake keeps outside the app's process. Pass the same object to simulate a relaunch. */
export function createFakeServices({ device = {}, clock = createFakeClock(), ...overrides } = {}) {
  return {
    backButton: createEmitter(),
    clipboard: { copyText: jest.fn(async () => true) },
    clock,
    exactAlarms: { isAllowed: () => true, openSettings: jest.fn(async () => {}) },
    fileSharing: { shareJsonFile: jest.fn(async () => {}), deleteFiles: jest.fn(async () => {}) },
    haptics: { playEffect: jest.fn() },
    ids: { createId: () => `id-${++idCount}` },
    keepAwake: { acquireLock: jest.fn(() => () => {}) },
    lifecycle: createFakeLifecycle(),
    liveActivity: createFakeLiveActivity({ device, clock }),
    locale: {
      getDecimalSeparator: () => '.',
      getTimeFormat: () => ({ timeZone: 'Europe/Berlin', uses24HourClock: true }),
    },
    notifications: createFakeNotifications({ device, clock }),
    scanner: createFakeScanner(),
    sound: { playAlarm: jest.fn(async () => {}), stopAlarm: jest.fn() },
    speech: { hasVoice: async () => true, speakText: jest.fn(async () => {}), stopSpeaking: jest.fn() },
    storage: createFakeStorage((device.storedValues ??= new Map())),
    systemSettings: { openSettings: jest.fn(async () => {}) },
    textSize: { ...createEmitter(), getScale: () => 1 },
    ...overrides,
  };
}

/** Resolves once every pending promise continuation has run. */
export function flushPromises() {
  return new Promise(setImmediate);
}
