import type { Services } from '@/services';
import { deviceClipboard } from '@/services/clipboard';
import { deviceClock } from '@/services/clock';
import { deviceIds } from '@/services/ids';
import { deviceLifecycle } from '@/services/lifecycle';
import { deviceLocale } from '@/services/locale';

import { browserBackButton } from './backButton';
import { browserHaptics, browserKeepAwake, browserSystemSettings } from './deviceEvents';
import { browserExactAlarms } from './exactAlarms';
import { createBrowserFileSharing } from './fileSharing';
import { createBrowserLiveActivity } from './liveActivity';
import { createBrowserNotifications } from './notifications';
import { createBrowserScanner } from './scanner';
import { createBrowserSound } from './sound';
import { createBrowserSpeech } from './speech';
import { browserStorage } from './storage';
import { browserTextSize } from './textSize';

export type BrowserServices = ReturnType<typeof createBrowserServices>;

/** Returns the real services that work in a browser, and stand-ins for the others. */
export function createBrowserServices() {
  return {
    backButton: browserBackButton,
    clipboard: deviceClipboard,
    clock: deviceClock,
    exactAlarms: browserExactAlarms,
    fileSharing: createBrowserFileSharing(),
    haptics: browserHaptics,
    ids: deviceIds,
    keepAwake: browserKeepAwake,
    lifecycle: deviceLifecycle,
    liveActivity: createBrowserLiveActivity(),
    locale: deviceLocale,
    notifications: createBrowserNotifications(),
    scanner: createBrowserScanner(),
    sound: createBrowserSound(),
    speech: createBrowserSpeech(),
    storage: browserStorage,
    systemSettings: browserSystemSettings,
    textSize: browserTextSize,
  } satisfies Services;
}
