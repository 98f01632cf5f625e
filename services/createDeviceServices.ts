import type { Services } from '.';
import { deviceBackButton } from './backButton';
import { deviceClipboard } from './clipboard';
import { deviceClock } from './clock';
import { deviceHaptics } from './haptics';
import { deviceIds } from './ids';
import { deviceLifecycle } from './lifecycle';
import { deviceLocale } from './locale';
import { deviceStorage } from './storage';
import { deviceTextSize } from './textSize';

export function createDeviceServices(): Services {
  return {
    backButton: deviceBackButton,
    clipboard: deviceClipboard,
    clock: deviceClock,
    haptics: deviceHaptics,
    ids: deviceIds,
    lifecycle: deviceLifecycle,
    locale: deviceLocale,
    storage: deviceStorage,
    textSize: deviceTextSize,
  };
}
