import type {SkImage} from '@shopify/react-native-skia';

import {decodeImage} from '../../imaging/codec';
import type {PhotoPickResult} from '../../platform/ImagePicker';
import {getImagingContext} from '../getImagingContext';
import type {ServiceContext} from '../ServiceContext';

export const MAX_PHOTO_COUNT = 20;

export type PhotoSource = 'camera' | 'gallery';

export async function pickPhotos(
  {imagePicker, permissions}: ServiceContext,
  source: PhotoSource,
  selectionLimit: number,
): Promise<PhotoPickResult> {
  if (source === 'gallery') {
    return imagePicker.pickPhotos(selectionLimit);
  }
  const permission = await permissions.requestCameraPermission();
  return permission === 'granted' ? imagePicker.takePhoto() : {status: 'permissionDenied'};
}

/** Decodes a picked file and deletes it, since it may hold a location. The caller disposes the image. */
export async function openPickedPhoto(context: ServiceContext, path: string): Promise<SkImage> {
  try {
    return decodeImage(getImagingContext(context), await context.fileStorage.readBase64(path));
  } finally {
    await deletePickedPhotos(context, [path]);
  }
}

/** Never rejects: the files are in the cache, which the system clears. */
export async function deletePickedPhotos(
  {fileStorage}: ServiceContext,
  paths: readonly string[],
): Promise<void> {
  await Promise.all(paths.map(path => fileStorage.deletePath(path))).catch(error =>
    console.warn('Failed to delete a picked photo:', error),
  );
}
