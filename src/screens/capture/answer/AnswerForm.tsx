import {useState, type ReactElement, type ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import {BottomBar} from '../../../components/BottomBar';
import {Button} from '../../../components/Button';
import {ButtonRow} from '../../../components/ButtonRow';
import {Icon} from '../../../components/Icon';
import {Screen} from '../../../components/Screen';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {ShortAnswerField} from '../../../components/ShortAnswerField';
import {Text} from '../../../components/Text';
import {useAnnouncement} from '../../../components/useAnnouncement';
import {ZoomableView} from '../../../components/zoom/ZoomableView';
import {getAnswerError} from '../../../domain/answerDraft';
import {countCharacters, MAX_SHORT_ANSWER_LENGTH} from '../../../domain/inputSchemas';
import type {AnswerStore} from '../../../stores/answerStore';
import {SPACING} from '../../../theme/tokens';
import type {QuestionType} from '../../../types/entities';
import {ChoiceEditor} from './ChoiceEditor';
import {CleanedImage, IMAGE_PADDING, ImageCard, type AnswerImage} from './ImageCard';
import {useFieldScrolling} from './useFieldScrolling';
import {useLabelRecognition} from './useLabelRecognition';

const TYPE_OPTIONS = [
  {value: 'short', label: 'Short answer'},
  {value: 'choice', label: 'Multiple choice'},
] as const;

interface SaveButton {
  title: string;
  /** Called only when the answer is valid. */
  onSave(): void;
}

interface AnswerFormProps {
  header: ReactNode;
  store: AnswerStore;
  image: AnswerImage;
  /** The last one is the screen's filled button. */
  buttons: SaveButton[];
  isSaving: boolean;
}

/** The screen on which the type and the answer of a new or a saved question are entered. */
export function AnswerForm({
  header,
  store,
  image,
  buttons,
  isSaving,
}: AnswerFormProps): ReactElement {
  const draft = useStore(store);
  const [pressedTitle, setPressedTitle] = useState<string | null>(null);
  const {scrollViewProps, contentRef, onFieldFocus} = useFieldScrolling();
  useLabelRecognition(store, image);

  const characterCount = countCharacters(draft.shortAnswer);
  const isTooLong = draft.type === 'short' && characterCount > MAX_SHORT_ANSWER_LENGTH;
  const error = pressedTitle !== null || isTooLong ? getAnswerError(draft) : null;
  // The short answer's field announces its own error.
  useAnnouncement(draft.type === 'choice' ? error : null);

  function changeType(type: QuestionType) {
    store.setState({type});
    setPressedTitle(null);
  }

  function submitAnswer({title, onSave}: SaveButton) {
    if (isSaving) {
      return;
    }
    setPressedTitle(title);
    if (getAnswerError(store.getState()) === null) {
      onSave();
    } else if (draft.type === 'short') {
      scrollViewProps.ref.current?.scrollToEnd();
    }
  }

  const footer = (
    <BottomBar>
      {draft.type === 'choice' && error !== null && (
        <View style={styles.error}>
          <Icon name="error-outline" size={18} color="error" />
          <Text
            role="alert"
            variant="chip"
            color="error"
            maxFontSizeMultiplier={1.4}
            style={styles.fill}
          >
            {error}
          </Text>
        </View>
      )}
      <ButtonRow>
        {buttons.map((button, index) => (
          <Button
            key={button.title}
            title={button.title}
            variant={index === buttons.length - 1 ? 'filled' : 'tonal'}
            isBusy={isSaving && pressedTitle === button.title}
            onPress={() => submitAnswer(button)}
          />
        ))}
      </ButtonRow>
    </BottomBar>
  );

  return (
    <Screen header={header} footer={footer}>
      <ScrollView {...scrollViewProps} keyboardShouldPersistTaps="handled">
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <SegmentedControl
            label="Question type"
            options={TYPE_OPTIONS}
            value={draft.type}
            onChange={changeType}
          />
          {draft.type === 'choice' ? (
            <ChoiceEditor store={store} image={image} onFieldFocus={onFieldFocus} />
          ) : (
            <>
              <ImageCard image={image}>
                <ZoomableView contentSize={image} padding={IMAGE_PADDING} zoomsOnDoubleTap>
                  <CleanedImage image={image} />
                </ZoomableView>
              </ImageCard>
              <ShortAnswerField
                label="Correct answer"
                hint={`${characterCount} / ${MAX_SHORT_ANSWER_LENGTH}`}
                error={error}
                value={draft.shortAnswer}
                onChangeText={shortAnswer => store.setState({shortAnswer})}
                onFocus={onFieldFocus}
              />
            </>
          )}
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.sm},
  error: {flexDirection: 'row', alignItems: 'center', gap: 6},
  fill: {flex: 1},
});
