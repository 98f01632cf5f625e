import { useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useStore } from 'zustand';

import { Pill } from '@/components/Pill';
import { useStores } from '@/hooks/useStores';
import { useIsLargeText, useViewport } from '@/hooks/useViewport';
import { formatCount } from '@/lib/formatCount';
import type { Step } from '@/lib/protocol/protocol';
import { fitStepText } from '@/lib/run/fitStepText';
import { findUnsavedDraft } from '@/lib/run/noteDraft';
import type { Run } from '@/lib/run/run';
import { getTimerStartCount } from '@/lib/run/transitions';

import { StepText } from '../StepText';
import { STEP_PADDING, StepScrollView } from './StepScrollView';
import { STEP_TIMER_HEIGHT, StepTimer } from './StepTimer';

/** The step's text, as large as its area allows, with its note count above and its timer below. */
export function CurrentStep({ run, step }: { run: Run; step: Step }) {
  const { width, isWide } = useViewport();
  const isLargeText = useIsLargeText();
  const hasDraft = useStore(
    useStores().noteDrafts,
    ({ records }) => findUnsavedDraft(records, run) !== undefined,
  );
  // The measured area includes the rows that come and go, so that a step change needs no second layout.
  const [areaHeight, setAreaHeight] = useState(0);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`Step ${step.index + 1}. ${step.text}`);
  }, [step]);

  const noteCount = run.notes.filter(({ stepIndex }) => stepIndex === step.index).length;
  const hasNoteRow = noteCount > 0 || hasDraft;
  const noteRowHeight = isLargeText ? 48 : 38;
  const rowHeight = (hasNoteRow ? noteRowHeight : 0) + (step.durationSec === null ? 0 : STEP_TIMER_HEIGHT);
  const fontSize = fitStepText(step.text, {
    width: width - 2 * STEP_PADDING,
    height: areaHeight - rowHeight - 2 * STEP_PADDING,
    minSize: isLargeText ? 34 : 28,
    maxSize: isWide ? 80 : 48,
  });

  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => setAreaHeight(nativeEvent.layout.height)}>
      {hasNoteRow && (
        <View className="flex-row items-end gap-2 px-4" style={{ height: noteRowHeight }}>
          {noteCount > 0 && (
            <Pill icon="create-outline" color="warning" label={formatCount(noteCount, 'note')} />
          )}
          {hasDraft && <Pill icon="ellipsis-horizontal" label="Unsaved note" />}
        </View>
      )}
      <StepScrollView stepIndex={step.index} height={areaHeight - rowHeight}>
        <StepText testID="step-text" text={step.text} variant="display" fontSize={fontSize} />
      </StepScrollView>
      {step.durationSec !== null && (
        <StepTimer
          runId={run.id}
          stepIndex={step.index}
          label={step.timerLabel ?? `Step ${step.index + 1}`}
          durationSec={step.durationSec}
          startCount={getTimerStartCount(run, step.index)}
        />
      )}
    </View>
  );
}
