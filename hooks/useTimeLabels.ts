import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { formatClockTime, formatDate, formatRelativeDate, formatTimestamp } from '@/lib/time/formatDateTime';
import type { Services } from '@/services';
import { combineSubscriptions } from '@/stores/feature';

import { useServices } from './useServices';

/** Each function takes an ISO 8601 timestamp. */
export interface TimeLabels {
  formatTime(timestamp: string): string;
  /** Includes the date, unless it is that of `referenceTimestamp`. */
  formatTimestamp(timestamp: string, referenceTimestamp?: string): string;
  formatRelativeDate(timestamp: string): string;
}

const readCalendar = ({ clock, locale }: Services) => ({
  now: clock.getTime(),
  timeFormat: locale.getTimeFormat(),
});

/** Reads the date and the time format when the calling screen gains focus, and on each return to the app. */
export function useTimeLabels(): TimeLabels {
  const services = useServices();
  const navigation = useNavigation();
  const [{ now, timeFormat }, setCalendar] = useState(() => readCalendar(services));
  useEffect(() => {
    const refreshCalendar = () => {
      const calendar = readCalendar(services);
      const isSameDate = formatDate(calendar.now, timeFormat) === formatDate(now, timeFormat);
      if (!isSameDate || calendar.timeFormat !== timeFormat) setCalendar(calendar);
    };
    return combineSubscriptions([
      navigation.addListener('focus', refreshCalendar),
      services.lifecycle.subscribe(refreshCalendar),
    ]);
  }, [navigation, services, now, timeFormat]);
  return {
    formatTime: (timestamp) => formatClockTime(Date.parse(timestamp), timeFormat),
    formatTimestamp: (timestamp, referenceTimestamp) =>
      formatTimestamp(timestamp, timeFormat, referenceTimestamp),
    formatRelativeDate: (timestamp) => formatRelativeDate(Date.parse(timestamp), now, timeFormat),
  };
}
