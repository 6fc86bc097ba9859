import {useNavigation} from '@react-navigation/native';

import {useAsyncAction, type AsyncAction} from '../../../components/useAsyncAction';
import {useServiceContext} from '../../../context/ServiceProvider';
import {
  deletePickedPhotos,
  MAX_PHOTO_COUNT,
  pickPhotos,
  type PhotoSource,
} from '../../../services/capture/photos';
import type {CaptureTarget} from '../../../types/entities';
import {getPickerFailure, type PickerFailure} from './pickerFailures';

interface PhotoPickerCallbacks {
  onPicked(paths: string[]): void | Promise<void>;
  onFailure(failure: PickerFailure): void | Promise<void>;
}

/** Opens the camera or the gallery. A cancelled pick calls neither callback. */
export function usePhotoPicker(
  target: CaptureTarget,
  {onPicked, onFailure}: PhotoPickerCallbacks,
): AsyncAction<[PhotoSource]> {
  const context = useServiceContext();
  const navigation = useNavigation();
  return useAsyncAction('Couldn’t get the photo', async (source: PhotoSource) => {
    const selectionLimit = target.kind === 'newQuestion' ? MAX_PHOTO_COUNT : 1;
    const result = await pickPhotos(context, source, selectionLimit);
    if (result.status === 'picked') {
      // The user can leave the screen while the picker is still converting the files.
      await (navigation.isFocused()
        ? onPicked(result.paths)
        : deletePickedPhotos(context, result.paths));
    } else if (result.status !== 'cancelled') {
      await onFailure(getPickerFailure(source, result.status));
    }
  });
}
