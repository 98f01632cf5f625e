import { clsx } from 'clsx';
import { View } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { useSettings } from '@/hooks/useSettings';
import { useStores } from '@/hooks/useStores';

/** The whole row is the switch, since the system's is too small a target in gloves. */
export function HapticsRow() {
  const { settings } = useStores();
  const { haptics } = useSettings();
  const toggleHaptics = () => {
    settings.updateSettings({ haptics: !haptics });
    settings.playHaptic('success');
  };
  const indicator = (
    <View
      className={clsx(
        'w-[54px] rounded-full p-[3px]',
        haptics ? 'items-end bg-primary' : 'items-start bg-textMuted/60',
      )}
    >
      <View className="size-[26px] rounded-full bg-text" />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={haptics}
      icon="phone-portrait-outline"
      title="Haptics"
      trailing={indicator}
      onPress={toggleHaptics}
    />
  );
}
