import {useState, type ReactElement} from 'react';
import {Keyboard, useWindowDimensions} from 'react-native';

import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {ShortAnswerField} from '../../components/ShortAnswerField';
import {useIsKeyboardVisible} from '../../components/useIsKeyboardVisible';
import {gradeShortAnswer} from '../../domain/gradeShortAnswer';
import type {QuestionActions} from './useQuestionActions';

/** In a lower window the keyboard and the buttons together would leave no room for the question. */
const MINIMUM_HEIGHT_FOR_BUTTONS = 640;

interface ShortAnswerPanelProps {
  expectedAnswer: string;
  text: string;
  onChangeText(text: string): void;
  actions: QuestionActions;
}

export function ShortAnswerPanel({
  expectedAnswer,
  text,
  onChangeText,
  actions,
}: ShortAnswerPanelProps): ReactElement {
  const [hasSubmittedBlank, setHasSubmittedBlank] = useState(false);
  const isKeyboardVisible = useIsKeyboardVisible();
  const isWindowLow = useWindowDimensions().height < MINIMUM_HEIGHT_FOR_BUTTONS;

  function checkAnswer(submittedText: string) {
    const typedAnswer = submittedText.trim();
    setHasSubmittedBlank(typedAnswer === '');
    if (typedAnswer !== '') {
      Keyboard.dismiss();
      actions.submitAnswer({typedAnswer, isCorrect: gradeShortAnswer(typedAnswer, expectedAnswer)});
    }
  }

  function revealAnswer() {
    Keyboard.dismiss();
    actions.revealAnswer();
  }

  return (
    <BottomBar>
      <ShortAnswerField
        label="Your answer"
        value={text}
        error={hasSubmittedBlank ? 'Type an answer, or tap Show answer.' : null}
        onChangeText={changedText => {
          onChangeText(changedText);
          setHasSubmittedBlank(false);
        }}
        onSubmitEditing={({nativeEvent}) => checkAnswer(nativeEvent.text)}
      />
      {!(isKeyboardVisible && isWindowLow) && (
        <ButtonRow>
          <Button variant="tonal" title="Show answer" onPress={revealAnswer} />
          <Button title="Check" icon="check" onPress={() => checkAnswer(text)} />
        </ButtonRow>
      )}
    </BottomBar>
  );
}
