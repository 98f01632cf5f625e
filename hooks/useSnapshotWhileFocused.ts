import { useNavigation } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { combineSubscriptions } from '@/stores/feature';

/** Like `useSyncExternalStore`, but a change renders a covered screen only once that screen regains focus. */
export function useSnapshotWhileFocused<Snapshot>(
  subscribe: (listener: () => void) => () => void,
  getSnapshot: () => Snapshot,
): Snapshot {
  const navigation = useNavigation();
  return useSyncExternalStore(
    (listener) =>
      combineSubscriptions([
        subscribe(() => navigation.isFocused() && listener()),
        navigation.addListener('focus', listener),
      ]),
    getSnapshot,
  );
}
