import type { Services } from '@/services';

import type { Stores } from './createStores';
import { combineSubscriptions, type Feature } from './feature';

const listCollections = (features: readonly Feature[]) => features.flatMap(({ collections }) => collections);

/** Loads the collections that the first screen needs. */
export async function loadStartupCollections({ features }: Stores): Promise<void> {
  const collections = listCollections(features.filter(({ isDeferred }) => !isDeferred));
  await Promise.all(collections.map((collection) => collection.loadRecords()));
}

/** Loads every collection that is not ready, and retries failed writes. */
export async function synchronizeCollections({ features }: Stores): Promise<void> {
  await Promise.all(
    listCollections(features).flatMap((collection) => [collection.loadRecords(), collection.flushWrites()]),
  );
}

/** Connects the stores to the device. Returns a function that disconnects them. */
export function startStores(stores: Stores, services: Services): () => void {
  void stores.notificationPermission.refreshPermission();
  return combineSubscriptions([
    ...stores.features.map((feature) => feature.connectDevice?.()),
    services.lifecycle.subscribe((isForeground) => {
      void synchronizeCollections(stores);
      if (isForeground) void stores.notificationPermission.refreshPermission();
    }),
  ]);
}

/** Returns the app to the state of a fresh install, and reports the outcome in a toast. */
export async function deleteAllData({ features, session, toasts }: Stores): Promise<void> {
  // A visible toast may offer to undo an action, which would bring deleted data back.
  toasts.setState({ toasts: [] });
  const results = await Promise.allSettled([
    ...listCollections(features).map((collection) => collection.clearRecords()),
    ...features.map((feature) => feature.clearDevice?.()),
  ]);
  if (results.some(({ status }) => status === 'rejected')) {
    toasts.showToast({ message: 'Some data couldn’t be deleted. Please try again.', tone: 'error' });
    return;
  }
  session.setState(({ resetCount }) => ({ resetCount: resetCount + 1 }));
  toasts.showToast({ message: 'All data deleted' });
}
