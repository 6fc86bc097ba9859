import type {FilePicker} from '../../src/platform/FilePicker';
import type {ImagePicker, PhotoPickResult} from '../../src/platform/ImagePicker';
import {writeCacheFile, type FakeFileStorage} from './createFakeFileStorage';
import type {DeviceState} from './DeviceState';

/** Returns the contents of at most `selectionLimit` chosen files; none means cancelled. */
export type FileChooser = (
  source: 'camera' | 'gallery' | 'zip',
  selectionLimit: number,
) => Promise<Uint8Array[]>;

export function createFakeImagePicker(
  device: DeviceState,
  fileStorage: FakeFileStorage,
  chooseFiles: FileChooser,
): ImagePicker {
  async function storePhotos(photos: Uint8Array[]): Promise<PhotoPickResult> {
    const paths = await Promise.all(photos.map(bytes => writeCacheFile(fileStorage, 'jpg', bytes)));
    return paths.length > 0 ? {status: 'picked', paths} : {status: 'cancelled'};
  }

  return {
    async takePhoto() {
      if (!device.hasCamera) {
        return {status: 'cameraUnavailable'};
      }
      if (device.cameraPermission === 'denied') {
        return {status: 'permissionDenied'};
      }
      return storePhotos(await chooseFiles('camera', 1));
    },
    pickPhotos: async selectionLimit => storePhotos(await chooseFiles('gallery', selectionLimit)),
  };
}

export function createFakeFilePicker(
  fileStorage: FakeFileStorage,
  chooseFiles: FileChooser,
): FilePicker {
  return {
    async pickZipFile(targetPath) {
      const [bytes] = await chooseFiles('zip', 1);
      if (!bytes) {
        return 'cancelled';
      }
      await fileStorage.writeBytes(targetPath, bytes);
      return 'picked';
    },
  };
}
