import type {IconName} from '../../../components/Icon';
import type {PhotoSource} from '../../../services/capture/photos';

export interface PickerFailure {
  icon: IconName;
  title: string;
  message: string;
  /** The source that still works. */
  alternative: PhotoSource;
  isFixedInSettings: boolean;
}

export const CAMERA_DENIED: PickerFailure = {
  icon: 'no-photography',
  title: 'Camera access is off',
  message:
    'Redoleaf needs the camera to photograph your questions. Turn it on in your phone’s settings. Photos never leave your phone.',
  alternative: 'gallery',
  isFixedInSettings: true,
};

const GALLERY_DENIED: PickerFailure = {
  icon: 'hide-image',
  title: 'Photo access is off',
  message:
    'Redoleaf needs access to open the photos you choose. Turn it on in your phone’s settings. Photos never leave your phone.',
  alternative: 'camera',
  isFixedInSettings: true,
};

const CAMERA_UNAVAILABLE: PickerFailure = {
  icon: 'no-photography',
  title: 'No camera available',
  message: 'The camera can’t be opened on this device. Choose a photo from your gallery instead.',
  alternative: 'gallery',
  isFixedInSettings: false,
};

export function getPickerFailure(
  source: PhotoSource,
  status: 'permissionDenied' | 'cameraUnavailable',
): PickerFailure {
  if (status === 'cameraUnavailable') {
    return CAMERA_UNAVAILABLE;
  }
  return source === 'camera' ? CAMERA_DENIED : GALLERY_DENIED;
}
