import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import type {QuestionWithOptions} from '../../types/library';
import {describeCorrectAnswer} from './describeCorrectAnswer';
import {RESULT_ICON_SIZE, ResultPanel} from './ResultPanel';
import type {QuestionActions} from './useQuestionActions';

interface RevealPanelProps {
  question: QuestionWithOptions;
  actions: QuestionActions;
}

/** After "Show answer": a short answer is self-graded, and a multiple choice ends uncounted. */
export function RevealPanel({question, actions}: RevealPanelProps): ReactElement {
  const panelProps = {
    tone: 'primary' as const,
    icon: <Icon name="lightbulb-circle" size={RESULT_ICON_SIZE} color="primary" />,
    answers: [describeCorrectAnswer(question)],
  };

  return question.type === 'short' ? (
    <ResultPanel {...panelProps} title="Did you get it?" message="Compare it with your own answer">
      <Button
        variant="cardDanger"
        icon="close"
        title="I missed it"
        onPress={() => actions.submitAnswer({isCorrect: false})}
      />
      <Button
        variant="success"
        icon="check"
        title="I got it"
        onPress={() => actions.submitAnswer({isCorrect: true})}
      />
    </ResultPanel>
  ) : (
    <ResultPanel {...panelProps} title="Answer shown" message="This one isn’t counted">
      <Button title="Next" onPress={actions.finishQuestion} />
    </ResultPanel>
  );
}
