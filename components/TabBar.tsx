import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsTabBarHidden } from '@/hooks/useTabBar';

import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TabButtonProps {
  label: string;
  icon: IconName;
  activeIcon: IconName;
  isActive: boolean;
  badge?: { count: number; description: string };
  onPress(): void;
}

export function TabButton({ label, icon, activeIcon, isActive, badge, onPress }: TabButtonProps) {
  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      aria-label={badge ? `${label}, ${badge.description}` : label}
      testID={`tab-${label.toLowerCase()}`}
      className="h-[66px] flex-1 items-center justify-end gap-1 pb-2"
      onPress={onPress}
    >
      {isActive ? (
        <View className="absolute -top-5 rounded-full bg-background p-1.5">
          <View className="size-[46px] items-center justify-center rounded-full bg-primary">
            <Icon name={activeIcon} />
          </View>
        </View>
      ) : (
        <Icon name={icon} size={23} color="textMuted" />
      )}
      <Text
        variant={isActive ? 'captionStrong' : 'caption'}
        color={isActive ? 'text' : 'textMuted'}
        maxScale={1.15}
      >
        {label}
      </Text>
      {badge && (
        <View
          className={`absolute left-1/2 min-w-5 items-center rounded-full bg-badge px-1.5 py-0.5 ${isActive ? '-top-4 ml-2.5' : 'top-1 ml-1'}`}
        >
          <Text variant="captionStrong" fontSize={12} isNumeric>
            {badge.count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

/** The floating bar around the `TabButton`s. Content fades out as it scrolls beneath. */
export function TabBar({ children }: { children: ReactNode }) {
  const bottom = Math.max(useSafeAreaInsets().bottom, 16);
  const display = useIsTabBarHidden() ? 'none' : 'flex';
  return (
    <>
      <View
        className="pointer-events-none absolute inset-x-0 bottom-0"
        style={{ height: bottom + 96, display }}
      >
        <GradientFill gradient="fade" direction="vertical" />
      </View>
      <View
        role="tablist"
        className="absolute w-[92%] max-w-lg flex-row self-center rounded-3xl border border-surfaceRaised bg-tabBar"
        style={{ bottom, display }}
      >
        {children}
      </View>
    </>
  );
}
