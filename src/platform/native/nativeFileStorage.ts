import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  LibraryDirectoryPath,
  mkdir,
  moveFile,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type {FileStorage} from '../FileStorage';
import {convertPathToUri} from './filePaths';

/** Private to the app on both platforms, and part of the user's own device backup on iOS. */
const PRIVATE_DIRECTORY =
  Platform.OS === 'ios' ? `${LibraryDirectoryPath}/Application Support` : DocumentDirectoryPath;

export const nativeFileStorage: FileStorage = {
  dataDirectory: `${PRIVATE_DIRECTORY}/redoleaf`,
  cacheDirectory: CachesDirectoryPath,
  getFileUri: convertPathToUri,
  readBase64: path => readFile(path, 'base64'),
  writeBase64: (path, base64) => writeFile(path, base64, 'base64'),
  readText: path => readFile(path, 'utf8'),
  writeText: (path, text) => writeFile(path, text, 'utf8'),
  copyFile,
  moveFile,
  createDirectory: mkdir,

  async deletePath(path) {
    if (await exists(path)) {
      await unlink(path);
    }
  },

  // Launch lists every image, and react-native-fs would read the attributes of each one.
  listDirectory: path => BlobUtil.fs.ls(path),

  async getFreeByteCount() {
    const {freeSpace} = await getFSInfo();
    return freeSpace;
  },
};
