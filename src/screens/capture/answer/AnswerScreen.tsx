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
import type {CaptureTarget} from '../../../types/entities';
import {StepIndicator} from '../StepIndicator';
import {useGuardedSave} from '../useGuardedSave';
import {AnswerForm} from './AnswerForm';
import type {AnswerImage} from './ImageCard';

/** Crop, Clean and Answer. */
const FLOW_SCREEN_COUNT = 3;

type Destination = 'samePhoto' | 'nextPhoto' | 'exit';

/** Returns the title and the destination of each Save button, the filled one last. */
function listSaveChoices(target: CaptureTarget, hasNextPhoto: boolean): [string, Destination][] {
  if (target.kind !== 'newQuestion') {
    return [['Save', 'exit']];
  }
  if (hasNextPhoto) {
    return [
      ['Save, same photo', 'samePhoto'],
      ['Save, next', 'nextPhoto'],
    ];
  }
  return [
    ['Save and crop next', 'samePhoto'],
    ['Save', 'exit'],
  ];
}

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
      buttons={listSaveChoices(target, hasNextPhoto).map(([title, destination]) => ({
        title,
        onSave: () => save.run(destination),
      }))}
    />
  );
}
