import { clsx } from 'clsx';
import { View } from 'react-native';

import { Text } from '@/components/Text';

export function StepNumber({ stepIndex, isCurrent = false }: { stepIndex: number; isCurrent?: boolean }) {
  return (
    <View
      className={clsx(
        'h-7 min-w-7 items-center justify-center rounded-full px-1.5',
        isCurrent ? 'bg-primary' : 'bg-surfaceRaised',
      )}
    >
      <Text variant="captionStrong" isNumeric maxScale={1.3}>
        {stepIndex + 1}
      </Text>
    </View>
  );
}
