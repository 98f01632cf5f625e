import type { Collection } from './persistence/persistCollection';

export type ManagedCollection = Pick<Collection<unknown>, 'loadRecords' | 'flushWrites' | 'clearRecords'>;

/** What launch, foregrounding and Delete all data need to know of a group of stores. */
export interface Feature {
  collections: readonly ManagedCollection[];
  /** The collections can be large, so they load after the first screen has rendered. */
  isDeferred?: boolean;
  /** Subscribes the device to the stores, before any collection has loaded. Returns a function that unsubscribes. */
  connectDevice?(): () => void;
  /** Removes what the feature keeps outside its collections, such as files or notifications. */
  clearDevice?(): Promise<void>;
}

export function combineSubscriptions(subscriptions: readonly ((() => void) | undefined)[]): () => void {
  return () => subscriptions.forEach((unsubscribe) => unsubscribe?.());
}
