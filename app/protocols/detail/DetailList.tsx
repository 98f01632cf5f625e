import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { SectionLabel } from '@/components/SectionLabel';
import { useTimeLabels } from '@/hooks/useTimeLabels';
import type { Protocol, Step } from '@/lib/protocol/protocol';
import type { Run } from '@/lib/run/run';

import { ActionList } from '../ActionList';
import { ProtocolHeading } from '../ProtocolHeading';
import { StepCard } from '../StepCard';
import { PastRunRow } from './PastRunRow';

const COLLAPSED_RUN_COUNT = 2;

type Row =
  | { type: 'label'; key: string }
  | { type: 'run'; key: string; run: Run }
  | { type: 'toggle'; key: string }
  | { type: 'step'; key: string; step: Step };

function buildRows(steps: readonly Step[], pastRuns: readonly Run[], isExpanded: boolean): Row[] {
  const rows: Row[] = pastRuns.length > 0 ? [{ type: 'label', key: 'Past runs' }] : [];
  for (const run of isExpanded ? pastRuns : pastRuns.slice(0, COLLAPSED_RUN_COUNT)) {
    rows.push({ type: 'run', key: `run-${run.id}`, run });
  }
  if (pastRuns.length > COLLAPSED_RUN_COUNT) rows.push({ type: 'toggle', key: 'toggle' });
  rows.push({ type: 'label', key: 'Steps' });
  for (const step of steps) rows.push({ type: 'step', key: `step-${step.index}`, step });
  return rows;
}

interface DetailListProps {
  protocol: Protocol;
  /** Newest first. */
  pastRuns: readonly Run[];
  actions: ReactNode;
  onOpenRun(runId: string): void;
}

export function DetailList({ protocol, pastRuns, actions, onOpenRun }: DetailListProps) {
  const timeLabels = useTimeLabels();
  const [isExpanded, setIsExpanded] = useState(false);

  const renderRow = ({ item: row }: { item: Row }) => {
    switch (row.type) {
      case 'label':
        return (
          <View className="py-2">
            <SectionLabel>{row.key}</SectionLabel>
          </View>
        );
      case 'run':
        return <PastRunRow run={row.run} timeLabels={timeLabels} onOpen={onOpenRun} />;
      case 'toggle':
        return (
          <Button
            label={isExpanded ? 'Show fewer' : `Show all ${pastRuns.length} runs`}
            trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
            variant="plain"
            size="small"
            onPress={() => setIsExpanded(!isExpanded)}
          />
        );
      case 'step':
        return <StepCard step={row.step} />;
    }
  };

  return (
    <ActionList
      data={buildRows(protocol.steps, pastRuns, isExpanded)}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={renderRow}
      ListHeaderComponent={
        <View className="pb-2">
          <ProtocolHeading
            protocol={protocol}
            caption={`Imported ${timeLabels.formatRelativeDate(protocol.importedAt)}`}
          />
        </View>
      }
      actions={actions}
    />
  );
}
