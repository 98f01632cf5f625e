import { View } from 'react-native';

import { formatDuration } from '@/lib/time/duration';
import { getTimerColor } from '@/lib/timer/describeTimer';
import type { QuickPreset } from '@/lib/timer/preset';

import { CardStrip, TouchableCard } from '../Card';
import { Text } from '../Text';
import type { TouchableProps } from '../Touchable';

export function PresetTile({ preset, ...props }: Omit<TouchableProps, 'children'> & { preset: QuickPreset }) {
  return (
    <TouchableCard className="min-h-[76px] grow" {...props}>
      <CardStrip color={getTimerColor(preset)} />
      <View className="grow justify-center px-3 py-2">
        <Text variant="label">{preset.name}</Text>
        <Text variant="caption" color="textMuted">
          {formatDuration(preset.durationSec)}
        </Text>
      </View>
    </TouchableCard>
  );
}
