import type { AndroidLockScreenModule } from '@/modules/lock-screen';

export interface ExactAlarmService {
  /** False if Android refuses exact alarms, so that a timer's notification can be minutes late. */
  isAllowed(): boolean;
  /** Opens the app's "Alarms & reminders" setting. */
  openSettings(): Promise<void>;
}

export function createExactAlarms(nativeModule: AndroidLockScreenModule | null): ExactAlarmService {
  return {
    isAllowed: () => nativeModule?.canScheduleExactAlarms() ?? true,
    openSettings: async () => nativeModule?.openExactAlarmSettings(),
  };
}
