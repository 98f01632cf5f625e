import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '@/hooks/useViewport';
import type { ColorToken } from '@/lib/theme';

import { Card, TouchableCard } from './Card';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import type { TouchableProps } from './Touchable';

const ROW_CLASS_NAME = 'min-h-[68px] grow flex-row items-center gap-3 px-3.5 py-2.5';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  iconColor?: ColorToken;
  title: string;
  subtitle?: string;
  /** Replaces the chevron of a row that has `onPress`. */
  trailing?: ReactNode;
}

/** A card with a round icon and a title. It is a control if it has `onPress`. */
export function ListRow({ icon, iconColor, title, subtitle, trailing, ...props }: ListRowProps) {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {!isLargeText && <IconBadge icon={icon} color={iconColor} />}
      <View className="flex-1">
        <Text variant={trailing || !props.onPress ? 'label' : 'heading'}>{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing ?? (props.onPress && <Icon name="chevron-forward" size={20} color="textMuted" />)}
    </>
  );
  if (!props.onPress) return <Card className={ROW_CLASS_NAME}>{content}</Card>;
  return (
    <TouchableCard className={ROW_CLASS_NAME} {...props}>
      {content}
    </TouchableCard>
  );
}
