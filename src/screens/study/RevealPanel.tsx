import type {ReactElement} from 'react';

import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import type {QuestionWithOptions} from '../../types/library';
import {describeCorrectOption, listShortAnswers} from './describeAnswers';
import {RESULT_ICON_SIZE, ResultPanel} from './ResultPanel';
import type {QuestionActions} from './useQuestionActions';

interface RevealPanelProps {
  question: QuestionWithOptions;
  /** Text that was typed but not checked. */
  typedAnswer: string;
  actions: QuestionActions;
}

/** After "Show answer": a short answer is self-graded, and a multiple choice ends uncounted. */
export function RevealPanel({question, typedAnswer, actions}: RevealPanelProps): ReactElement {
  const panelProps = {
    tone: 'primary' as const,
    icon: <Icon name="lightbulb-circle" size={RESULT_ICON_SIZE} color="primary" />,
    answers: listShortAnswers(question, typedAnswer),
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
    <ResultPanel
      {...panelProps}
      title="Shown, not counted"
      message={describeCorrectOption(question)}
    >
      <Button title="Next" onPress={actions.finishQuestion} />
    </ResultPanel>
  );
}
