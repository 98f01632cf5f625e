import { createLiveActivity } from '@/services/liveActivity';

import { simulateLockScreen } from './simulateLockScreen';

/** The real service over a simulated native module, which the dev panel shows and operates. */
export function createBrowserLiveActivity() {
  const lockScreen = simulateLockScreen(localStorage);
  return { ...createLiveActivity(lockScreen.nativeModule), lockScreen };
}
