import { Camera } from 'expo-camera';

import type { PermissionStatus } from './permission';

export interface ScannerService {
  requestPermission(): Promise<PermissionStatus>;
}

export const deviceScanner: ScannerService = {
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
};
