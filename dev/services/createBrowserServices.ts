import type { Services } from '@/services';
import { deviceClipboard } from '@/services/clipboard';
import { deviceClock } from '@/services/clock';
import { deviceIds } from '@/services/ids';
import { deviceLifecycle } from '@/services/lifecycle';
import { deviceLocale } from '@/services/locale';

import { browserBackButton } from './backButton';
import { browserHaptics } from './haptics';
import { browserStorage } from './storage';
import { browserTextSize } from './textSize';

export type BrowserServices = ReturnType<typeof createBrowserServices>;

/** Returns the real services that work in a browser, and stand-ins for the others. */
export function createBrowserServices() {
  return {
    backButton: browserBackButton,
    clipboard: deviceClipboard,
    clock: deviceClock,
    haptics: browserHaptics,
    ids: deviceIds,
    lifecycle: deviceLifecycle,
    locale: deviceLocale,
    storage: browserStorage,
    textSize: browserTextSize,
  } satisfies Services;
}
