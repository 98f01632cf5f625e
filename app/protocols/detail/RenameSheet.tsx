import { useStores } from '@/hooks/useStores';
import { isWithinLength, MAX_NAME_LENGTH } from '@/lib/protocol/limits';
import type { Protocol } from '@/lib/protocol/protocol';
import { describeProtocolError } from '@/lib/protocol/protocolError';

import { TextEditSheet } from '../TextEditSheet';

function findTitleError(title: string): string | undefined {
  if (title === '') return 'Enter a title';
  return isWithinLength(title, MAX_NAME_LENGTH) ? undefined : describeProtocolError({ code: 'titleTooLong' });
}

export function RenameSheet({ protocol, onClose }: { protocol: Protocol; onClose(): void }) {
  const { protocols } = useStores();
  return (
    <TextEditSheet
      title="Rename protocol"
      label="Title"
      initialText={protocol.title}
      inputProps={{ selectTextOnFocus: true, returnKeyType: 'done' }}
      findError={findTitleError}
      onSave={(title) => protocols.renameProtocol(protocol, title)}
      onClose={onClose}
    />
  );
}
