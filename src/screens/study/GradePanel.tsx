import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {isMastered, MASTERY_CORRECT_COUNT} from '../../domain/mastery';
import {isNewlyMastered, type Grade} from '../../domain/studySession';
import type {QuestionWithOptions} from '../../types/library';
import {describeCorrectOption, listShortAnswers} from './describeAnswers';
import {MasteryBurst} from './MasteryBurst';
import {RESULT_ICON_SIZE, ResultPanel} from './ResultPanel';
import type {QuestionActions} from './useQuestionActions';

interface GradePanelProps {
  question: QuestionWithOptions;
  grade: Grade;
  actions: QuestionActions;
}

export function GradePanel(props: GradePanelProps): ReactElement {
  return props.grade.isCorrect ? <CorrectPanel {...props} /> : <MissedPanel {...props} />;
}

function CorrectPanel({question, grade, actions}: GradePanelProps): ReactElement {
  // `question` reloads a moment after the grade, and is higher once an earlier reset is undone.
  const correctCount = Math.max(grade.correctCount, question.correctCount);
  const nextButton = <Button variant="success" title="Next" onPress={actions.finishQuestion} />;

  if (isNewlyMastered({...grade, correctCount})) {
    return (
      <ResultPanel
        tone="success"
        icon={<MasteryBurst size={RESULT_ICON_SIZE} />}
        title="Mastered!"
        message={`That makes ${MASTERY_CORRECT_COUNT} correct answers`}
      >
        {nextButton}
      </ResultPanel>
    );
  }
  return (
    <ResultPanel
      tone="success"
      icon={<Icon name="check-circle" size={RESULT_ICON_SIZE} color="success" />}
      title="Correct"
      message={
        isMastered({correctCount})
          ? 'Still mastered'
          : `${MASTERY_CORRECT_COUNT - correctCount} more to master this question`
      }
    >
      {nextButton}
    </ResultPanel>
  );
}

function MissedPanel({question, grade, actions}: GradePanelProps): ReactElement {
  const {typedAnswer} = grade;
  const isTyped = typedAnswer !== undefined;
  return (
    <ResultPanel
      tone="error"
      icon={<Icon name="cancel" size={RESULT_ICON_SIZE} color="error" />}
      title={isTyped ? 'Not a match' : 'Missed'}
      message={
        question.type === 'choice' ? describeCorrectOption(question) : 'You can retry it at the end'
      }
      answers={listShortAnswers(question, typedAnswer)}
    >
      {isTyped && (
        <Button variant="card" title="I was right" onPress={() => actions.overrideGrade(grade)} />
      )}
      <Button variant="danger" title="Next" onPress={actions.finishQuestion} />
    </ResultPanel>
  );
}
