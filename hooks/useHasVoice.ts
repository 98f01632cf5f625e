import { useEffect, useState } from 'react';

import { useServices } from './useServices';

/** Returns whether text can be read aloud, or null until that is known. It checks again on each return to the app. */
export function useHasVoice(): boolean | null {
  const { lifecycle, speech } = useServices();
  const [hasVoice, setHasVoice] = useState<boolean | null>(null);
  useEffect(() => {
    const checkVoice = () => void speech.hasVoice().then(setHasVoice);
    checkVoice();
    return lifecycle.subscribe((isForeground) => isForeground && checkVoice());
  }, [lifecycle, speech]);
  return hasVoice;
}
