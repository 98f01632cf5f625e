import { View } from 'react-native';

import { GradientFill } from '@/components/GradientFill';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { formatCount } from '@/lib/formatCount';
import type { Run } from '@/lib/run/run';
import type { RunSummary } from '@/lib/run/summarizeRun';
import { formatDuration } from '@/lib/time/duration';

import { ProtocolTitle } from '../ProtocolTitle';
import { RUN_STATES } from '../runStates';

function Statistic({ icon, label }: { icon: IconName; label: string }) {
  return (
    <View className="flex-row items-center gap-1 rounded-full bg-background/30 px-2.5 py-1">
      <Icon name={icon} size={14} />
      <Text variant="captionStrong" maxScale={1.6}>
        {label}
      </Text>
    </View>
  );
}

interface RunTotalsProps {
  run: Run;
  summary: RunSummary;
  period: string;
}

export function RunTotals({
  run,
  summary: { durationSec, visitedStepCount, steps },
  period,
}: RunTotalsProps) {
  const { icon, label } = RUN_STATES[run.state];
  const stepCount = formatCount(steps.length, 'step');
  return (
    <View className="gap-3 overflow-hidden rounded-3xl p-4">
      <GradientFill gradient="result" />
      <View className="gap-0.5">
        <ProtocolTitle title={run.protocol.title} />
        <Text variant="caption" maxScale={1.6}>
          {period}
        </Text>
      </View>
      <View>
        <Text variant="caption" maxScale={1.6}>
          Duration
        </Text>
        <Text testID="run-duration" variant="display">
          {formatDuration(durationSec)}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        <Statistic icon={icon} label={label} />
        <Statistic
          icon="list"
          label={visitedStepCount < steps.length ? `${visitedStepCount} of ${stepCount}` : stepCount}
        />
        <Statistic icon="create-outline" label={formatCount(run.notes.length, 'note')} />
      </View>
    </View>
  );
}
