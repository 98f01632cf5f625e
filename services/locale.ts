import { getCalendars, getLocales } from 'expo-localization';

import type { DecimalSeparator } from '@/lib/quantity/parseDecimal';
import type { TimeFormat } from '@/lib/time/formatDateTime';

import { deviceLifecycle } from './lifecycle';

export interface LocaleService {
  getDecimalSeparator(): DecimalSeparator;
  getTimeFormat(): TimeFormat;
}

function readPreferences(): { decimalSeparator: DecimalSeparator; timeFormat: TimeFormat } {
  const [{ timeZone, uses24hourClock }] = getCalendars();
  return {
    decimalSeparator: getLocales()[0].decimalSeparator === ',' ? ',' : '.',
    timeFormat: { timeZone: timeZone ?? 'UTC', uses24HourClock: uses24hourClock ?? true },
  };
}

// Reading is a blocking native call, too slow for each keystroke. The user must leave the app to change the values.
let cachedPreferences: ReturnType<typeof readPreferences> | null = null;
deviceLifecycle.subscribe(() => (cachedPreferences = null));
const getPreferences = () => (cachedPreferences ??= readPreferences());

export const deviceLocale: LocaleService = {
  getDecimalSeparator: () => getPreferences().decimalSeparator,
  getTimeFormat: () => getPreferences().timeFormat,
};
