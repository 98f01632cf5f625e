import { useStore } from 'zustand';

import { Dialog } from '@/components/overlay/Dialog';
import { useStores } from '@/hooks/useStores';
import { formatCount } from '@/lib/formatCount';
import type { Protocol } from '@/lib/protocol/protocol';
import { findActiveRun } from '@/lib/run/run';

interface DeleteProtocolDialogProps {
  protocol: Protocol;
  onDeleted?(): void;
  onClose(): void;
}

export function DeleteProtocolDialog({ protocol, onDeleted, onClose }: DeleteProtocolDialogProps) {
  const { protocols, runs, toasts } = useStores();
  const ownRuns = useStore(runs, ({ records }) => records).filter(
    ({ protocolId }) => protocolId === protocol.id,
  );
  const runClause = ownRuns.length > 0 ? ` and its ${formatCount(ownRuns.length, 'run')}` : '';
  const activeClause = findActiveRun(ownRuns) ? 'A run is in progress. ' : '';
  const deleteProtocol = () => {
    protocols.deleteProtocol(protocol.id);
    toasts.showToast({ message: 'Protocol deleted' });
    onDeleted?.();
  };
  return (
    <Dialog
      title="Delete this protocol?"
      message={`${activeClause}Deleting removes “${protocol.title}”${runClause}, and can’t be undone.`}
      actions={[{ label: 'Delete', variant: 'danger', onPress: deleteProtocol }]}
      onClose={onClose}
    />
  );
}
