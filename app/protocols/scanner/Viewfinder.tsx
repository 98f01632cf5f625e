import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from '@/lib/theme';

const CORNERS_PATH =
  'M2 18V9a7 7 0 0 1 7-7h9M82 2h9a7 7 0 0 1 7 7v9M98 82v9a7 7 0 0 1-7 7h-9M18 98H9a7 7 0 0 1-7-7v-9';
const FRAME_FRACTION = 0.8;
const MAX_FRAME_SIZE = 460;

/** Frames the camera's picture. The corners have a dark outline, so that they show against a white monitor. */
export function Viewfinder({ children }: { children: ReactNode }) {
  const [frameSize, setFrameSize] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label="Viewfinder"
      className="flex-1 items-center justify-center overflow-hidden rounded-3xl border border-border bg-surface"
      onLayout={({ nativeEvent: { layout } }) =>
        setFrameSize(Math.min(layout.width * FRAME_FRACTION, layout.height * FRAME_FRACTION, MAX_FRAME_SIZE))
      }
    >
      {children}
      <View>
        <Svg width={frameSize} height={frameSize} viewBox="0 0 100 100" fill="none" strokeLinecap="round">
          <Path d={CORNERS_PATH} stroke={colors.surface} strokeWidth={2.8} />
          <Path d={CORNERS_PATH} stroke={colors.accent} strokeWidth={1.6} />
        </Svg>
      </View>
    </View>
  );
}
