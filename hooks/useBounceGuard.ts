import { useEffect, useState } from 'react';

import { useServices } from './useServices';

const GUARD_DURATION_MS = 400;

/** Returns true briefly after mount, so that a control which replaces another can ignore a bounced tap. */
export function useBounceGuard(): boolean {
  const { clock } = useServices();
  const [isGuarded, setIsGuarded] = useState(true);
  useEffect(() => clock.setTimeout(() => setIsGuarded(false), GUARD_DURATION_MS), [clock]);
  return isGuarded;
}
