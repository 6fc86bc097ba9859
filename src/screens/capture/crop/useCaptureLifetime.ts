import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect} from 'react';

import {confirmDiscard} from '../../../components/overlay/dialogs';
import {useServiceContext} from '../../../context/ServiceProvider';
import {formatCount} from '../../../domain/formatCount';
import {deletePickedPhotos} from '../../../services/capture/photos';
import {countWaitingPhotos, hasUnsavedCrop, resetCapture} from '../../../stores/captureStore';
import {useCaptureStore} from '../../../stores/captureStore';

/** Frees the draft's images and files. Call it from the screen that is open throughout the flow. */
export function useDraftDisposal(): void {
  const context = useServiceContext();
  const job = useCaptureStore(state => state.question?.job);

  // An effect's cleanup runs after the commit in which the editors stop showing `job`.
  useEffect(() => () => job?.dispose(), [job]);

  useEffect(
    () => () => {
      void deletePickedPhotos(context, useCaptureStore.getState().photoPaths);
      resetCapture();
    },
    [context],
  );
}

/** Asks before any navigation, Android's back button included, discards a photo. */
export function useLeaveConfirmation(hasPhoto: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(true, async ({data}) => {
    // The store is read now, because a save leaves the flow before the next render.
    const state = useCaptureStore.getState();
    const photoCount = countWaitingPhotos(state) + (hasPhoto && hasUnsavedCrop(state) ? 1 : 0);
    if (photoCount === 0 || (await confirmLeaving(photoCount, state.savedCount))) {
      navigation.dispatch(data.action);
    }
  });
}

function confirmLeaving(photoCount: number, savedCount: number): Promise<boolean> {
  const savedQuestions = `${formatCount(savedCount, 'question')} that you saved`;
  return confirmDiscard(
    photoCount === 1 ? 'Discard this photo?' : `Discard ${photoCount} photos?`,
    savedCount === 0
      ? 'Nothing has been saved yet.'
      : `The ${savedQuestions} will stay in your note.`,
  );
}
