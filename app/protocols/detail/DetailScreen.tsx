import { useState } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Dialog } from '@/components/overlay/Dialog';
import { StackScreen } from '@/components/StackScreen';
import { useRetainedValue } from '@/hooks/useRetainedValue';
import { useRunsWhileFocused } from '@/hooks/useRuns';
import { useStores } from '@/hooks/useStores';
import { findActiveRun } from '@/lib/run/run';

import { DeleteProtocolDialog } from '../DeleteProtocolDialog';
import type { ProtocolsScreenProps } from '../routes';
import { DetailList } from './DetailList';
import { RenameSheet } from './RenameSheet';

export function DetailScreen({ navigation, route }: ProtocolsScreenProps<'detail'>) {
  const { protocolId } = route.params;
  const { protocols, runs } = useStores();
  // A deleted protocol stays in view while its screen closes.
  const protocol = useRetainedValue(
    useStore(protocols, ({ records }) => records.find(({ id }) => id === protocolId)),
  );
  const allRuns = useRunsWhileFocused();
  const [overlay, setOverlay] = useState<'rename' | 'delete' | 'abandon' | null>(null);
  if (!protocol) return null;

  const activeRun = findActiveRun(allRuns);
  const isRunning = activeRun?.protocolId === protocolId;
  const closeOverlay = () => setOverlay(null);
  const openRun = () => navigation.navigate('run');
  const startRun = () => {
    runs.startRun(protocol);
    openRun();
  };
  const requestRun = () => {
    // A bounced tap arrives while the run is opening.
    if (!navigation.isFocused()) return;
    if (activeRun) setOverlay('abandon');
    else startRun();
  };

  return (
    <StackScreen
      title="Protocol"
      actions={
        <>
          <IconButton icon="create-outline" label="Rename" onPress={() => setOverlay('rename')} />
          <IconButton icon="trash-outline" label="Delete" onPress={() => setOverlay('delete')} />
        </>
      }
    >
      <DetailList
        protocol={protocol}
        pastRuns={allRuns.filter((run) => run.protocolId === protocolId && run.state !== 'active').reverse()}
        onOpenRun={(runId) => navigation.navigate('summary', { runId })}
        actions={
          <>
            <Button
              label="Start run"
              icon={isRunning ? undefined : 'play'}
              variant={isRunning ? 'secondary' : 'primary'}
              size="large"
              maxScale={1.5}
              className="flex-1"
              onPress={requestRun}
            />
            {isRunning && (
              <Button
                label="Resume"
                icon="play"
                size="large"
                maxScale={1.5}
                className="flex-1"
                onPress={openRun}
              />
            )}
          </>
        }
      />
      {overlay === 'rename' && <RenameSheet protocol={protocol} onClose={closeOverlay} />}
      {overlay === 'delete' && (
        <DeleteProtocolDialog
          protocol={protocol}
          onDeleted={() => navigation.goBack()}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'abandon' && activeRun && (
        <Dialog
          title="Abandon the current run?"
          message={`“${activeRun.protocol.title}” is on step ${activeRun.currentStep + 1} of ${activeRun.protocol.steps.length}. Its notes are kept and its timers keep running.`}
          actions={[{ label: 'Abandon and start', variant: 'danger', onPress: startRun }]}
          onClose={closeOverlay}
        />
      )}
    </StackScreen>
  );
}
