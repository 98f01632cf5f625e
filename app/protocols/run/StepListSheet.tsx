import { FlashList } from '@shopify/flash-list';
import { clsx } from 'clsx';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/overlay/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useStores } from '@/hooks/useStores';
import { useTextScale, useViewport } from '@/hooks/useViewport';
import { formatCount } from '@/lib/formatCount';
import { joinQuantities } from '@/lib/protocol/joinQuantities';
import { truncateText } from '@/lib/protocol/truncateText';
import type { Step } from '@/lib/protocol/protocol';
import type { Run } from '@/lib/run/run';
import { formatDuration } from '@/lib/time/duration';

import { StepNumber } from '../StepNumber';

const ESTIMATED_ROW_HEIGHT = 92;
const MAX_TEXT_LENGTH = 70;
const CONTENT_STYLE = { paddingHorizontal: 16 };

interface StepOptionProps {
  step: Step;
  isCurrent: boolean;
  noteCount: number;
  onSelect(stepIndex: number): void;
}

function StepOption({ step, isCurrent, noteCount, onSelect }: StepOptionProps) {
  const details = [
    isCurrent && 'Current step',
    step.durationSec !== null && formatDuration(step.durationSec),
    noteCount > 0 && formatCount(noteCount, 'note'),
  ].filter(Boolean);
  return (
    <Touchable
      className={clsx(
        'mb-2 min-h-16 flex-row items-center gap-3 rounded-2xl border px-3 py-2.5',
        isCurrent ? 'border-focus bg-surfaceSelected' : 'border-border bg-surface',
      )}
      onPress={() => onSelect(step.index)}
    >
      <StepNumber stepIndex={step.index} isCurrent={isCurrent} />
      <View className="flex-1 gap-0.5">
        <Text>{joinQuantities(truncateText(step.text, MAX_TEXT_LENGTH))}</Text>
        {details.length > 0 && (
          <Text variant="caption" color={isCurrent ? 'accent' : 'textMuted'}>
            {details.join(' · ')}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

interface StepListSheetProps {
  run: Run;
  onAbandon(): void;
  onClose(): void;
}

export function StepListSheet({ run, onAbandon, onClose }: StepListSheetProps) {
  const { runs } = useStores();
  const { steps } = run.protocol;
  const height = Math.min(steps.length * ESTIMATED_ROW_HEIGHT * useTextScale(), useViewport().height * 0.7);
  const [initialIndex] = useState(Math.max(run.currentStep - 1, 0));
  const jumpToStep = (stepIndex: number) => {
    runs.jumpToStep(stepIndex);
    onClose();
  };
  return (
    <Sheet
      title="Go to a step"
      isScrollable={false}
      footer={<Button label="Abandon run" variant="destructive" onPress={onAbandon} />}
      onClose={onClose}
    >
      <View className="shrink" style={{ height }}>
        <FlashList
          data={steps}
          initialScrollIndex={initialIndex}
          contentContainerStyle={CONTENT_STYLE}
          renderItem={({ item, index }) => (
            <StepOption
              step={item}
              isCurrent={index === run.currentStep}
              noteCount={run.notes.filter(({ stepIndex }) => stepIndex === index).length}
              onSelect={jumpToStep}
            />
          )}
        />
      </View>
    </Sheet>
  );
}
