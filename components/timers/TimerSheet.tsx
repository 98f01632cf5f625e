import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/useStores';
import { isActiveTimer } from '@/lib/timer/timer';

import { Sheet } from '../overlay/Sheet';
import { TimerCard } from './TimerCard';

interface TimerSheetProps {
  timerIds: readonly string[];
  onClose(): void;
}

/** The controls of some timers, over the current screen. It closes once all have been cancelled or dismissed. */
export function TimerSheet({ timerIds, onClose }: TimerSheetProps) {
  const hasActiveTimer = useStore(useStores().timers, ({ records }) =>
    records.some((timer) => timerIds.includes(timer.id) && isActiveTimer(timer)),
  );
  useEffect(() => {
    if (!hasActiveTimer) onClose();
  }, [hasActiveTimer, onClose]);
  return (
    <Sheet title={timerIds.length === 1 ? 'Timer' : 'Timers'} onClose={onClose}>
      {timerIds.map((timerId) => (
        <TimerCard key={timerId} timerId={timerId} />
      ))}
    </Sheet>
  );
}
