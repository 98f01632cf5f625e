import { getCalendars, getLocales } from 'expo-localization';

import type { DecimalSeparator } from '@/lib/quantity/parseDecimal';
import type { TimeFormat } from '@/lib/time/formatDateTime';

export interface LocaleService {
  getDecimalSeparator(): DecimalSeparator;
  getTimeFormat(): TimeFormat;
}

export const deviceLocale: LocaleService = {
  getDecimalSeparator: () => (getLocales()[0].decimalSeparator === ',' ? ',' : '.'),
  getTimeFormat() {
    const [{ timeZone, uses24hourClock }] = getCalendars();
    return { timeZone: timeZone ?? 'UTC', uses24HourClock: uses24hourClock ?? true };
  },
};
