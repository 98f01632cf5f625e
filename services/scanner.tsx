import { type BarcodeSettings, Camera, CameraView } from 'expo-camera';
import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';

import type { PermissionStatus } from './permission';

export interface CameraPreviewProps {
  /** Called repeatedly for as long as a QR code is in view. */
  onCode(text: string): void;
  /** The camera is missing, in use or failed to start. */
  onError(): void;
}

export interface ScannerService {
  getPermission(): Promise<PermissionStatus>;
  /** Shows the system's prompt, if the system still allows one. */
  requestPermission(): Promise<PermissionStatus>;
  /** Fills its parent and scans while mounted. Requires the permission. */
  CameraPreview: ComponentType<CameraPreviewProps>;
}

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

function CameraPreview({ onCode, onError }: CameraPreviewProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={BARCODE_SETTINGS}
      // On Android, `data` is ML Kit's display text and only `raw` is unmodified. iOS has no `raw`.
      onBarcodeScanned={({ raw, data }) => onCode(raw ?? data)}
      onMountError={onError}
    />
  );
}

export const deviceScanner: ScannerService = {
  getPermission: async () => (await Camera.getCameraPermissionsAsync()).status,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
  CameraPreview,
};
