import { render } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';

import { deviceScanner } from '@/services/scanner';

jest.mock('expo-camera', () => ({
  Camera: {
    getCameraPermissionsAsync: async () => ({ status: 'denied' }),
    requestCameraPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  },
  CameraView: jest.fn(() => null),
}));

test('only requestPermission prompts', async () => {
  expect(await deviceScanner.getPermission()).toBe('denied');
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  expect(await deviceScanner.requestPermission()).toBe('granted');
});

test('the preview scans QR codes and prefers the unmodified text', () => {
  const onCode = jest.fn();
  render(<deviceScanner.CameraPreview onCode={onCode} onError={jest.fn()} />);
  const [{ barcodeScannerSettings, onBarcodeScanned }] = CameraView.mock.lastCall;
  onBarcodeScanned({ data: 'display text', raw: 'raw text' });
  onBarcodeScanned({ data: 'only text' });
  expect(barcodeScannerSettings).toEqual({ barcodeTypes: ['qr'] });
  expect(onCode.mock.calls).toEqual([['raw text'], ['only text']]);
});
