import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GradientFill } from '@/components/GradientFill';
import { useTabBarClearance } from '@/hooks/useTabBar';

const CONTENT_STYLE = { paddingHorizontal: 16, paddingTop: 8, paddingBottom: 16 };

/** FlashList otherwise scrolls to keep its first row in position, which hides what is added above that row. */
export const NO_SCROLL_ANCHORING = { disabled: true };

/** A list that fills a `StackScreen`, above a row of `actions` that stays clear of the tab bar. */
export function ActionList<Item>({ actions, ...listProps }: FlashListProps<Item> & { actions: ReactNode }) {
  const paddingBottom = useTabBarClearance();
  return (
    <>
      <View className="flex-1">
        <FlashList
          contentContainerStyle={CONTENT_STYLE}
          maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
          {...listProps}
        />
        <View className="pointer-events-none absolute inset-x-0 bottom-0 h-6">
          <GradientFill gradient="fade" direction="vertical" />
        </View>
      </View>
      <View className="flex-row gap-3 px-4" style={{ paddingBottom }}>
        {actions}
      </View>
    </>
  );
}
