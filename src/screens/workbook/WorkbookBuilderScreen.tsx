import {useState, type ReactElement} from 'react';
import {FlatList} from 'react-native';

import {EmptyState} from '../../components/EmptyState';
import {Header} from '../../components/Header';
import {QueryResult} from '../../components/QueryResult';
import {Screen} from '../../components/Screen';
import {useContentStyle} from '../../components/ScrollBody';
import {useLiveQuery} from '../../context/useLiveQuery';
import {FULL_RANGE} from '../../domain/workbook/correctCountRange';
import {MAX_WORKBOOK_QUESTION_COUNT, type WorkingSpace} from '../../domain/workbook/workbook';
import type {ScreenProps} from '../../navigation/types';
import {loadScopeQuestions} from '../../services/questions';
import {loadWorkbookTitle} from '../../services/workbook/loadWorkbook';
import {NoMatchNotice} from './builder/NoMatchNotice';
import {PreviewBar} from './builder/PreviewBar';
import {QuestionCheckbox} from './builder/QuestionCheckbox';
import {SelectAllRow} from './builder/SelectAllRow';
import {useQuestionSelection} from './builder/useQuestionSelection';
import {WorkbookOptionsCard} from './builder/WorkbookOptionsCard';

/** In viewport heights. The default of 21 would mount some 200 thumbnails. */
const MOUNTED_WINDOW_SIZE = 3;

export function WorkbookBuilderScreen({
  navigation,
  route,
}: ScreenProps<'WorkbookBuilder'>): ReactElement {
  const {scope} = route.params;
  const contentStyle = useContentStyle('footer');
  const {data: title} = useLiveQuery(loadWorkbookTitle, scope);
  const query = useLiveQuery(loadScopeQuestions, scope);
  const questions = query.data ?? [];
  const {range, setRange, visibleQuestions, selectedIds, setChecked} =
    useQuestionSelection(questions);
  const [workingSpace, setWorkingSpace] = useState<WorkingSpace>('some');
  const printedNumberById = new Map(selectedIds.map((id, index) => [id, index + 1]));

  const listHeader = (
    <>
      <WorkbookOptionsCard
        range={range}
        onRangeChange={setRange}
        workingSpace={workingSpace}
        onWorkingSpaceChange={setWorkingSpace}
      />
      {visibleQuestions.length > 0 && (
        <SelectAllRow
          selectedCount={selectedIds.length}
          visibleCount={visibleQuestions.length}
          onChange={shouldCheck =>
            setChecked(
              visibleQuestions.map(({id}) => id),
              shouldCheck,
            )
          }
        />
      )}
    </>
  );

  const list = (
    <FlatList
      data={visibleQuestions}
      windowSize={MOUNTED_WINDOW_SIZE}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={listHeader}
      ListEmptyComponent={<NoMatchNotice onClearFilter={() => setRange(FULL_RANGE)} />}
      renderItem={({item: {id, thumbnailUri, correctCount}, index}) => (
        <QuestionCheckbox
          id={id}
          position={index + 1}
          thumbnailUri={thumbnailUri}
          correctCount={correctCount}
          printedNumber={printedNumberById.get(id)}
          onChange={setChecked}
        />
      )}
    />
  );

  const emptyState = (
    <EmptyState
      icon="print"
      title="Nothing to print yet"
      message="Add the questions you missed, then make a workbook from them."
      action={{title: 'Go back', onPress: () => navigation.goBack()}}
    />
  );

  const previewBar = (
    <PreviewBar
      visibleCount={visibleQuestions.length}
      selectedCount={selectedIds.length}
      onPreview={() =>
        navigation.navigate('WorkbookView', {scope, questionIds: selectedIds, workingSpace})
      }
      onTrimSelection={() => setChecked(selectedIds.slice(MAX_WORKBOOK_QUESTION_COUNT), false)}
    />
  );

  return (
    <Screen
      header={<Header title="Make Workbook" subtitle={title} />}
      footer={questions.length > 0 && query.error === null && previewBar}
    >
      <QueryResult query={query}>{() => (questions.length > 0 ? list : emptyState)}</QueryResult>
    </Screen>
  );
}
