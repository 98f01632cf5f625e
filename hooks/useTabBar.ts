import { useIsFocused } from '@react-navigation/native';
import { createContext, useLayoutEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type StoreApi, useStore } from 'zustand';

import { useRequiredContext } from './useRequiredContext';

/** The floating bar with its raised circle and its margins, above the bottom inset. */
const TAB_BAR_CLEARANCE = 112;

export const TabBarContext = createContext<StoreApi<{ hideRequestCount: number }> | null>(null);

const useTabBarStore = () => useRequiredContext(TabBarContext, 'TabBarContext');

/** Hides the tab bar while the calling screen is focused and `isHidden` is true. */
export function useHiddenTabBar(isHidden = true): void {
  const store = useTabBarStore();
  const isActive = useIsFocused() && isHidden;
  useLayoutEffect(() => {
    if (!isActive) return;
    const addRequests = (count: number) =>
      store.setState(({ hideRequestCount }) => ({ hideRequestCount: hideRequestCount + count }));
    addRequests(1);
    return () => addRequests(-1);
  }, [store, isActive]);
}

export function useIsTabBarHidden(): boolean {
  return useStore(useTabBarStore(), ({ hideRequestCount }) => hideRequestCount > 0);
}

/** Returns the bottom padding that lets content scroll clear of the tab bar. */
export function useTabBarClearance(): number {
  return useSafeAreaInsets().bottom + TAB_BAR_CLEARANCE;
}
