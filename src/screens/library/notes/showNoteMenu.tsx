import {showActionMenu} from '../../../components/overlay/menus';
import {deleteNote} from '../../../services/notes';
import type {ServiceContext} from '../../../services/ServiceContext';
import {openOverlay} from '../../../stores/overlayStore';
import type {Note} from '../../../types/entities';
import {confirmDeletion} from '../shared/confirmDeletion';
import {MoveNoteSheet} from './MoveNoteSheet';
import {NoteFormSheet} from './NoteFormSheet';

export function showNoteMenu(context: ServiceContext, note: Note, questionCount: number): void {
  showActionMenu(note.title, [
    {
      label: 'Rename note',
      icon: 'edit',
      onPress: () => openOverlay(<NoteFormSheet subjectId={note.subjectId} note={note} />),
    },
    {
      label: 'Move to another subject',
      icon: 'drive-file-move-outline',
      onPress: () => openOverlay(<MoveNoteSheet note={note} />),
    },
    {
      label: 'Delete note',
      icon: 'delete-outline',
      isDestructive: true,
      onPress: () =>
        confirmDeletion(note.title, {questionCount}, () => deleteNote(context, note.id)),
    },
  ]);
}
