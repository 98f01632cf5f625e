import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';

const MAX_SEGMENT_COUNT = 20;

interface RunHeaderProps {
  title: string;
  stepIndex: number;
  stepCount: number;
  onLeave(): void;
  onOpenSteps(): void;
}

function Segment({ isReached }: { isReached: boolean }) {
  return <View className={`h-1.5 flex-1 rounded-full ${isReached ? 'bg-focus' : 'bg-surfaceRaised'}`} />;
}

export function RunHeader({ title, stepIndex, stepCount, onLeave, onOpenSteps }: RunHeaderProps) {
  return (
    <View className="gap-2.5 px-4 pb-3 pt-2">
      <View className="flex-row items-center gap-3">
        <IconButton
          isFilled
          icon="chevron-down"
          label="Leave run"
          accessibilityHint="The run stays in progress"
          onPress={onLeave}
        />
        <View className="flex-1">
          <Text variant="caption" color="textMuted" maxScale={1.3} numberOfLines={1}>
            {title}
          </Text>
          <Text role="heading" variant="title" maxScale={1.25}>
            {`Step ${stepIndex + 1} of ${stepCount}`}
          </Text>
        </View>
        <IconButton isFilled icon="list" label="All steps" onPress={onOpenSteps} />
      </View>
      {stepCount > MAX_SEGMENT_COUNT ? (
        <ProgressBar fraction={(stepIndex + 1) / stepCount} color="focus" />
      ) : (
        <View aria-hidden className="flex-row gap-1">
          {Array.from({ length: stepCount }, (_, index) => (
            <Segment key={index} isReached={index <= stepIndex} />
          ))}
        </View>
      )}
    </View>
  );
}
