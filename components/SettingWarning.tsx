import { View } from 'react-native';

import { useIsLargeText } from '@/hooks/useViewport';

import { Button } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

interface SettingWarningProps {
  icon: IconName;
  title: string;
  message: string;
  buttonLabel: string;
  onPress(): void;
}

/** Warns of a system setting, with a button that opens it. */
export function SettingWarning({ icon, title, message, buttonLabel, onPress }: SettingWarningProps) {
  const isLargeText = useIsLargeText();
  return (
    <Card className="gap-3 p-3.5">
      <View className="flex-row items-center gap-3">
        {!isLargeText && <IconBadge icon={icon} color="warning" />}
        <View className="flex-1">
          <Text variant="label" color="warning" maxScale={1.6}>
            {title}
          </Text>
          <Text variant="caption" color="textMuted" maxScale={1.6}>
            {message}
          </Text>
        </View>
      </View>
      <Button label={buttonLabel} variant="secondary" size="small" maxScale={1.6} onPress={onPress} />
    </Card>
  );
}
