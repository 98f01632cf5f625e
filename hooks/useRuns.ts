import { useIsFocused } from '@react-navigation/native';
import { useStore } from 'zustand';

import type { Run } from '@/lib/run/run';
import type { CollectionState } from '@/stores/persistence/persistCollection';

import { useRetainedValue } from './useRetainedValue';
import { useStores } from './useStores';

const NO_RUNS: readonly Run[] = [];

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

/** Returns all runs as of the calling screen's last focused render, so that a step change renders no covered screen. */
export function useRunsWhileFocused(): readonly Run[] {
  const isFocused = useIsFocused();
  return (
    useRetainedValue(useStore(useStores().runs, ({ records }) => (isFocused ? records : undefined))) ??
    NO_RUNS
  );
}
