import { prepareZXingModule } from 'barcode-detector';
import { CameraView } from 'expo-camera';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

import type { PermissionStatus } from '@/services/permission';
import { type CameraPreviewProps, deviceScanner } from '@/services/scanner';

import { SimulatedCamera } from './SimulatedCamera';

/** The webcam, or while `simulation` holds `codes`, a simulated camera that sees those. */
export function createBrowserScanner() {
  // Without this, expo-camera fetches its decoder from a CDN.
  prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });
  const simulation = createStore<{ codes: readonly string[] | null }>(() => ({ codes: null }));

  async function requestPermission(): Promise<PermissionStatus> {
    if (simulation.getState().codes) return 'granted';
    if (await CameraView.isAvailableAsync()) return deviceScanner.requestPermission();
    // expo-camera reports a missing webcam as a denial. A phone grants the permission, and then its preview fails.
    return (await deviceScanner.getPermission()) === 'denied' ? 'denied' : 'granted';
  }

  function CameraPreview(props: CameraPreviewProps) {
    const { codes } = useStore(simulation);
    return codes ? (
      <SimulatedCamera codes={codes} onCode={props.onCode} />
    ) : (
      <deviceScanner.CameraPreview {...props} />
    );
  }

  // Not every browser can be queried, and none prompts again after a denial.
  return { getPermission: requestPermission, requestPermission, CameraPreview, simulation };
}
