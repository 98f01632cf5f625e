import { useStore } from 'zustand';

import type { Run } from '@/lib/run/run';
import type { CollectionState } from '@/stores/persistence/persistCollection';

import { useSnapshotWhileFocused } from './useSnapshotWhileFocused';
import { useStores } from './useStores';

const selectStatus = ({ status }: CollectionState<unknown>) => status;

/** Returns the least complete status among protocols, runs and note drafts, which load after the first screen. */
export function useProtocolDataStatus(): CollectionState<unknown>['status'] {
  const { protocols, runs, noteDrafts } = useStores();
  const statuses = [
    useStore(protocols, selectStatus),
    useStore(runs, selectStatus),
    useStore(noteDrafts, selectStatus),
  ];
  return statuses.includes('loading') ? 'loading' : statuses.includes('unreadable') ? 'unreadable' : 'ready';
}

/** Returns all runs. A step change renders no covered screen. */
export function useRunsWhileFocused(): readonly Run[] {
  const { runs } = useStores();
  return useSnapshotWhileFocused(runs.subscribe, () => runs.getState().records);
}
