import type {ReactElement} from 'react';
import {FlatList, StyleSheet} from 'react-native';

import {EmptyState} from '../../components/EmptyState';
import {Header} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {QueryResult} from '../../components/QueryResult';
import {Screen} from '../../components/Screen';
import {useContentStyle} from '../../components/ScrollBody';
import {SectionTitle} from '../../components/SectionTitle';
import {useServiceContext} from '../../context/ServiceProvider';
import type {ScreenProps} from '../../navigation/types';
import {loadSubjectDetail} from '../../services/libraryDetails';
import {openOverlay} from '../../stores/overlayStore';
import {SPACING} from '../../theme/tokens';
import {NoteCard} from './notes/NoteCard';
import {NoteFormSheet} from './notes/NoteFormSheet';
import {NoteSortButton} from './notes/NoteSortButton';
import {SubjectOverview} from './notes/SubjectOverview';
import {useEntityQuery} from './shared/useEntityQuery';
import {showSubjectMenu} from './subjects/showSubjectMenu';

export function NotesScreen({navigation, route}: ScreenProps<'Notes'>): ReactElement {
  const {subjectId} = route.params;
  const context = useServiceContext();
  const contentStyle = useContentStyle('floatingButton');
  const query = useEntityQuery(loadSubjectDetail, subjectId);
  const detail = query.data;
  const openNoteForm = () => openOverlay(<NoteFormSheet subjectId={subjectId} />);

  return (
    <Screen
      header={
        <Header title={detail?.subject.name ?? ''}>
          {detail && (
            <IconButton
              icon="more-vert"
              label="Subject options"
              onPress={() => showSubjectMenu(context, detail.subject)}
            />
          )}
        </Header>
      }
      floatingButton={
        detail?.notes.length ? {title: 'Note', label: 'Add note', onPress: openNoteForm} : undefined
      }
    >
      <QueryResult query={query}>
        {({subject, notes, sortOrder}) =>
          notes.length === 0 ? (
            <EmptyState
              icon="description"
              title="Add your first note"
              message="A note holds the questions you missed in one exam, workbook or chapter."
              action={{title: 'Add note', icon: 'add', onPress: openNoteForm}}
            />
          ) : (
            <FlatList
              data={notes}
              contentContainerStyle={contentStyle}
              ListHeaderComponentStyle={styles.listHeader}
              ListHeaderComponent={
                <>
                  {subject.questionCount > 0 && <SubjectOverview subject={subject} />}
                  <SectionTitle title="Notes">
                    {notes.length > 1 && <NoteSortButton sortOrder={sortOrder} />}
                  </SectionTitle>
                </>
              }
              renderItem={({item: note}) => (
                <NoteCard
                  note={note}
                  subject={subject}
                  onPress={() => navigation.navigate('NoteDetail', {noteId: note.id})}
                />
              )}
            />
          )
        }
      </QueryResult>
    </Screen>
  );
}

const styles = StyleSheet.create({listHeader: {gap: SPACING.md}});
