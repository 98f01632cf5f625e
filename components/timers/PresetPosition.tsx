import { View } from 'react-native';

import { useStores } from '@/hooks/useStores';
import { usePresets } from '@/hooks/useTimers';

import { IconButton } from '../IconButton';
import { Text } from '../Text';

const MOVES = [
  { offset: -1, icon: 'arrow-back', label: 'Move earlier' },
  { offset: 1, icon: 'arrow-forward', label: 'Move later' },
] as const;

/** Moves a preset in the grid. Each move takes effect at once. */
export function PresetPosition({ presetId }: { presetId: string }) {
  const { movePreset } = useStores().presets;
  const presets = usePresets();
  const index = presets.findIndex(({ id }) => id === presetId);
  return (
    <View className="flex-row items-center gap-2 pl-1">
      <Text aria-live="polite" variant="label" maxScale={1.5} className="flex-1">
        {index === -1 ? 'Deleted' : `Position ${index + 1} of ${presets.length}`}
      </Text>
      {MOVES.map(({ offset, ...buttonProps }) => (
        <IconButton
          key={offset}
          {...buttonProps}
          isFilled={index + offset in presets}
          disabled={!(index + offset in presets)}
          className="w-14"
          onPress={() => movePreset(presetId, offset)}
        />
      ))}
    </View>
  );
}
