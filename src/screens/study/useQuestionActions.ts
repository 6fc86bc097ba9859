import {showActionMenu} from '../../components/overlay/menus';
import {useAsyncAction} from '../../components/useAsyncAction';
import {useServiceContext} from '../../context/ServiceProvider';
import type {Grade} from '../../domain/studySession';
import {overrideAttempt, recordAttempt} from '../../services/attempts';
import {deleteQuestions, resetQuestions} from '../../services/undo';
import type {StudySessionState} from '../../stores/studySessionStore';
import type {Question} from '../../types/entities';

export type Answer = Pick<Grade, 'isCorrect' | 'typedAnswer' | 'selectedOptionId'>;

export interface QuestionActions {
  /** Stores the one attempt of this presentation; a further call does nothing. */
  submitAnswer(answer: Answer): void;
  overrideGrade(grade: Grade): void;
  revealAnswer(): void;
  finishQuestion(): void;
  showMenu(): void;
}

export function useQuestionActions(
  question: Question,
  session: StudySessionState,
): QuestionActions {
  const context = useServiceContext();
  const {id} = question;
  const isGraded = id in session.grades;

  const submit = useAsyncAction('Couldn’t save your answer', async (answer: Answer) => {
    if (!isGraded) {
      session.setGrade(id, {...answer, ...(await recordAttempt(context, id, answer.isCorrect))});
    }
  });
  const override = useAsyncAction('Couldn’t save your answer', async (grade: Grade) => {
    const attempt = await overrideAttempt(context, grade.attemptId);
    session.setGrade(id, {...grade, ...attempt, isCorrect: true});
  });
  const reset = useAsyncAction('Couldn’t reset the count', async () => {
    await resetQuestions(context, [id]);
    // A grade on screen describes the counts before the reset, and must not be overridden now.
    if (isGraded) {
      finishQuestion();
    }
  });
  const remove = useAsyncAction('Couldn’t delete the question', () =>
    deleteQuestions(context, [id]),
  );

  function finishQuestion() {
    session.finishQuestion(id);
  }

  function showMenu() {
    showActionMenu('This question', [
      {
        label: 'Skip',
        description: 'Move on without counting it',
        icon: 'skip-next',
        disabled: isGraded,
        onPress: finishQuestion,
      },
      {
        label: 'Reset count',
        description: 'Start again from 0 correct',
        icon: 'restart-alt',
        onPress: reset.run,
      },
      {label: 'Delete', icon: 'delete-outline', isDestructive: true, onPress: remove.run},
    ]);
  }

  return {
    submitAnswer: submit.run,
    overrideGrade: override.run,
    revealAnswer: () => session.revealAnswer(id),
    finishQuestion,
    showMenu,
  };
}
