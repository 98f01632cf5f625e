import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { SectionLabel } from '@/components/SectionLabel';
import { StackScreen } from '@/components/StackScreen';
import { useStores } from '@/hooks/useStores';
import { useTimeLabels } from '@/hooks/useTimeLabels';
import { summarizeRun } from '@/lib/run/summarizeRun';

import { ActionList } from '../ActionList';
import type { ProtocolsScreenProps } from '../routes';
import { RunTotals } from './RunTotals';
import { StepRecord } from './StepRecord';

export function SummaryScreen({ route }: ProtocolsScreenProps<'summary'>) {
  const { runs, runExporter } = useStores();
  const run = useStore(runs, ({ records }) => records.findLast(({ id }) => id === route.params.runId));
  const { formatTimestamp } = useTimeLabels();
  if (!run) return null;

  const summary = summarizeRun(run.protocol, run);
  const formatRunTime = (timestamp: string) => formatTimestamp(timestamp, run.startedAt);
  const period = `${formatTimestamp(run.startedAt)} – ${run.finishedAt ? formatRunTime(run.finishedAt) : 'now'}`;

  return (
    <StackScreen title="Run summary">
      <ActionList
        data={summary.steps}
        renderItem={({ item }) => <StepRecord summary={item} formatTimestamp={formatRunTime} />}
        ListHeaderComponent={
          <View className="gap-3 pb-2">
            <RunTotals run={run} summary={summary} period={period} />
            <SectionLabel>Step times and notes</SectionLabel>
          </View>
        }
        actions={
          <Button
            label="Send to desktop"
            icon="share-outline"
            size="large"
            maxScale={1.5}
            className="flex-1"
            onPress={() => runExporter.exportRun(run)}
          />
        }
      />
    </StackScreen>
  );
}
