import {useLayoutEffect, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import {ErrorState} from '../../components/ErrorState';
import {LoadingState} from '../../components/LoadingState';
import {Screen} from '../../components/Screen';
import {TouchGuard} from '../../components/TouchGuard';
import {useLiveQuery} from '../../context/useLiveQuery';
import {
  getCurrentStep,
  getProgress,
  listRemainingIds,
  summarizeSession,
} from '../../domain/studySession';
import {loadStudyQuestions, type StudyStart} from '../../services/study';
import {createStudySessionStore} from '../../stores/studySessionStore';
import {DividerStep} from './DividerStep';
import {PreloadedImage} from './QuestionImage';
import {QuestionStep} from './QuestionStep';
import {StudyHeader} from './StudyHeader';
import {SummaryStep} from './SummaryStep';

/** The current question and the next, so that moving on shows no loading state. */
const LOADED_QUESTION_COUNT = 2;

interface SessionViewProps extends StudyStart {
  onExit(): void;
}

export function SessionView({title, plan, onExit}: SessionViewProps): ReactElement {
  const [store] = useState(() => createStudySessionStore(plan));
  const session = useStore(store);
  const step = getCurrentStep(session);
  const upcomingIds = listRemainingIds(session).slice(0, LOADED_QUESTION_COUNT);

  // Deleted ids stay in the query, which is how the session learns of an undone deletion.
  const query = useLiveQuery(loadStudyQuestions, [...upcomingIds, ...session.deletedIds].sort());
  useLayoutEffect(() => {
    if (query.data) {
      store.getState().setDeletedIds(query.data.deletedIds);
    }
  }, [query.data, store]);

  const loadedQuestions = query.data?.questions ?? [];
  const nextId = upcomingIds[step.kind === 'question' ? 1 : 0];
  const nextQuestion = loadedQuestions.find(({id}) => id === nextId);
  const headerProps = {title, ...getProgress(session)};

  function renderStep() {
    if (step.kind === 'summary') {
      return (
        <SummaryStep
          title={title}
          summary={summarizeSession(session)}
          onRetryMissed={session.retryMissed}
          onExit={onExit}
        />
      );
    }
    if (step.kind === 'divider') {
      return (
        <DividerStep
          header={<StudyHeader {...headerProps} />}
          masteredCount={step.masteredCount}
          onChoose={session.setDividerChoice}
        />
      );
    }
    const question = loadedQuestions.find(({id}) => id === step.questionId);
    if (question === undefined) {
      return (
        <Screen header={<StudyHeader {...headerProps} />}>
          {query.error === null ? (
            <LoadingState />
          ) : (
            <ErrorState title="Couldn’t load this" error={query.error} onRetry={query.reload} />
          )}
        </Screen>
      );
    }
    return (
      <QuestionStep
        key={question.id}
        question={question}
        session={session}
        headerProps={headerProps}
      />
    );
  }

  const touchGuardKey =
    step.kind === 'question'
      ? [step.questionId, session.revealedIds.length, session.grades[step.questionId]?.isCorrect]
      : [step.kind];

  return (
    <View style={styles.frame}>
      {nextQuestion && <PreloadedImage question={nextQuestion} />}
      {renderStep()}
      <TouchGuard key={touchGuardKey.join()} />
    </View>
  );
}

const styles = StyleSheet.create({frame: {flex: 1}});
