import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { getEndTime, getRemainingSec, type Timer } from '@/lib/timer/timer';

import { useServices } from './useServices';
import { useStores } from './useStores';

/**
 * Evaluates `selectValue` at each second of `timer`, and renders the caller only when the value changes.
 * A paused timer does not tick, nor does one on a hidden screen.
 */
export function useTimerTick<Value extends string | number>(
  timer: Timer,
  selectValue: (now: number) => Value,
): Value {
  const { clock } = useServices();
  const { ticker } = useStores();
  const endTime = getEndTime(timer);
  const isTicking = useIsFocused() && Number.isFinite(endTime);
  const subscribe = (listener: () => void) =>
    isTicking ? ticker.subscribe(endTime, listener) : () => undefined;
  return useSyncExternalStore(subscribe, () => selectValue(clock.getTime()));
}

/** Returns the seconds that `timer` has left. */
export function useCountdown(timer: Timer): number {
  return useTimerTick(timer, (now) => getRemainingSec(timer, now));
}
