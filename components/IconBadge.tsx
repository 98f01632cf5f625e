import { View } from 'react-native';

import { colors, type ColorToken } from '@/lib/theme';

import { Icon, type IconName } from './Icon';

const TINT_ALPHA_HEX = '26';

interface IconBadgeProps {
  icon: IconName;
  color?: ColorToken;
  size?: number;
}

/** An icon on a circle tinted with the icon's colour. */
export function IconBadge({ icon, color = 'accent', size = 44 }: IconBadgeProps) {
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: colors[color] + TINT_ALPHA_HEX }}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}
