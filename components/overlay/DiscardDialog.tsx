import { Dialog } from './Dialog';

export function DiscardDialog({ onDiscard, onClose }: { onDiscard(): void; onClose(): void }) {
  return (
    <Dialog
      title="Discard changes?"
      message="What you typed has not been saved."
      actions={[{ label: 'Discard', variant: 'danger', onPress: onDiscard }]}
      cancelLabel="Keep editing"
      onClose={onClose}
    />
  );
}
