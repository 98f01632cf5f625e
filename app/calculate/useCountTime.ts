import { useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { formatClockTime, formatDate } from '@/lib/time/formatDateTime';

/** Returns when a count was saved, as `14:21, 5 Jan 2027`. The date is absolute, since a screen may stay open overnight. */
export function useCountTime(timestamp: string): string {
  const { locale } = useServices();
  const [timeFormat] = useState(locale.getTimeFormat);
  const timeMs = Date.parse(timestamp);
  return `${formatClockTime(timeMs, timeFormat)}, ${formatDate(timeMs, timeFormat)}`;
}
