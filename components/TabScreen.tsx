import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useTabBarClearance } from '@/hooks/useTabBar';

import { StatusBarScrim } from './StatusBarScrim';
import { TabHeader, type TabHeaderProps } from './TabHeader';

/** A tab's scrolling root screen. */
export function TabScreen({ children, ...headerProps }: TabHeaderProps & { children: ReactNode }) {
  const paddingBottom = useTabBarClearance();
  return (
    <View className="flex-1 bg-background">
      <ScrollView contentContainerStyle={{ paddingBottom }}>
        <TabHeader {...headerProps} />
        <View className="gap-3 px-4">{children}</View>
      </ScrollView>
      <StatusBarScrim />
    </View>
  );
}
