import { View } from 'react-native';

import { ListRow } from '@/components/ListRow';
import type { TimeLabels } from '@/hooks/useTimeLabels';
import { formatCount } from '@/lib/formatCount';
import type { Run } from '@/lib/run/run';
import { summarizeRun } from '@/lib/run/summarizeRun';
import { formatDuration } from '@/lib/time/duration';

import { RUN_STATES } from '../runStates';

interface PastRunRowProps {
  run: Run;
  timeLabels: TimeLabels;
  onOpen(runId: string): void;
}

export function PastRunRow({ run, timeLabels: { formatTimestamp }, onOpen }: PastRunRowProps) {
  const { label, icon, color } = RUN_STATES[run.state];
  const details = [
    label,
    formatDuration(summarizeRun(run.protocol, run).durationSec),
    ...(run.notes.length > 0 ? [formatCount(run.notes.length, 'note')] : []),
  ];
  return (
    <View className="pb-2">
      <ListRow
        icon={icon}
        iconColor={color}
        title={formatTimestamp(run.startedAt)}
        subtitle={details.join(' · ')}
        onPress={() => onOpen(run.id)}
      />
    </View>
  );
}
