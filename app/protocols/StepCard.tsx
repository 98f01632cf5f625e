import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import type { Step } from '@/lib/protocol/protocol';
import { formatDuration } from '@/lib/time/duration';

import { StepNumber } from './StepNumber';
import { StepText } from './StepText';

export function StepCard({ step }: { step: Step }) {
  return (
    <Card className="mb-2 flex-row items-start gap-3 p-3">
      <StepNumber stepIndex={step.index} />
      <View className="flex-1 gap-2 pt-[3px]">
        <StepText text={step.text} />
        {step.durationSec !== null && (
          <View className="flex-row items-center gap-2">
            <Pill icon="timer-outline" color="warning" label={formatDuration(step.durationSec)} />
            <Text variant="caption" color="textMuted" numberOfLines={1} className="flex-1">
              {step.timerLabel}
            </Text>
          </View>
        )}
      </View>
    </Card>
  );
}
