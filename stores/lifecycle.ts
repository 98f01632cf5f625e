import type { Services } from '@/services';

import type { Stores } from './createStores';

/** The collections that the first screen needs. */
function getStartupCollections({ settings, calculators }: Stores) {
  return [settings, calculators];
}

function getAllCollections(stores: Stores) {
  return getStartupCollections(stores);
}

export async function loadStartupCollections(stores: Stores): Promise<void> {
  await Promise.all(getStartupCollections(stores).map((collection) => collection.loadRecords()));
}

/** Loads every collection that is not ready, and retries failed writes. */
export async function synchronizeCollections(stores: Stores): Promise<void> {
  await Promise.all(
    getAllCollections(stores).flatMap((collection) => [collection.loadRecords(), collection.flushWrites()]),
  );
}

/** Connects the stores to the device. Returns a function that disconnects them. */
export function startStores(stores: Stores, services: Services): () => void {
  const subscriptions = [services.lifecycle.subscribe(() => void synchronizeCollections(stores))];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

/** Returns the app to the state of a fresh install, and reports the outcome in a toast. */
export async function deleteAllData(stores: Stores): Promise<void> {
  // A visible toast may offer to undo an action, which would bring deleted data back.
  stores.toasts.setState({ toasts: [] });
  const results = await Promise.allSettled(
    getAllCollections(stores).map((collection) => collection.clearRecords()),
  );
  if (results.some(({ status }) => status === 'rejected')) {
    stores.toasts.showToast({ message: 'Some data couldn’t be deleted. Please try again.', tone: 'error' });
    return;
  }
  stores.session.setState(({ resetCount }) => ({ resetCount: resetCount + 1 }));
  stores.toasts.showToast({ message: 'All data deleted' });
}
