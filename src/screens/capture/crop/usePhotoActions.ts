import {
  confirmDiscard,
  requestConfirmation,
  showMessageDialog,
} from '../../../components/overlay/dialogs';
import {showActionMenu} from '../../../components/overlay/menus';
import {useServiceContext} from '../../../context/ServiceProvider';
import {goToNextPhoto, replacePhoto, useCaptureStore} from '../../../stores/captureStore';
import type {CaptureTarget} from '../../../types/entities';
import type {PickerFailure} from '../source/pickerFailures';
import {usePhotoPicker} from '../source/usePhotoPicker';

export interface PhotoActions {
  isPicking: boolean;
  chooseNewPhoto(): Promise<void>;
  skipPhoto(): Promise<void>;
}

async function confirmDiscardingQuestion(): Promise<boolean> {
  return (
    useCaptureStore.getState().question === null ||
    confirmDiscard(
      'Discard this question?',
      'You haven’t saved the question that you cropped from this photo.',
    )
  );
}

/** The ways to move on from the current photo without leaving the flow. */
export function usePhotoActions(target: CaptureTarget): PhotoActions {
  const {permissions} = useServiceContext();

  async function explainFailure({title, message, isFixedInSettings}: PickerFailure) {
    if (!isFixedInSettings) {
      showMessageDialog(title, message);
    } else if (await requestConfirmation({title, message, confirmLabel: 'Open settings'})) {
      await permissions.openSystemSettings('application');
    }
  }

  const picker = usePhotoPicker(target, {onPicked: replacePhoto, onFailure: explainFailure});

  return {
    isPicking: picker.isRunning,
    async chooseNewPhoto() {
      if (await confirmDiscardingQuestion()) {
        showActionMenu('New photo', [
          {label: 'Camera', icon: 'photo-camera', onPress: () => picker.run('camera')},
          {label: 'Gallery', icon: 'photo-library', onPress: () => picker.run('gallery')},
        ]);
      }
    },
    async skipPhoto() {
      if (await confirmDiscardingQuestion()) {
        goToNextPhoto();
      }
    },
  };
}
