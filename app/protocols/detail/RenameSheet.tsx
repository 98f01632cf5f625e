import { useState } from 'react';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/overlay/Sheet';
import { TextField } from '@/components/TextField';
import { useStores } from '@/hooks/useStores';
import { isWithinLength, MAX_NAME_LENGTH } from '@/lib/protocol/limits';
import type { Protocol } from '@/lib/protocol/protocol';
import { describeProtocolError } from '@/lib/protocol/protocolError';

interface RenameSheetProps {
  protocol: Protocol;
  onClose(): void;
}

function findTitleError(title: string): string | undefined {
  if (title === '') return 'Enter a title';
  return isWithinLength(title, MAX_NAME_LENGTH) ? undefined : describeProtocolError({ code: 'titleTooLong' });
}

function RenameForm({ protocol, onClose }: RenameSheetProps) {
  const { protocols } = useStores();
  const [text, setText] = useState(protocol.title);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const errorMessage = findTitleError(text.trim());
  const saveTitle = () => {
    setIsSubmitted(true);
    if (errorMessage) return;
    protocols.renameProtocol(protocol, text.trim());
    onClose();
  };
  return (
    <>
      <TextField
        autoFocus
        selectTextOnFocus
        label="Title"
        returnKeyType="done"
        value={text}
        errorMessage={isSubmitted ? errorMessage : undefined}
        onChangeText={setText}
        onSubmitEditing={saveTitle}
      />
      <Button label="Save" onPress={saveTitle} />
    </>
  );
}

export function RenameSheet(props: RenameSheetProps) {
  return (
    <Sheet title="Rename protocol" onClose={props.onClose}>
      <RenameForm {...props} />
    </Sheet>
  );
}
