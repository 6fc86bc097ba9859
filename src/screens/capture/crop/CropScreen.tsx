import type {ReactNode} from 'react';

import type {ScreenProps} from '../../../navigation/types';
import {useCaptureStore} from '../../../stores/captureStore';
import {PhotoCropper} from './PhotoCropper';
import {useDraftDisposal} from './useDraftDisposal';

/** The first screen of the capture flow, which stays open below Clean and Answer. */
export function CropScreen({navigation, route}: ScreenProps<'Crop'>): ReactNode {
  const {target} = route.params;
  const photoPath = useCaptureStore(state => state.photoPaths[state.photoIndex]);
  useDraftDisposal();
  return (
    photoPath && (
      <PhotoCropper
        key={photoPath}
        photoPath={photoPath}
        target={target}
        onConfirmed={() => navigation.navigate('Clean', {target})}
      />
    )
  );
}
