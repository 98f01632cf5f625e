import { useEffect, useEffectEvent } from 'react';

import { useServices } from './useServices';

/** Calls `onBack` instead of navigating back, for as long as the caller is mounted. */
export function useBackButton(onBack: () => void): void {
  const { backButton } = useServices();
  const handleBack = useEffectEvent(onBack);
  useEffect(() => backButton.subscribe(() => handleBack()), [backButton]);
}
