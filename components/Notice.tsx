import { View } from 'react-native';

import type { ColorToken } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export const TONES = {
  success: { icon: 'checkmark-circle', color: 'success' },
  info: { icon: 'information-circle-outline', color: 'textMuted' },
  warning: { icon: 'warning-outline', color: 'warning' },
  error: { icon: 'alert-circle-outline', color: 'dangerText' },
} satisfies Record<string, { icon: IconName; color: ColorToken }>;

interface NoticeProps {
  tone?: keyof typeof TONES;
  children: string;
}

/** One line of information, warning or error, with an icon so that colour is not its only signal. */
export function Notice({ tone = 'info', children }: NoticeProps) {
  const { icon, color } = TONES[tone];
  return (
    <View role={tone === 'error' ? 'alert' : undefined} className="flex-row items-center gap-2">
      <Icon name={icon} size={17} color={color} />
      <Text variant="caption" color={color} maxScale={1.6} className="flex-1">
        {children}
      </Text>
    </View>
  );
}
