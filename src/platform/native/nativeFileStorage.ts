import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  LibraryDirectoryPath,
  mkdir,
  moveFile,
  readDir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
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

  async listDirectory(path) {
    const entries = await readDir(path);
    return entries.map(entry => ({name: entry.name, isDirectory: entry.isDirectory()}));
  },

  async getFreeByteCount() {
    const {freeSpace} = await getFSInfo();
    return freeSpace;
  },
};
