import { useEffect, useState } from 'react';

import { useServices } from './useServices';

export type CameraStatus = 'pending' | 'granted' | 'denied' | 'unavailable';

/** Asks for the camera on mount and after `retryCamera`, and reads the permission again on each return to the app. */
export function useCameraAccess() {
  const { lifecycle, scanner } = useServices();
  const [status, setStatus] = useState<CameraStatus>('pending');
  const isPending = status === 'pending';

  useEffect(() => {
    const applyPermission = (permission: ReturnType<typeof scanner.getPermission>) =>
      void permission.then(
        (permissionStatus) => setStatus(permissionStatus === 'granted' ? 'granted' : 'denied'),
        () => setStatus('unavailable'),
      );
    if (isPending) return applyPermission(scanner.requestPermission());
    // Android's prompt moves the app to the background, so requesting here would prompt in a loop.
    return lifecycle.subscribe((isForeground) => isForeground && applyPermission(scanner.getPermission()));
  }, [lifecycle, scanner, isPending]);

  return { status, reportFailure: () => setStatus('unavailable'), retryCamera: () => setStatus('pending') };
}
