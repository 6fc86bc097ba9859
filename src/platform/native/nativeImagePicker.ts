import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import type {ImagePicker, PhotoPickResult} from '../ImagePicker';
import {convertUriToPath, getFileName} from './filePaths';
import {nativeFileStorage} from './nativeFileStorage';
import {nativePermissions} from './nativePermissions';

const LIBRARY_FILE_PREFIX = 'rn_image_picker_lib_temp_';

const PHOTO_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  // The largest texture that every supported GPU accepts.
  maxWidth: 4096,
  maxHeight: 4096,
  // These two options convert HEIC, which Skia cannot decode, to JPEG.
  quality: 0.9,
  assetRepresentationMode: 'compatible',
};

/** Renames the photo, so that `deleteLibraryFiles` cannot delete one that is still in use. */
async function movePhotoToCache(uri: string): Promise<string> {
  const sourcePath = convertUriToPath(uri);
  const targetPath = `${nativeFileStorage.cacheDirectory}/photo-${getFileName(sourcePath)}`;
  await nativeFileStorage.moveFile(sourcePath, targetPath);
  return targetPath;
}

/** On Android the library leaves a second copy of every gallery photo in the cache. */
async function deleteLibraryFiles(): Promise<void> {
  const {cacheDirectory, deletePath, listDirectory} = nativeFileStorage;
  const names = await listDirectory(cacheDirectory);
  const libraryFileNames = names.filter(name => name.startsWith(LIBRARY_FILE_PREFIX));
  await Promise.all(libraryFileNames.map(name => deletePath(`${cacheDirectory}/${name}`)));
}

async function convertResponse(response: ImagePickerResponse): Promise<PhotoPickResult> {
  switch (response.errorCode) {
    case 'permission':
      return {status: 'permissionDenied'};
    case 'camera_unavailable':
      return {status: 'cameraUnavailable'};
    case 'others':
      throw new Error(`The image picker failed: ${response.errorMessage}`);
  }
  const uris = response.assets?.flatMap(asset => asset.uri ?? []) ?? [];
  if (uris.length === 0) {
    return {status: 'cancelled'};
  }
  const paths = await Promise.all(uris.map(movePhotoToCache));
  await deleteLibraryFiles();
  return {status: 'picked', paths};
}

export const nativeImagePicker: ImagePicker = {
  async takePhoto() {
    // On iOS the library opens a black viewfinder instead of checking the permission.
    if ((await nativePermissions.requestCameraPermission()) !== 'granted') {
      return {status: 'permissionDenied'};
    }
    return convertResponse(await launchCamera({...PHOTO_OPTIONS, presentationStyle: 'fullScreen'}));
  },

  async pickPhotos(selectionLimit) {
    return convertResponse(await launchImageLibrary({...PHOTO_OPTIONS, selectionLimit}));
  },
};
