import {useRef, type ReactElement} from 'react';
import {FlatList, StyleSheet} from 'react-native';

import {EmptyState} from '../../components/EmptyState';
import type {MenuAction} from '../../components/overlay/menus';
import {QueryResult} from '../../components/QueryResult';
import {Screen} from '../../components/Screen';
import {useContentStyle} from '../../components/ScrollBody';
import {SectionTitle} from '../../components/SectionTitle';
import {useServiceContext} from '../../context/ServiceProvider';
import {useLiveQuery} from '../../context/useLiveQuery';
import {sumQuestionCounts} from '../../domain/questionCounts';
import type {ScreenProps} from '../../navigation/types';
import {loadSubjects} from '../../services/subjects';
import {openOverlay} from '../../stores/overlayStore';
import {SPACING} from '../../theme/tokens';
import {SectionAction} from './shared/SectionAction';
import {HomeHeader} from './subjects/HomeHeader';
import {showSubjectMenu} from './subjects/showSubjectMenu';
import {SubjectCard} from './subjects/SubjectCard';
import {SubjectFormSheet} from './subjects/SubjectFormSheet';
import {TodayCard} from './subjects/TodayCard';

export function SubjectsScreen({navigation}: ScreenProps<'Subjects'>): ReactElement {
  const context = useServiceContext();
  const contentStyle = useContentStyle('floatingButton');
  const query = useLiveQuery(loadSubjects);
  const subjectCount = query.data?.length ?? 0;

  // A new subject is appended, so the list scrolls to its end once it has grown.
  const listRef = useRef<FlatList>(null);
  const hasNewSubject = useRef(false);

  function openSubjectForm() {
    openOverlay(
      <SubjectFormSheet
        otherSubjects={query.data}
        onCreated={() => (hasNewSubject.current = subjectCount > 0)}
      />,
    );
  }

  function revealNewSubject(_width: number, contentHeight: number) {
    if (hasNewSubject.current) {
      hasNewSubject.current = false;
      listRef.current?.scrollToOffset({offset: contentHeight});
    }
  }

  const canReorder = subjectCount > 1;
  const reorderAction: MenuAction = {
    label: 'Reorder subjects',
    icon: 'swap-vert',
    onPress: () => navigation.navigate('ReorderSubjects'),
  };

  return (
    <Screen
      header={<HomeHeader />}
      floatingButton={
        subjectCount > 0
          ? {title: 'Subject', label: 'Add subject', onPress: openSubjectForm}
          : undefined
      }
    >
      <QueryResult query={query}>
        {subjects =>
          subjects.length === 0 ? (
            <EmptyState
              icon="add"
              title="Add your first subject"
              message="Photograph the questions you missed and redo them until they stick."
              action={{title: 'Add subject', icon: 'add', onPress: openSubjectForm}}
            />
          ) : (
            <FlatList
              ref={listRef}
              data={subjects}
              onContentSizeChange={revealNewSubject}
              contentContainerStyle={contentStyle}
              ListHeaderComponentStyle={styles.listHeader}
              ListHeaderComponent={
                <>
                  <TodayCard
                    counts={sumQuestionCounts(subjects)}
                    onStudy={() => navigation.navigate('Study', {scope: {kind: 'all'}})}
                  />
                  <SectionTitle title="Subjects">
                    {canReorder && <SectionAction title="Reorder" {...reorderAction} />}
                  </SectionTitle>
                </>
              }
              renderItem={({item: subject}) => (
                <SubjectCard
                  subject={subject}
                  onPress={() => navigation.navigate('Notes', {subjectId: subject.id})}
                  onLongPress={() =>
                    showSubjectMenu(context, subject, canReorder ? [reorderAction] : [])
                  }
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
