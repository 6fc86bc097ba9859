import type {SkImage} from '@shopify/react-native-skia';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {BottomBar} from '../../../components/BottomBar';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {useAsyncAction} from '../../../components/useAsyncAction';
import {useServiceContext} from '../../../context/ServiceProvider';
import {useResource} from '../../../context/useResource';
import {describeError} from '../../../domain/UserError';
import {cropImage} from '../../../imaging/cropImage';
import {startCleanUp} from '../../../imaging/startCleanUp';
import {openPickedPhoto} from '../../../services/capture/photos';
import {getImagingContext} from '../../../services/getImagingContext';
import {
  confirmCrop,
  countWaitingPhotos,
  useCaptureStore,
  type CaptureState,
} from '../../../stores/captureStore';
import {SPACING} from '../../../theme/tokens';
import type {CaptureTarget} from '../../../types/entities';
import {ImageSpinner} from '../ImageSpinner';
import {CropEditor} from './CropEditor';
import {CropHeader} from './CropHeader';
import {CropTools} from './CropTools';
import {useLeaveConfirmation} from './useLeaveConfirmation';
import {usePhotoActions} from './usePhotoActions';

interface PhotoCropperProps {
  photoPath: string;
  target: CaptureTarget;
  onConfirmed(): void;
}

function disposePhoto(photo: SkImage): void {
  photo.dispose();
}

function getHint({cropMode, savedRegions}: CaptureState): string {
  if (cropMode === 'corners') {
    return 'Drag each corner to straighten the question.';
  }
  return `Drag a box around ${savedRegions.length > 0 ? 'the next' : 'one'} question.`;
}

/** The Crop screen for one picked file. It holds the decoded photo until it unmounts. */
export function PhotoCropper({photoPath, target, onConfirmed}: PhotoCropperProps): ReactElement {
  const context = useServiceContext();
  const {data: photo, error} = useResource(openPickedPhoto, photoPath, disposePhoto);
  const hint = useCaptureStore(getHint);
  const hasNextPhoto = useCaptureStore(countWaitingPhotos) > 0;
  const actions = usePhotoActions(target);
  const isEditable = photo !== undefined && !actions.isPicking;
  useLeaveConfirmation(error === null);

  const confirm = useAsyncAction('Couldn’t crop the photo', async (source: SkImage) => {
    // The analysis blocks the JavaScript thread, so the button shows its spinner first.
    await new Promise(resolve => requestAnimationFrame(resolve));
    const imaging = getImagingContext(context);
    confirmCrop(crop => startCleanUp(imaging, cropImage(imaging, source, crop)));
    onConfirmed();
  });

  if (error !== null) {
    return (
      <Screen
        header={<CropHeader actions={null} />}
        footer={
          <BottomBar>
            {hasNextPhoto && <Button title="Next photo" onPress={actions.skipPhoto} />}
            <Button
              title="Choose another photo"
              variant={hasNextPhoto ? 'tonal' : 'filled'}
              onPress={actions.chooseNewPhoto}
            />
          </BottomBar>
        }
      >
        <EmptyState
          icon="broken-image"
          tone="error"
          title="Couldn’t open this photo"
          message={describeError(error)}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={<CropHeader actions={actions} />}
      footer={
        <BottomBar>
          <CropTools disabled={!isEditable} />
          <Button
            title="Confirm"
            disabled={!isEditable}
            isBusy={confirm.isRunning}
            onPress={() => photo && confirm.run(photo)}
          />
        </BottomBar>
      }
    >
      {isEditable ? <CropEditor photo={photo} /> : <ImageSpinner label="Opening the photo" />}
      <Text
        variant="caption"
        color="secondaryText"
        isCentered
        maxFontSizeMultiplier={1.3}
        style={styles.hint}
      >
        {hint}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: {paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm},
});
