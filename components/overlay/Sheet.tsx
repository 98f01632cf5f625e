import type { ReactNode } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Overlay } from './Overlay';
import { SlideIn } from './SlideIn';

const FRAME_STYLE: ViewStyle = {
  marginTop: 'auto',
  width: '100%',
  maxWidth: 560,
  alignSelf: 'center',
  flexShrink: 1,
};

interface SheetProps {
  title: string;
  onClose(): void;
  /** Stays below the content and above the system keyboard. */
  footer?: ReactNode;
  /** Set to false for content that scrolls by itself, such as a list. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** A bottom sheet that is open while mounted. */
export function Sheet({ title, onClose, footer, isScrollable = true, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose}>
      <SlideIn offset={48} style={[FRAME_STYLE, { paddingTop: insets.top + 12 }]}>
        <View
          className="shrink rounded-t-3xl border border-b-0 border-border bg-tabBar"
          style={{ paddingBottom: Math.max(insets.bottom, 12) }}
        >
          <View className="flex-row items-center gap-2 pb-2 pl-5 pr-3 pt-3">
            <Text role="heading" variant="headline" numberOfLines={3} className="flex-1">
              {title}
            </Text>
            <IconButton isFilled icon="close" label="Close" onPress={onClose} />
          </View>
          {isScrollable ? (
            <ScrollView keyboardShouldPersistTaps="always" contentContainerClassName="gap-3 px-4 py-1">
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer && <View className="gap-2 px-4 pt-2">{footer}</View>}
        </View>
      </SlideIn>
    </Overlay>
  );
}
