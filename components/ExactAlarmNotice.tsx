import { useSyncExternalStore } from 'react';

import { useServices } from '@/hooks/useServices';

import { SettingWarning } from './SettingWarning';

/** Renders nothing unless Android refuses exact alarms. It checks again on each return to the app. */
export function ExactAlarmNotice() {
  const { exactAlarms, lifecycle } = useServices();
  const isAllowed = useSyncExternalStore(lifecycle.subscribe, exactAlarms.isAllowed);
  if (isAllowed) return null;
  return (
    <SettingWarning
      icon="alarm-outline"
      title="Timers may ring late"
      message="Allow “Alarms & reminders” so that they ring on time in the background."
      buttonLabel="Allow alarms"
      onPress={exactAlarms.openSettings}
    />
  );
}
