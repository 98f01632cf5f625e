import { androidLockScreenModule, lockScreenModule } from '@/modules/lock-screen';

import type { Services } from '.';
import { deviceBackButton } from './backButton';
import { deviceClipboard } from './clipboard';
import { deviceClock } from './clock';
import { createExactAlarms } from './exactAlarms';
import { deviceFileSharing } from './fileSharing';
import { deviceHaptics } from './haptics';
import { deviceIds } from './ids';
import { deviceKeepAwake } from './keepAwake';
import { deviceLifecycle } from './lifecycle';
import { createLiveActivity } from './liveActivity';
import { deviceLocale } from './locale';
import { createDeviceNotifications } from './notifications';
import { deviceScanner } from './scanner';
import { createDeviceSound } from './sound';
import { createDeviceSpeech } from './speech';
import { deviceStorage } from './storage';
import { deviceSystemSettings } from './systemSettings';
import { deviceTextSize } from './textSize';

export function createDeviceServices(): Services {
  return {
    backButton: deviceBackButton,
    clipboard: deviceClipboard,
    clock: deviceClock,
    exactAlarms: createExactAlarms(androidLockScreenModule),
    fileSharing: deviceFileSharing,
    haptics: deviceHaptics,
    ids: deviceIds,
    keepAwake: deviceKeepAwake,
    lifecycle: deviceLifecycle,
    liveActivity: createLiveActivity(lockScreenModule),
    locale: deviceLocale,
    notifications: createDeviceNotifications(),
    scanner: deviceScanner,
    sound: createDeviceSound(),
    speech: createDeviceSpeech(androidLockScreenModule?.findOfflineVoice.bind(androidLockScreenModule)),
    storage: deviceStorage,
    systemSettings: deviceSystemSettings,
    textSize: deviceTextSize,
  };
}
