import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import type { StepSummary } from '@/lib/run/summarizeRun';
import { formatDuration } from '@/lib/time/duration';

import { NoteCard } from '../NoteCard';
import { StepNumber } from '../StepNumber';
import { StepText } from '../StepText';

interface StepRecordProps {
  summary: StepSummary;
  formatTimestamp(timestamp: string): string;
}

export function StepRecord({ summary, formatTimestamp }: StepRecordProps) {
  const { step, firstEnteredAt, visitCount, durationSec, notes } = summary;
  return (
    <Card testID={`step-record-${step.index}`} className="mb-2 gap-2 p-3">
      <View className="flex-row flex-wrap items-center gap-x-2.5">
        <StepNumber stepIndex={step.index} />
        <Text variant="caption" color="textMuted" maxScale={1.6} className="shrink grow">
          {firstEnteredAt === null ? 'Not visited' : formatTimestamp(firstEnteredAt)}
          {visitCount > 1 && ` · ${visitCount} visits`}
        </Text>
        {visitCount > 0 && (
          <Text variant="label" maxScale={1.6}>
            {formatDuration(durationSec)}
          </Text>
        )}
      </View>
      {visitCount > 0 ? <StepText text={step.text} /> : <Text color="textMuted">{step.text}</Text>}
      {notes.map(({ id, text, createdAt }) => (
        <NoteCard key={id} text={text} time={formatTimestamp(createdAt)} />
      ))}
    </Card>
  );
}
