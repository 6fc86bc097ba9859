import {useIsFocused} from '@react-navigation/native';
import {useCallback, useState, type ReactElement} from 'react';

import {QueryResult} from '../../components/QueryResult';
import {Screen} from '../../components/Screen';
import {useBackButton} from '../../components/useBackButton';
import type {ScreenProps} from '../../navigation/types';
import {loadNoteDetail} from '../../services/libraryDetails';
import {NoteActionBar} from './noteDetail/NoteActionBar';
import {NoteEmptyState} from './noteDetail/NoteEmptyState';
import {NoteHeader, SelectionHeader} from './noteDetail/NoteHeaders';
import {
  filterQuestions,
  QuestionFilterChips,
  type QuestionFilter,
} from './noteDetail/QuestionFilterChips';
import {QuestionList} from './noteDetail/QuestionList';
import {SelectionActionBar} from './noteDetail/SelectionActionBar';
import {useSelection} from './noteDetail/useSelection';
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
    <SelectionHeader
      selection={selection}
      selectedCount={selectedIds.length}
      visibleIds={visibleIds}
    />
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
