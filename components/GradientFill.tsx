import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { gradients, type GradientToken } from '@/lib/theme';

const START_POINT = { x: 0, y: 0 };
const END_POINTS = { horizontal: { x: 1, y: 0.6 }, vertical: { x: 0, y: 1 } };

interface GradientFillProps {
  gradient: GradientToken;
  direction?: keyof typeof END_POINTS;
}

/** Fills its parent, which must clip its overflow. Render it as the first child. */
export function GradientFill({ gradient, direction = 'horizontal' }: GradientFillProps) {
  return (
    <LinearGradient
      colors={gradients[gradient]}
      start={START_POINT}
      end={END_POINTS[direction]}
      style={StyleSheet.absoluteFill}
    />
  );
}
