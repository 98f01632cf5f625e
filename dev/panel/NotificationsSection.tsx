import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useStores } from '@/hooks/useStores';
import type { NotificationRequest } from '@/lib/timer/notification';

import { PanelSection, type SectionProps } from './PanelSection';

const MAX_ROW_COUNT = 5;
const PERMISSION_LABELS = { undetermined: 'Not asked yet', granted: 'Allowed', denied: 'Denied' };

function FireTime({ request }: { request: NotificationRequest }) {
  return (
    <Text variant="caption" color="textMuted" isNumeric>
      {new Date(request.fireTime).toLocaleTimeString()}
    </Text>
  );
}

export function NotificationsSection({ services: { notifications } }: SectionProps) {
  const { notificationPermission } = useStores();
  const { permission, scheduled, delivered } = useStore(notifications.store);
  const togglePermission = () => {
    notifications.store.setState({ permission: permission === 'denied' ? 'granted' : 'denied' });
    // A phone would return from its settings to the app, which reads the permission again.
    void notificationPermission.refreshPermission();
  };
  return (
    <PanelSection title="Notifications">
      <View className="flex-row items-center justify-between">
        <Text variant="label">{PERMISSION_LABELS[permission]}</Text>
        <Button
          label={permission === 'denied' ? 'Allow notifications' : 'Deny notifications'}
          variant="secondary"
          size="small"
          onPress={togglePermission}
        />
      </View>
      <Text variant="captionStrong" color="textMuted">{`${scheduled.length} scheduled`}</Text>
      {scheduled.slice(0, MAX_ROW_COUNT).map((request) => (
        <View key={request.timerId} className="flex-row items-center gap-2 px-3">
          <Icon name="time-outline" size={16} color="textMuted" />
          <Text variant="caption" numberOfLines={1} className="flex-1">
            {request.title}
          </Text>
          <FireTime request={request} />
        </View>
      ))}
      <Text variant="captionStrong" color="textMuted">{`${delivered.length} delivered`}</Text>
      {delivered.slice(0, MAX_ROW_COUNT).map((request) => (
        <Touchable
          key={request.timerId}
          className="flex-row items-center gap-2 rounded-xl bg-surfaceRaised px-3 py-2"
          onPress={() => notifications.tapNotification(request.timerId)}
        >
          <Icon name="notifications" size={16} color="accent" />
          <View className="flex-1">
            <Text variant="label">{request.title}</Text>
            <Text variant="caption" color="textMuted">
              {request.body}
            </Text>
          </View>
          <FireTime request={request} />
        </Touchable>
      ))}
    </PanelSection>
  );
}
