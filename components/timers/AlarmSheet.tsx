import { useStore } from 'zustand';

import { useStores } from '@/hooks/useStores';

import { TimerSheet } from './TimerSheet';

/** Shows the timers that were opened from the banner or from a notification, without leaving the current screen. */
export function AlarmSheet() {
  const { alarms } = useStores();
  const timerIds = useStore(alarms, (state) => state.openTimerIds);
  return timerIds.length > 0 && <TimerSheet timerIds={timerIds} onClose={alarms.closeTimers} />;
}
