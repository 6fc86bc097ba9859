import type {ReactElement} from 'react';

import {ListRow} from '../../components/ListRow';
import {SubjectIcon} from '../../components/SubjectIcon';
import {Text} from '../../components/Text';
import {formatAccuracy, getSolvedCount} from '../../domain/attemptCounts';
import type {NoteTotal} from '../../types/studyRecord';

interface NoteTotalRowProps {
  total: NoteTotal;
  onOpenNote(noteId: string): void;
}

export function NoteTotalRow({total, onOpenNote}: NoteTotalRowProps): ReactElement {
  const {note} = total;
  const accuracy = `${formatAccuracy(total)}\u00A0correct`;
  return (
    <ListRow
      title={note?.title ?? 'Deleted notes'}
      subtitle={note ? `${note.subject.name} · ${accuracy}` : accuracy}
      leading={
        note ? (
          <SubjectIcon subject={note.subject} />
        ) : (
          <SubjectIcon subject={{colorKey: 'slate', iconKey: 'book'}} icon="delete-outline" />
        )
      }
      trailing={
        <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={1.3}>
          <Text variant="cardTitle" maxFontSizeMultiplier={1.3}>
            {getSolvedCount(total).toLocaleString('en-GB')}
          </Text>{' '}
          solved
        </Text>
      }
      onPress={note ? () => onOpenNote(note.id) : undefined}
    />
  );
}
