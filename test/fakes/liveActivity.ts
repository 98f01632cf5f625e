import { getContent, simulateLockScreen } from '@/dev/services/simulateLockScreen';
import { createLiveActivity } from '@/services/liveActivity';

let eventCount = 0;

/** The real service over a simulated native module. `device` is state that outlives the app's process. */
export function createFakeLiveActivity({ device, clock }) {
  // Each instance takes over a copy, so that a killed instance can no longer change the device.
  const files = (device.lockScreenFiles = new Map(device.lockScreenFiles));
  const { nativeModule, moveStep, stateFile, stepsFile } = simulateLockScreen({
    getItem: (name) => files.get(name) ?? null,
    setItem: (name, value) => files.set(name, value),
  });
  return {
    ...createLiveActivity(nativeModule),
    /** Presses Next (1) or Back (-1) on the lock screen. Returns the reply that the voice command would speak. */
    moveStep: (offset) => moveStep(offset, `event-${++eventCount}`, clock.getTime()),
    getContent: () => getContent(stateFile.getState(), stepsFile.getState(), clock.getTime()),
  };
}
