import { useState } from 'react';
import { ScrollView, type TextInputProps, View } from 'react-native';

import { Button } from '@/components/Button';
import { DiscardDialog } from '@/components/overlay/DiscardDialog';
import { Sheet } from '@/components/overlay/Sheet';
import { TextField } from '@/components/TextField';

interface TextEditSheetProps {
  title: string;
  label: string;
  initialText: string;
  inputProps: TextInputProps;
  /** Returns the error message for the trimmed text, or undefined if it is valid. */
  findError(text: string): string | undefined;
  /** Receives the trimmed text. `onClose` follows. */
  onSave(text: string): void;
  onClose(): void;
}

function TextEditForm({
  label,
  initialText,
  inputProps,
  findError,
  onSave,
  onClose,
  onDirtyChange,
}: TextEditSheetProps & { onDirtyChange(isDirty: boolean): void }) {
  const [text, setText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const errorMessage = findError(text.trim());
  const changeText = (nextText: string) => {
    setText(nextText);
    onDirtyChange(nextText.trim() !== initialText);
  };
  const saveText = () => {
    setIsSubmitted(true);
    if (errorMessage) return;
    onSave(text.trim());
    onClose();
  };
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="always" contentContainerClassName="px-4 py-1">
        <TextField
          autoFocus
          {...inputProps}
          label={label}
          value={text}
          errorMessage={isSubmitted ? errorMessage : undefined}
          onChangeText={changeText}
          onSubmitEditing={inputProps.multiline ? undefined : saveText}
        />
      </ScrollView>
      <View className="px-4 pt-2">
        <Button label="Save" size="large" onPress={saveText} />
      </View>
    </>
  );
}

/** Edits one saved text, and asks before closing discards a change. */
export function TextEditSheet(props: TextEditSheetProps) {
  const { title, onClose } = props;
  const [isDirty, setIsDirty] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <>
      <Sheet
        title={title}
        isScrollable={false}
        onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
      >
        <TextEditForm {...props} onDirtyChange={setIsDirty} />
      </Sheet>
      {isConfirmingDiscard && (
        <DiscardDialog onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </>
  );
}
