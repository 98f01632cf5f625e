import { View } from 'react-native';

import type { ColorToken } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  color?: ColorToken;
  icon?: IconName;
  testID?: string;
}

export function Pill({ label, color = 'accent', icon, testID }: PillProps) {
  return (
    <View className="flex-row items-center gap-1 rounded-full bg-surfaceRaised px-2.5 py-1">
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text testID={testID} variant="captionStrong" color={color} maxScale={1.6}>
        {label}
      </Text>
    </View>
  );
}
