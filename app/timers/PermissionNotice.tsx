import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { Text } from '@/components/Text';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';
import { useIsLargeText } from '@/hooks/useViewport';

/** Renders nothing unless the notification permission is denied. */
export function PermissionNotice() {
  const { systemSettings } = useServices();
  const isDenied = useStore(useStores().notificationPermission, ({ status }) => status === 'denied');
  const isLargeText = useIsLargeText();
  if (!isDenied) return null;
  return (
    <Card className="gap-3 p-3.5">
      <View className="flex-row items-center gap-3">
        {!isLargeText && <IconBadge icon="notifications-off-outline" color="warning" />}
        <View className="flex-1">
          <Text variant="label" color="warning" maxScale={1.6}>
            Notifications are off
          </Text>
          <Text variant="caption" color="textMuted" maxScale={1.6}>
            Timers still run, but will not ring in the background.
          </Text>
        </View>
      </View>
      <Button
        label="Open settings"
        variant="secondary"
        size="small"
        maxScale={1.6}
        onPress={systemSettings.openSettings}
      />
    </Card>
  );
}
