import type { BackButtonService } from './backButton';
import type { ClipboardService } from './clipboard';
import type { ClockService } from './clock';
import type { HapticsService } from './haptics';
import type { IdService } from './ids';
import type { LifecycleService } from './lifecycle';
import type { LocaleService } from './locale';
import type { StorageService } from './storage';
import type { TextSizeService } from './textSize';

/** Every device feature that the app uses. An entry point passes one implementation of each to `App`. */
export interface Services {
  backButton: BackButtonService;
  clipboard: ClipboardService;
  clock: ClockService;
  haptics: HapticsService;
  ids: IdService;
  lifecycle: LifecycleService;
  locale: LocaleService;
  storage: StorageService;
  textSize: TextSizeService;
}
