import {useIsFocused} from '@react-navigation/native';
import {useCallback, useState, type ReactElement} from 'react';

import {Button} from '../../components/Button';
import {Header} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {QueryResult} from '../../components/QueryResult';
import {Screen} from '../../components/Screen';
import {useBackButton} from '../../components/useBackButton';
import {useServiceContext} from '../../context/ServiceProvider';
import {isMastered} from '../../domain/mastery';
import type {ScreenProps} from '../../navigation/types';
import {loadNoteDetail, type NoteDetail} from '../../services/libraryDetails';
import {NoteActionBar} from './noteDetail/NoteActionBar';
import {NoteEmptyState} from './noteDetail/NoteEmptyState';
import {
  filterQuestions,
  QuestionFilterChips,
  type QuestionFilter,
} from './noteDetail/QuestionFilterChips';
import {QuestionList} from './noteDetail/QuestionList';
import {SelectionActionBar} from './noteDetail/SelectionActionBar';
import {useSelection} from './noteDetail/useSelection';
import {showNoteMenu} from './notes/showNoteMenu';
import {useEntityQuery} from './shared/useEntityQuery';

export function NoteDetailScreen({navigation, route}: ScreenProps<'NoteDetail'>): ReactElement {
  const {noteId} = route.params;
  const query = useEntityQuery(loadNoteDetail, noteId);
  const detail = query.data;
  const questions = detail?.questions ?? [];
  const hasQuestions = questions.length > 0;

  const [filter, setFilter] = useState<QuestionFilter>('all');
  const visibleQuestions = filterQuestions(questions, filter);
  const visibleIds = visibleQuestions.map(question => question.id);

  // An action applies only to the selected questions that the filter shows.
  const selection = useSelection();
  const isSelecting = selection.ids !== null;
  const selectedIds = visibleIds.filter(id => selection.ids?.has(id));
  const isAllSelected = selectedIds.length === visibleIds.length;
  useBackButton(useIsFocused() && isSelecting, selection.endSelection);

  const openQuestion = useCallback(
    (questionId: string) => navigation.navigate('QuestionDetail', {questionId}),
    [navigation],
  );

  function addQuestion() {
    // The Mastered filter would hide the new question.
    setFilter('all');
    navigation.navigate('Source', {target: {kind: 'newQuestion', noteId}});
  }

  const header = isSelecting ? (
    <Header
      title={`${selectedIds.length} selected`}
      exitKind="close"
      onExit={selection.endSelection}
    >
      {visibleIds.length > 0 && (
        <Button
          variant="text"
          title={isAllSelected ? 'Select none' : 'Select all'}
          onPress={() => selection.selectIds(isAllSelected ? [] : visibleIds)}
        />
      )}
    </Header>
  ) : (
    <NoteHeader detail={detail} onSelect={() => selection.selectIds([])} />
  );

  const footer =
    detail && isSelecting ? (
      <SelectionActionBar
        note={detail.note}
        questionIds={selectedIds}
        onDone={selection.endSelection}
      />
    ) : (
      hasQuestions && <NoteActionBar noteId={noteId} onAddQuestion={addQuestion} />
    );

  return (
    <Screen header={header} footer={footer}>
      <QueryResult query={query}>
        {() => (
          <>
            {hasQuestions && (
              <QuestionFilterChips questions={questions} filter={filter} onChange={setFilter} />
            )}
            {visibleQuestions.length > 0 ? (
              <QuestionList
                key={filter}
                questions={visibleQuestions}
                selectedIds={selection.ids}
                onOpen={openQuestion}
                onToggle={selection.toggleId}
              />
            ) : (
              <NoteEmptyState
                filter={hasQuestions ? filter : 'all'}
                onAddQuestion={addQuestion}
                onShowAll={() => setFilter('all')}
              />
            )}
          </>
        )}
      </QueryResult>
    </Screen>
  );
}

interface NoteHeaderProps {
  detail: NoteDetail | undefined;
  onSelect(): void;
}

function NoteHeader({detail, onSelect}: NoteHeaderProps): ReactElement {
  const context = useServiceContext();
  if (!detail) {
    return <Header title="" />;
  }
  const {note, subject, questions} = detail;
  const hasQuestions = questions.length > 0;
  const progress = `${questions.filter(isMastered).length} of ${questions.length} mastered`;
  return (
    <Header
      title={note.title}
      subtitle={hasQuestions ? `${subject.name} · ${progress}` : subject.name}
    >
      {hasQuestions && <IconButton icon="checklist" label="Select questions" onPress={onSelect} />}
      <IconButton
        icon="more-vert"
        label="Note options"
        onPress={() => showNoteMenu(context, note, questions.length)}
      />
    </Header>
  );
}
