import type { BackButtonService } from './backButton';
import type { ClipboardService } from './clipboard';
import type { ClockService } from './clock';
import type { ExactAlarmService } from './exactAlarms';
import type { FileSharingService } from './fileSharing';
import type { HapticsService } from './haptics';
import type { IdService } from './ids';
import type { KeepAwakeService } from './keepAwake';
import type { LifecycleService } from './lifecycle';
import type { LiveActivityService } from './liveActivity';
import type { LocaleService } from './locale';
import type { NotificationService } from './notifications';
import type { ScannerService } from './scanner';
import type { SoundService } from './sound';
import type { SpeechService } from './speech';
import type { StorageService } from './storage';
import type { SystemSettingsService } from './systemSettings';
import type { TextSizeService } from './textSize';

/** Every device feature that the app uses. An entry point passes one implementation of each to `App`. */
export interface Services {
  backButton: BackButtonService;
  clipboard: ClipboardService;
  clock: ClockService;
  exactAlarms: ExactAlarmService;
  fileSharing: FileSharingService;
  haptics: HapticsService;
  ids: IdService;
  keepAwake: KeepAwakeService;
  lifecycle: LifecycleService;
  liveActivity: LiveActivityService;
  locale: LocaleService;
  notifications: NotificationService;
  scanner: ScannerService;
  sound: SoundService;
  speech: SpeechService;
  storage: StorageService;
  systemSettings: SystemSettingsService;
  textSize: TextSizeService;
}
