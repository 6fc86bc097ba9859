import {useState, type ReactElement} from 'react';

import {useServiceContext} from '../../../context/ServiceProvider';
import {MAX_NOTE_TITLE_LENGTH, noteTitleSchema} from '../../../domain/inputSchemas';
import {createNote, renameNote} from '../../../services/notes';
import type {Note} from '../../../types/entities';
import {NameFormSheet} from '../shared/NameFormSheet';

const TITLE_FIELD = {
  label: 'Title',
  placeholder: 'For example, Midterm or Chapter 4',
  schema: noteTitleSchema,
  maxLength: MAX_NOTE_TITLE_LENGTH,
};

interface NoteFormSheetProps {
  subjectId: string;
  /** The note to rename; leave out to create one. */
  note?: Note;
  onCreated?(noteId: string, title: string): void;
}

export function NoteFormSheet({subjectId, note, onCreated}: NoteFormSheetProps): ReactElement {
  const context = useServiceContext();
  const initialTitle = note?.title ?? '';
  const [title, setTitle] = useState(initialTitle);

  async function saveNote() {
    if (note) {
      await renameNote(context, note.id, title);
    } else {
      const noteId = await createNote(context, subjectId, title);
      onCreated?.(noteId, title.trim());
    }
  }

  return (
    <NameFormSheet
      title={note ? 'Rename note' : 'New note'}
      field={TITLE_FIELD}
      name={title}
      onNameChange={setTitle}
      autoFocus
      hasChanges={title.trim() !== initialTitle}
      onSave={saveNote}
    />
  );
}
