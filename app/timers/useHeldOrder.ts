import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/hooks/useServices';

const HOLD_DURATION_MS = 3000;

/**
 * Returns `timerIds` and a function that freezes them, removed timers included, until it has not been called for
 * `HOLD_DURATION_MS`. A new timer ends the hold, since the tap that started it was outside the list.
 */
export function useHeldOrder(timerIds: readonly string[]): [readonly string[], () => void] {
  const { clock } = useServices();
  const [heldIds, setHeldIds] = useState<readonly string[] | null>(null);
  const visibleIds = heldIds && timerIds.every((timerId) => heldIds.includes(timerId)) ? heldIds : timerIds;
  // Read through a ref, so that `holdOrder` keeps its identity and a change of order renders no card.
  const visibleIdsRef = useRef(visibleIds);
  const cancelReleaseRef = useRef<() => void>(null);
  useEffect(() => {
    visibleIdsRef.current = visibleIds;
  }, [visibleIds]);

  const holdOrder = () => {
    setHeldIds(visibleIdsRef.current);
    cancelReleaseRef.current?.();
    cancelReleaseRef.current = clock.setTimeout(() => setHeldIds(null), HOLD_DURATION_MS);
  };
  return [visibleIds, holdOrder];
}
