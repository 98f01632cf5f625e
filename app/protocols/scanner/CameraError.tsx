import { ScrollView } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useServices } from '@/hooks/useServices';

const EXPLANATIONS = {
  denied: {
    icon: 'camera-outline',
    title: 'Camera access is off',
    message:
      'Meniscus needs permission to read the code on your computer’s screen. No picture is saved or sent anywhere.',
  },
  unavailable: {
    icon: 'videocam-off-outline',
    title: 'No camera available',
    message: 'This device has none, it’s switched off, or another app is using it.',
  },
} as const;

export function CameraError({ status, onRetry }: { status: keyof typeof EXPLANATIONS; onRetry(): void }) {
  const { systemSettings } = useServices();
  return (
    <ScrollView contentContainerClassName="grow justify-center pb-12">
      <EmptyState {...EXPLANATIONS[status]}>
        {status === 'unavailable' && <Button label="Try again" icon="refresh" onPress={onRetry} />}
        <Button
          label="Open settings"
          icon="settings-outline"
          variant={status === 'denied' ? 'primary' : 'secondary'}
          onPress={() => systemSettings.openSettings()}
        />
      </EmptyState>
    </ScrollView>
  );
}
