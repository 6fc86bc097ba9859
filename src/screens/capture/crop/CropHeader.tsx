import type {ReactElement} from 'react';

import {Header} from '../../../components/Header';
import {IconButton} from '../../../components/IconButton';
import {countWaitingPhotos, useCaptureStore} from '../../../stores/captureStore';
import {StepIndicator} from '../StepIndicator';
import type {PhotoActions} from './usePhotoActions';

/** `actions` is null when the screen's body offers them instead. */
export function CropHeader({actions}: {actions: PhotoActions | null}): ReactElement {
  const state = useCaptureStore();
  const {photoPaths, photoIndex, savedCount, savedRegions} = state;
  const subtitle = [
    photoPaths.length > 1 && `Photo ${photoIndex + 1} of ${photoPaths.length}`,
    savedCount > 0 && `${savedCount} saved`,
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <>
      <Header title="Crop" subtitle={subtitle || undefined} exitKind="close">
        {actions && (
          <IconButton icon="add-a-photo" label="New photo" onPress={actions.chooseNewPhoto} />
        )}
        {actions && countWaitingPhotos(state) > 0 && (
          <IconButton
            icon="skip-next"
            label={savedRegions.length > 0 ? 'Next photo' : 'Skip photo'}
            onPress={actions.skipPhoto}
          />
        )}
      </Header>
      <StepIndicator step="Crop" />
    </>
  );
}
