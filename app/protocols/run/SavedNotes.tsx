import { useState } from 'react';

import { Button } from '@/components/Button';
import { useStores } from '@/hooks/useStores';
import { useTimeLabels } from '@/hooks/useTimeLabels';
import type { Note } from '@/lib/run/run';

import { NoteCard } from '../NoteCard';
import { TextEditSheet } from '../TextEditSheet';

/** Notes of the active run, each of which can be corrected. */
export function SavedNotes({ notes }: { notes: readonly Note[] }) {
  const { runs } = useStores();
  const { formatTime } = useTimeLabels();
  const [editedNote, setEditedNote] = useState<Note | null>(null);
  return (
    <>
      {notes.map((note) => (
        <NoteCard
          key={note.id}
          text={note.text}
          time={formatTime(note.createdAt)}
          action={
            <Button
              label="Edit"
              accessibilityHint={note.text}
              variant="plain"
              size="small"
              maxScale={1.3}
              onPress={() => setEditedNote(note)}
            />
          }
        />
      ))}
      {editedNote && (
        <TextEditSheet
          title="Edit note"
          label={`Written at ${formatTime(editedNote.createdAt)}`}
          initialText={editedNote.text}
          inputProps={{ multiline: true, className: 'h-32' }}
          findError={(text) => (text === '' ? 'Enter the note’s text' : undefined)}
          onSave={(text) => runs.editNote(editedNote.id, text)}
          onClose={() => setEditedNote(null)}
        />
      )}
    </>
  );
}
