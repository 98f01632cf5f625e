import { useEffect, useEffectEvent } from 'react';

import { useServices } from './useServices';

const CLOSE_DELAY_MS = 300;

/** Calls `onClose` shortly after `isFinished` turns true, so that a sheet can show a confirmation first. */
export function useDeferredClose(isFinished: boolean, onClose: () => void): void {
  const { clock } = useServices();
  const handleClose = useEffectEvent(onClose);
  useEffect(
    () => (isFinished ? clock.setTimeout(() => handleClose(), CLOSE_DELAY_MS) : undefined),
    [clock, isFinished],
  );
}
