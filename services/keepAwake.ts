import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

export interface KeepAwakeService {
  /** Keeps the screen on. Returns a function that releases this lock. */
  acquireLock(): () => void;
}

let lockCount = 0;

export const deviceKeepAwake: KeepAwakeService = {
  acquireLock() {
    const tag = `meniscus-${++lockCount}`;
    const reportFailure = (error: unknown) => console.warn(`Wake lock "${tag}" failed`, error);
    const activation = activateKeepAwakeAsync(tag).catch(reportFailure);
    return () => void activation.then(() => deactivateKeepAwake(tag)).catch(reportFailure);
  },
};
