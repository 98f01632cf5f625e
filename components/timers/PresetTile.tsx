import { View } from 'react-native';

import { useTextScale, useViewport } from '@/hooks/useViewport';
import { formatDuration } from '@/lib/time/duration';
import { getTimerColor } from '@/lib/timer/describeTimer';
import type { QuickPreset } from '@/lib/timer/preset';

import { CardStrip, TouchableCard } from '../Card';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import type { TouchableProps } from '../Touchable';

const MAX_TEXT_SCALE = 1.5;
/** The mean advance width of a letter in a name, in points. */
const LETTER_WIDTH = 8.2;
const MIN_LETTER_COUNT = 9;
/** A tile's padding, border and gap. */
const TILE_SPACING = 34;
const SCREEN_MARGINS = 24;

/** Returns how many tiles fit in a row without breaking the longest word of a name. */
export function usePresetColumnCount(presets: readonly QuickPreset[], maxColumnCount = 6): number {
  const letterWidth = LETTER_WIDTH * Math.min(useTextScale(), MAX_TEXT_SCALE);
  const wordLengths = presets.flatMap(({ name }) => name.split(' ').map((word) => word.length));
  const tileWidth = Math.max(MIN_LETTER_COUNT, ...wordLengths) * letterWidth + TILE_SPACING;
  const columnCount = Math.floor((useViewport().width - SCREEN_MARGINS) / tileWidth);
  return Math.max(1, Math.min(columnCount, maxColumnCount));
}

interface PresetTileProps extends Omit<TouchableProps, 'children'> {
  preset: QuickPreset;
  /** Shown in the corner, while a tap does something other than start the preset. */
  icon?: IconName;
}

export function PresetTile({ preset, icon, ...props }: PresetTileProps) {
  return (
    <TouchableCard className="min-h-[76px] grow" {...props}>
      <CardStrip color={getTimerColor(preset)} />
      <View className="grow justify-center px-3 py-2">
        <Text variant="label" maxScale={MAX_TEXT_SCALE}>
          {preset.name}
        </Text>
        <Text variant="caption" color="textMuted" maxScale={MAX_TEXT_SCALE}>
          {formatDuration(preset.durationSec)}
        </Text>
      </View>
      {icon && (
        <View className="absolute bottom-1 right-1 rounded-full bg-primary p-1">
          <Icon name={icon} size={15} />
        </View>
      )}
    </TouchableCard>
  );
}
