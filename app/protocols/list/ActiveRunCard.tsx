import { View } from 'react-native';

import { TouchableCard } from '@/components/Card';
import { GradientFill } from '@/components/GradientFill';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/hooks/useViewport';
import type { Run } from '@/lib/run/run';

export function ActiveRunCard({ run, onResume }: { run: Run; onResume(): void }) {
  const isLargeText = useIsLargeText();
  const { title, steps } = run.protocol;
  const position = `step ${run.currentStep + 1} of ${steps.length}`;
  return (
    <TouchableCard
      aria-label="Resume"
      accessibilityHint={`${title}, ${position}`}
      className="gap-4 p-4"
      onPress={onResume}
    >
      <GradientFill gradient="feature" />
      <View className={isLargeText ? 'gap-3' : 'flex-row items-center justify-between gap-3'}>
        <View className="shrink gap-0.5">
          <Text variant="caption">{`In progress · ${position}`}</Text>
          <Text variant="headline" numberOfLines={2}>
            {title}
          </Text>
        </View>
        <View className="min-h-12 items-center justify-center rounded-full bg-primary px-5">
          <Text variant="label">Resume</Text>
        </View>
      </View>
      <ProgressBar fraction={(run.currentStep + 1) / steps.length} color="text" />
    </TouchableCard>
  );
}
