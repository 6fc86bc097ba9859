import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {isMastered, MASTERY_CORRECT_COUNT} from '../../domain/mastery';
import {isNewlyMastered, type Grade} from '../../domain/studySession';
import type {QuestionWithOptions} from '../../types/library';
import {describeCorrectAnswer} from './describeCorrectAnswer';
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

function CorrectPanel({grade, actions}: GradePanelProps): ReactElement {
  const nextButton = <Button variant="success" title="Next" onPress={actions.finishQuestion} />;

  if (isNewlyMastered(grade)) {
    return (
      <ResultPanel
        tone="success"
        icon={<MasteryBurst size={RESULT_ICON_SIZE} />}
        title="Mastered!"
        message={`${MASTERY_CORRECT_COUNT} correct answers. It moves to the end of your list.`}
        answers={[]}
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
        isMastered(grade)
          ? 'Still mastered'
          : `${MASTERY_CORRECT_COUNT - grade.correctCount} more to master this question`
      }
      answers={[]}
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
      message="You can retry it at the end"
      answers={[
        ...(isTyped ? [{label: 'Your answer', text: typedAnswer}] : []),
        describeCorrectAnswer(question),
      ]}
    >
      {isTyped && (
        <Button variant="card" title="I was right" onPress={() => actions.overrideGrade(grade)} />
      )}
      <Button variant="danger" title="Next" onPress={actions.finishQuestion} />
    </ResultPanel>
  );
}
