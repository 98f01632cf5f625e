import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { EmptyState } from '@/components/EmptyState';
import { Dialog } from '@/components/overlay/Dialog';
import { useTapDebounce } from '@/components/overlay/TapDebounce';
import { StackScreen } from '@/components/StackScreen';
import { TimerChipStrip } from '@/components/timers/TimerChipStrip';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useRetainedValue } from '@/hooks/useRetainedValue';
import { useProtocolDataStatus } from '@/hooks/useRuns';
import { useStores } from '@/hooks/useStores';
import { useHiddenTabBar } from '@/hooks/useTabBar';
import { findActiveRun } from '@/lib/run/run';

import { LoadingIndicator } from '../LoadingIndicator';
import type { ProtocolsScreenProps } from '../routes';
import { CurrentStep } from './CurrentStep';
import { NoteSheet } from './NoteSheet';
import { RunControls } from './RunControls';
import { RunHeader } from './RunHeader';
import { StepListSheet } from './StepListSheet';

export function RunScreen({ navigation }: ProtocolsScreenProps<'run'>) {
  const { runs } = useStores();
  const isLoading = useProtocolDataStatus() === 'loading';
  // A run that has ended stays in view while its summary opens.
  const run = useRetainedValue(useStore(runs, ({ records }) => findActiveRun(records)));
  const [overlay, setOverlay] = useState<'note' | 'steps' | 'abandon' | null>(null);
  const insets = useSafeAreaInsets();
  useHiddenTabBar();
  useKeepAwake();
  useTapDebounce();

  const closeOverlay = () => setOverlay(null);
  const endRun = (state: 'finished' | 'abandoned') => {
    const runId = runs.getActiveRun()?.id;
    if (runId === undefined) return;
    runs.endActiveRun(state);
    navigation.replace('summary', { runId });
  };

  const step = run?.protocol.steps[run.currentStep];
  if (isLoading || !run || !step) {
    return (
      <StackScreen title="Run">
        {isLoading ? (
          <LoadingIndicator />
        ) : (
          <EmptyState
            icon="play-outline"
            title="No protocol running"
            message="Open a protocol and tap Start run."
          />
        )}
      </StackScreen>
    );
  }

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: Math.max(insets.bottom, 16) }}
    >
      <RunHeader
        title={run.protocol.title}
        stepIndex={run.currentStep}
        stepCount={run.protocol.steps.length}
        onLeave={() => navigation.popTo('protocols')}
        onOpenSteps={() => setOverlay('steps')}
      />
      <TimerChipStrip />
      <CurrentStep run={run} step={step} />
      <RunControls
        step={step}
        isLastStep={run.currentStep === run.protocol.steps.length - 1}
        onOpenNote={() => setOverlay('note')}
        onFinish={() => endRun('finished')}
      />
      {overlay === 'note' && <NoteSheet run={run} onClose={closeOverlay} />}
      {overlay === 'steps' && (
        <StepListSheet run={run} onAbandon={() => setOverlay('abandon')} onClose={closeOverlay} />
      )}
      {overlay === 'abandon' && (
        <Dialog
          title="Abandon this run?"
          message="It can’t be resumed. Its notes are kept and its timers keep running."
          actions={[{ label: 'Abandon', variant: 'danger', onPress: () => endRun('abandoned') }]}
          onClose={closeOverlay}
        />
      )}
    </View>
  );
}
