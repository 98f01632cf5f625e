import { View } from 'react-native';

import { colors, type ColorToken } from '@/lib/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color: ColorToken;
}

/** Decorative: the text beside it states the same progress. */
export function ProgressBar({ fraction, color }: ProgressBarProps) {
  return (
    <View aria-hidden className="h-1.5 overflow-hidden rounded-full bg-surfaceRaised">
      <View
        className="h-full rounded-full"
        style={{ width: `${fraction * 100}%`, backgroundColor: colors[color] }}
      />
    </View>
  );
}
