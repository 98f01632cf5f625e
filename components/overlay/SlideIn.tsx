import { type ReactNode, useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

interface SlideInProps {
  /** The starting vertical offset in points. */
  offset: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Slides its children into position on mount. Reanimated skips this when the system reduces motion. */
export function SlideIn({ offset, style, children }: SlideInProps) {
  const translateY = useSharedValue(offset);
  useEffect(() => translateY.set(withTiming(0, { duration: 160 })), [translateY]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
