import { type ReactNode, useState, useSyncExternalStore } from 'react';
import { Dimensions, View } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { TextScaleContext, ViewportContext } from '@/hooks/useViewport';

const WIDE_BREAKPOINT = 700;

export function ViewportProvider({ children }: { children: ReactNode }) {
  const { textSize } = useServices();
  const textScale = useSyncExternalStore(textSize.subscribe, textSize.getScale);
  const [{ width, height }, setSize] = useState<{ width: number; height: number }>(() =>
    Dimensions.get('window'),
  );
  return (
    <View
      className="flex-1 overflow-hidden bg-background"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <ViewportContext value={{ width, height, isWide: width >= WIDE_BREAKPOINT }}>
        <TextScaleContext value={textScale}>{children}</TextScaleContext>
      </ViewportContext>
    </View>
  );
}
