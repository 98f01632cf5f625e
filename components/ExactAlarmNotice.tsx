import { useSyncExternalStore } from 'react';

import { useServices } from '@/hooks/useServices';

import { Button } from './Button';
import { Card } from './Card';
import { Notice } from './Notice';

/** Renders nothing unless Android refuses exact alarms. It checks again on each return to the app. */
export function ExactAlarmNotice() {
  const { exactAlarms, lifecycle } = useServices();
  const isAllowed = useSyncExternalStore(lifecycle.subscribe, exactAlarms.isAllowed);
  if (isAllowed) return null;
  return (
    <Card className="gap-3 p-3.5">
      <Notice tone="warning">
        Timers may ring minutes late. Allow “Alarms & reminders” for Meniscus to fix this.
      </Notice>
      <Button
        label="Allow alarms"
        variant="secondary"
        size="small"
        onPress={() => void exactAlarms.openSettings()}
      />
    </Card>
  );
}
