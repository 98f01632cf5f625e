import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import headerArc from '@/assets/header-arc.png';
import { useViewport } from '@/hooks/useViewport';

import { Text } from './Text';

const ARC_SIZE = { width: 390, height: 200 };

export interface TabHeaderProps {
  /** The small line above the title. */
  overline: string;
  title: string;
  action?: ReactNode;
}

/** The header of a tab's root screen. It spans the full width and includes the top inset. */
export function TabHeader({ overline, title, action }: TabHeaderProps) {
  const { height, isWide } = useViewport();
  const insets = useSafeAreaInsets();
  const arcScale = isWide ? 1.3 : height < 700 ? 0.78 : 1;
  return (
    <View
      className="justify-end px-5 pb-4"
      style={{ minHeight: 178 * arcScale, paddingTop: insets.top + 16 }}
    >
      <Image
        aria-hidden
        source={headerArc}
        fadeDuration={0}
        className="absolute right-0 top-0"
        style={{ width: ARC_SIZE.width * arcScale, height: ARC_SIZE.height * arcScale }}
      />
      <View className="flex-row flex-wrap items-end justify-between gap-2">
        <View className="shrink">
          <Text variant="caption" maxScale={1.6}>
            {overline}
          </Text>
          <Text role="heading" variant="largeTitle">
            {title}
          </Text>
        </View>
        {action}
      </View>
    </View>
  );
}
