import {Divider} from '@rneui/themed';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {useOverlay} from '../../../components/overlay/OverlayHost';
import {Sheet} from '../../../components/overlay/Sheet';
import {QueryResult} from '../../../components/QueryResult';
import {SubjectIcon} from '../../../components/SubjectIcon';
import {Text} from '../../../components/Text';
import {useAsyncAction} from '../../../components/useAsyncAction';
import {useServiceContext} from '../../../context/ServiceProvider';
import {useLiveQuery} from '../../../context/useLiveQuery';
import {formatCount} from '../../../domain/formatCount';
import {moveQuestions} from '../../../services/moveQuestions';
import {loadNotesBySubject} from '../../../services/notes';
import {openOverlay} from '../../../stores/overlayStore';
import {showToast} from '../../../stores/toastStore';
import {SPACING} from '../../../theme/tokens';
import type {Note} from '../../../types/entities';
import {NoteFormSheet} from '../notes/NoteFormSheet';

interface MoveQuestionsSheetProps {
  questionIds: string[];
  sourceNote: Note;
  onMoved?(): void;
}

export function MoveQuestionsSheet({
  questionIds,
  sourceNote,
  onMoved,
}: MoveQuestionsSheetProps): ReactElement {
  const context = useServiceContext();
  const {close} = useOverlay();
  const query = useLiveQuery(loadNotesBySubject);
  const countText = formatCount(questionIds.length, 'question');

  const move = useAsyncAction('Couldn’t move', async (noteId: string, title: string) => {
    await moveQuestions(context, questionIds, noteId);
    close();
    showToast(`${countText} moved to ${title}`);
    onMoved?.();
  });

  // The current subject comes first, because most moves stay inside it.
  const isSource = (subjectId: string) => Number(subjectId === sourceNote.subjectId);

  return (
    <Sheet title={`Move ${countText} to`}>
      <QueryResult query={query}>
        {groups =>
          [...groups]
            .sort((first, second) => isSource(second.subject.id) - isSource(first.subject.id))
            .map(({subject, notes}, index) => (
              <View key={subject.id}>
                {index > 0 && <Divider style={styles.divider} />}
                <View style={styles.subject}>
                  <SubjectIcon subject={subject} size={28} />
                  <Text role="heading" variant="cardTitle" style={styles.name}>
                    {subject.name}
                  </Text>
                </View>
                {notes.map(note => (
                  <ListRow
                    key={note.id}
                    title={note.title}
                    subtitle={note.id === sourceNote.id ? 'Current note' : undefined}
                    disabled={note.id === sourceNote.id}
                    leading={<Icon name="description" color="secondaryText" />}
                    onPress={() => move.run(note.id, note.title)}
                  />
                ))}
                <ListRow
                  aria-label={`New note in ${subject.name}`}
                  title="New note"
                  titleColor="primary"
                  leading={<Icon name="add" color="primary" />}
                  onPress={() =>
                    openOverlay(<NoteFormSheet subjectId={subject.id} onCreated={move.run} />)
                  }
                />
              </View>
            ))
        }
      </QueryResult>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  subject: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
  },
  divider: {marginHorizontal: SPACING.lg, marginBottom: SPACING.sm},
  name: {flex: 1},
});
