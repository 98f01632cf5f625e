import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <View className="w-full max-w-sm items-center gap-2 self-center px-4 py-6">
      <IconBadge icon={icon} size={68} />
      <Text variant="headline" className="mt-2 text-center">
        {title}
      </Text>
      <Text color="textMuted" className="text-center">
        {message}
      </Text>
      {children && <View className="mt-3 gap-2 self-stretch">{children}</View>}
    </View>
  );
}
