import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/overlay/Sheet';
import { TextField } from '@/components/TextField';
import { useDeferredClose } from '@/hooks/useDeferredClose';
import { useStores } from '@/hooks/useStores';
import { findUnsavedDraft } from '@/lib/run/noteDraft';
import type { Run } from '@/lib/run/run';

import { SavedNotes } from './SavedNotes';

interface NoteFormProps {
  stepIndex: number;
  initialText: string;
  onClose(): void;
  /** Shown below the text field. */
  children: ReactNode;
}

function NoteForm({ stepIndex, initialText, onClose, children }: NoteFormProps) {
  const { noteDrafts } = useStores();
  const [text, setText] = useState(initialText);
  const [isSaved, setIsSaved] = useState(false);
  useDeferredClose(isSaved, onClose);

  const changeText = (nextText: string) => {
    // A keyboard can deliver a late correction, which would begin a second draft.
    if (isSaved) return;
    setText(nextText);
    noteDrafts.updateDraft(stepIndex, nextText);
  };
  const saveNote = () => {
    noteDrafts.saveDraft();
    setIsSaved(true);
  };

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="always" contentContainerClassName="gap-2 px-4 py-1">
        <TextField
          autoFocus
          multiline
          isLabelHidden
          label="Note"
          placeholder="Type, or tap your keyboard’s microphone to dictate"
          className="h-32"
          value={text}
          onChangeText={changeText}
        />
        {children}
      </ScrollView>
      <View className="px-4 pt-2">
        <Button
          label={isSaved ? 'Saved' : 'Save'}
          icon={isSaved ? 'checkmark' : undefined}
          size="large"
          disabled={text.trim() === ''}
          onPress={saveNote}
        />
      </View>
    </>
  );
}

/** Continues the run's unsaved note, or begins one on the current step. Closing keeps the text as a draft. */
export function NoteSheet({ run, onClose }: { run: Run; onClose(): void }) {
  const { noteDrafts } = useStores();
  // Fixed on opening: the step can change by voice while the user types.
  const [{ stepIndex, text }] = useState(
    () => findUnsavedDraft(noteDrafts.getState().records, run) ?? { stepIndex: run.currentStep, text: '' },
  );
  // Excludes the note that this sheet saves, which would resize the sheet as it closes.
  const [initialNoteCount] = useState(run.notes.length);
  const earlierNotes = run.notes
    .slice(0, initialNoteCount)
    .filter((note) => note.stepIndex === stepIndex)
    .reverse();
  return (
    <Sheet title={`Note on step ${stepIndex + 1}`} isScrollable={false} onClose={onClose}>
      <NoteForm stepIndex={stepIndex} initialText={text} onClose={onClose}>
        <SavedNotes notes={earlierNotes} />
      </NoteForm>
    </Sheet>
  );
}
