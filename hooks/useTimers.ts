import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { type QuickPreset, sortPresets } from '@/lib/timer/preset';
import { isActiveTimer, listActiveTimers, type Timer } from '@/lib/timer/timer';

import { useStores } from './useStores';

/** Returns the IDs of the done, running and paused timers, soonest first. */
export function useActiveTimerIds(): readonly string[] {
  return useStore(
    useStores().timers,
    useShallow(({ records }) => listActiveTimers(records).map(({ id }) => id)),
  );
}

/** Returns undefined once the timer has been cancelled or dismissed. */
export function useActiveTimer(timerId: string): Timer | undefined {
  return useStore(useStores().timers, ({ records }) =>
    records.find((timer) => timer.id === timerId && isActiveTimer(timer)),
  );
}

export function useTimerCount(state: Timer['state']): number {
  return useStore(
    useStores().timers,
    ({ records }) => records.filter((timer) => timer.state === state).length,
  );
}

export function usePresets(): readonly QuickPreset[] {
  return sortPresets(useStore(useStores().presets, ({ records }) => records));
}
