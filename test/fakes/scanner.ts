import { useEffect } from 'react';

import { createEmitter } from './createEmitter';

export function createFakeScanner() {
  const { subscribe, emitEvent } = createEmitter();
  const scanner = {
    /** Assign to simulate the user's answer or a change in the system settings. */
    permissionStatus: 'granted',
    getPermission: async () => scanner.permissionStatus,
    requestPermission: jest.fn(async () => scanner.permissionStatus),
    /** Reports a QR code's text to the mounted preview. */
    emitCode: emitEvent,
    CameraPreview({ onCode }) {
      useEffect(() => subscribe(onCode), [onCode]);
      return null;
    },
  };
  return scanner;
}
