import type {SkImage} from '@shopify/react-native-skia';

import {decodeImage} from '../../imaging/codec';
import type {PhotoPickResult} from '../../platform/ImagePicker';
import {getImagingContext} from '../getImagingContext';
import type {ServiceContext} from '../ServiceContext';
import {createTemporaryDirectory} from '../temporaryFiles';

export const MAX_PHOTO_COUNT = 20;

export type PhotoSource = 'camera' | 'gallery';

async function openPicker(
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

/** The picked files go to a temporary directory, so that none outlasts an interrupted capture. */
export async function pickPhotos(
  context: ServiceContext,
  source: PhotoSource,
  selectionLimit: number,
): Promise<PhotoPickResult> {
  const directory = await createTemporaryDirectory(context);
  const result = await openPicker(context, source, selectionLimit);
  if (result.status !== 'picked') {
    return result;
  }
  const moves = result.paths.map(async (pickedPath, index) => {
    const path = `${directory}/photo-${index}`;
    await context.fileStorage.moveFile(pickedPath, path);
    return path;
  });
  return {status: 'picked', paths: await Promise.all(moves)};
}

/** Decodes a picked file and deletes it, since it may hold a location. The caller disposes the image. */
export async function openPickedPhoto(context: ServiceContext, path: string): Promise<SkImage> {
  try {
    return decodeImage(getImagingContext(context), await context.fileStorage.readBase64(path));
  } finally {
    await deletePickedPhotos(context, [path]);
  }
}

/** Never rejects: the next launch deletes a file that remains. */
export async function deletePickedPhotos(
  {fileStorage}: ServiceContext,
  paths: readonly string[],
): Promise<void> {
  await Promise.all(paths.map(path => fileStorage.deletePath(path))).catch(error =>
    console.warn('Failed to delete a picked photo:', error),
  );
}
