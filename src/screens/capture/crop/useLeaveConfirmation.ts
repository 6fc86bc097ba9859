import {useNavigation, usePreventRemove} from '@react-navigation/native';

import {confirmDiscard} from '../../../components/overlay/dialogs';
import {formatCount} from '../../../domain/formatCount';
import {countWaitingPhotos, hasUnsavedCrop, useCaptureStore} from '../../../stores/captureStore';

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
