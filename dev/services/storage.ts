import { deviceStorage, type StorageService } from '@/services/storage';

function waitForNextTask(): Promise<unknown> {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = resolve;
    port2.postMessage(null);
  });
}

/** AsyncStorage on localStorage. Each read yields to the event loop, as a read on a phone's storage thread does. */
export const browserStorage: StorageService = {
  ...deviceStorage,
  getItem: (key) => waitForNextTask().then(() => deviceStorage.getItem(key)),
};
