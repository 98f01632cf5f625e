import Ionicons from '@expo/vector-icons/Ionicons';

import { colors, type ColorToken } from '@/lib/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** A decorative icon. The control around it carries the label. */
export function Icon({ name, size = 22, color = 'text' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
