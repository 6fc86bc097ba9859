import {useState, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {IconButton} from '../../components/IconButton';
import {MasteryProgress} from '../../components/MasteryProgress';
import {OptionRegions} from '../../components/OptionRegions';
import {Screen} from '../../components/Screen';
import {useIsKeyboardVisible} from '../../components/useIsKeyboardVisible';
import {fitSize} from '../../domain/fitSize';
import {hasUndersizedRegion} from '../../domain/optionGeometry';
import {openOverlay} from '../../stores/overlayStore';
import type {StudySessionState} from '../../stores/studySessionStore';
import {SPACING} from '../../theme/tokens';
import type {ChoiceOption} from '../../types/entities';
import type {Size} from '../../types/geometry';
import type {QuestionWithOptions} from '../../types/library';
import {ChoicePanel} from './ChoicePanel';
import {FullScreenImage} from './FullScreenImage';
import {GradePanel} from './GradePanel';
import {QuestionImage} from './QuestionImage';
import {RevealPanel} from './RevealPanel';
import {ShortAnswerPanel} from './ShortAnswerPanel';
import {StudyHeader, type StudyHeaderProps} from './StudyHeader';
import {useQuestionActions} from './useQuestionActions';

/** Below this size in dp a thumb may hit the wrong region, so numbered buttons are offered too. */
const MINIMUM_REGION_SIZE = 28;

interface QuestionStepProps {
  question: QuestionWithOptions;
  session: StudySessionState;
  headerProps: StudyHeaderProps;
}

/** Estimates the image's size from the window, since the buttons themselves change the layout. */
function needsOptionButtons(question: QuestionWithOptions, window: Size): boolean {
  const {imageWidth, imageHeight, options} = question;
  const frame = fitSize(
    {width: imageWidth, height: imageHeight},
    {width: window.width - 2 * SPACING.lg, height: window.height / 2},
  );
  const rects = options.map(option => option.rect);
  return hasUndersizedRegion(rects, frame, MINIMUM_REGION_SIZE);
}

export function QuestionStep({question, session, headerProps}: QuestionStepProps): ReactElement {
  const actions = useQuestionActions(question, session);
  const [text, setText] = useState('');
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasOptionButtons = needsOptionButtons(question, useWindowDimensions());
  const grade = session.grades[question.id];
  const isRevealed = session.revealedIds.includes(question.id);

  function selectOption({id, isCorrect}: ChoiceOption) {
    actions.submitAnswer({isCorrect, selectedOptionId: id});
  }

  function renderPanel() {
    if (grade) {
      return <GradePanel question={question} grade={grade} actions={actions} />;
    }
    if (isRevealed) {
      return <RevealPanel question={question} typedAnswer={text} actions={actions} />;
    }
    return question.type === 'short' ? (
      <ShortAnswerPanel
        expectedAnswer={question.shortAnswer ?? ''}
        text={text}
        onChangeText={setText}
        actions={actions}
      />
    ) : (
      <ChoicePanel
        buttonOptions={hasOptionButtons ? question.options : []}
        onSelect={selectOption}
        onReveal={actions.revealAnswer}
      />
    );
  }

  const menuButton = (
    <IconButton icon="more-vert" label="More options" onPress={actions.showMenu} />
  );
  return (
    <Screen
      header={<StudyHeader {...headerProps} menuButton={menuButton} />}
      footer={renderPanel()}
    >
      {!isKeyboardVisible && (
        <View style={styles.masteryRow}>
          <MasteryProgress correctCount={question.correctCount} />
          <IconButton
            icon="zoom-out-map"
            label="View full screen"
            color="secondaryText"
            onPress={() => openOverlay(<FullScreenImage question={question} />)}
          />
        </View>
      )}
      <QuestionImage
        question={question}
        margin={isKeyboardVisible ? SPACING.xs : SPACING.lg}
        zoomsOnDoubleTap={question.type === 'short'}
      >
        <OptionRegions
          options={question.options}
          isRevealed={isRevealed || grade !== undefined}
          selectedOptionId={grade?.selectedOptionId}
          showsNumbers={hasOptionButtons}
          onSelect={selectOption}
        />
      </QuestionImage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  masteryRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
});
