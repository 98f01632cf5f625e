import type { ExactAlarmService } from '@/services/exactAlarms';

import { dispatchDeviceEvent } from './deviceEvents';

/** Setting `dev.exactAlarms` to `denied` in localStorage simulates Android's refusal. */
export const browserExactAlarms: ExactAlarmService = {
  isAllowed: () => localStorage.getItem('dev.exactAlarms') !== 'denied',
  openSettings: async () => dispatchDeviceEvent('openExactAlarmSettings'),
};
