import { createStore, type StoreApi } from 'zustand/vanilla';

import { decodeScannedCode, type PartBuffers, type ScanProgress } from '@/lib/protocol/decodeScannedCode';
import type { ProtocolContent } from '@/lib/protocol/protocol';
import { describeProtocolError } from '@/lib/protocol/protocolError';

import type { FeatureContext } from '../storeContext';

/** A rejected code is reported again only after it has been out of view for this long. */
const REPEAT_TIMEOUT_MS = 10_000;

interface ScanState {
  /** Of the protocol whose part was read last. */
  progress: ScanProgress | null;
  protocol: ProtocolContent | null;
}

export interface ScanSession extends StoreApi<ScanState> {
  /** Takes every detection, although a camera reports one code many times a second. Does nothing once `protocol` is set. */
  receiveCode(text: string): void;
}

/** Creates the state of one visit to the Scanner. */
export function createScanSession({
  services,
  settings,
  toasts,
}: Pick<FeatureContext, 'services' | 'settings' | 'toasts'>): ScanSession {
  const store = createStore<ScanState>(() => ({ progress: null, protocol: null }));
  const detectionTimes = new Map<string, number>();
  const reportedTexts = new Set<string>();
  let buffers: PartBuffers = {};
  let previousText: string | null = null;

  function receiveCode(text: string): void {
    const now = services.clock.getTime();
    const isRepeat = now - (detectionTimes.get(text) ?? -Infinity) < REPEAT_TIMEOUT_MS;
    detectionTimes.set(text, now);
    if (store.getState().protocol || (isRepeat && text === previousText)) return;
    previousText = text;

    const { buffers: nextBuffers, result } = decodeScannedCode(buffers, text);
    if (!result.ok) {
      if (nextBuffers !== buffers) store.setState({ progress: null });
      if (!isRepeat || !reportedTexts.has(text)) {
        toasts.showToast({ message: describeProtocolError(result.error), tone: 'error' });
        settings.playHaptic('warning');
      }
      reportedTexts.add(text);
    } else if (result.protocol) {
      store.setState({ protocol: result.protocol });
      settings.playHaptic('success');
    } else {
      store.setState({ progress: result });
      if (!isRepeat) settings.playHaptic('light');
    }
    buffers = nextBuffers;
  }

  return { ...store, receiveCode };
}
