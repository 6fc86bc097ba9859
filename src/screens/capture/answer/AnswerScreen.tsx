import {useMemo, useSyncExternalStore, type ReactElement, type ReactNode} from 'react';
import {Keyboard} from 'react-native';

import {Header} from '../../../components/Header';
import {useServiceContext} from '../../../context/ServiceProvider';
import {getImageSize} from '../../../imaging/imageSize';
import type {ScreenProps} from '../../../navigation/types';
import {encodeQuestionImage, renderCleanJpeg} from '../../../services/capture/questionImage';
import {saveCapture} from '../../../services/capture/saveCapture';
import {waitForAnswer} from '../../../stores/answerStore';
import {
  countWaitingPhotos,
  finishQuestion,
  goToNextPhoto,
  useCaptureStore,
  type QuestionDraft,
} from '../../../stores/captureStore';
import {showToast} from '../../../stores/toastStore';
import {StepIndicator} from '../StepIndicator';
import {useGuardedSave} from '../useGuardedSave';
import {AnswerForm, type SaveButton} from './AnswerForm';
import type {AnswerImage} from './ImageCard';

/** Crop, Clean and Answer. */
const FLOW_SCREEN_COUNT = 3;

type Destination = 'samePhoto' | 'nextPhoto' | 'exit';

const BUTTON_LABELS: Record<Destination, Omit<SaveButton, 'onSave'>> = {
  samePhoto: {title: 'Save and crop next'},
  nextPhoto: {title: 'Save', icon: 'skip-next'},
  exit: {title: 'Save'},
};

export function AnswerScreen(props: ScreenProps<'Answer'>): ReactNode {
  const question = useCaptureStore(state => state.question);
  return question && <DraftAnswer {...props} question={question} />;
}

function formatSavedMessage(): string {
  const {savedCount} = useCaptureStore.getState();
  return savedCount === 1 ? 'Question saved' : `${savedCount} questions saved`;
}

function useCleanedImage({job, edits}: QuestionDraft): AnswerImage {
  const context = useServiceContext();
  const {status, layers} = useSyncExternalStore(job.subscribe, job.getState);
  return useMemo(
    () => ({
      ...getImageSize(job.crop),
      base64: renderCleanJpeg(context, layers, edits),
      isFinal: status !== 'segmenting',
    }),
    [context, job, status, layers, edits],
  );
}

function DraftAnswer({
  navigation,
  route,
  question,
}: ScreenProps<'Answer'> & {question: QuestionDraft}): ReactElement {
  const {target} = route.params;
  const context = useServiceContext();
  const image = useCleanedImage(question);
  const hasNextPhoto = useCaptureStore(countWaitingPhotos) > 0;

  const save = useGuardedSave({
    errorTitle: 'Couldn’t save the question',
    // Going back keeps the answer, and the Crop screen asks before the flow is left.
    hasChanges: false,
    async save() {
      const encodedImage = await encodeQuestionImage(context, question.job, question.edits);
      await saveCapture(context, target, encodedImage, await waitForAnswer(question.answerStore));
    },
    onSaved(destination: Destination) {
      Keyboard.dismiss();
      finishQuestion(question);
      if (destination === 'exit') {
        showToast(target.kind === 'newQuestion' ? formatSavedMessage() : 'Image replaced');
        navigation.pop(FLOW_SCREEN_COUNT);
        return;
      }
      if (destination === 'nextPhoto') {
        goToNextPhoto();
      }
      navigation.popTo('Crop', {target});
    },
  });

  const destinations: Destination[] =
    target.kind === 'newQuestion' ? ['samePhoto', hasNextPhoto ? 'nextPhoto' : 'exit'] : ['exit'];

  return (
    <AnswerForm
      header={
        <>
          <Header title="Answer" />
          <StepIndicator step="Answer" />
        </>
      }
      store={question.answerStore}
      image={image}
      isSaving={save.isRunning}
      buttons={destinations.map(destination => ({
        ...BUTTON_LABELS[destination],
        onSave: () => save.run(destination),
      }))}
    />
  );
}
