import { useStore } from 'zustand';

import { SettingWarning } from '@/components/SettingWarning';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';

/** Renders nothing unless the notification permission is denied. */
export function PermissionNotice() {
  const { systemSettings } = useServices();
  const isDenied = useStore(useStores().notificationPermission, ({ status }) => status === 'denied');
  if (!isDenied) return null;
  return (
    <SettingWarning
      icon="notifications-off-outline"
      title="Notifications are off"
      message="Timers still run, but will not ring in the background."
      buttonLabel="Open settings"
      onPress={systemSettings.openSettings}
    />
  );
}
