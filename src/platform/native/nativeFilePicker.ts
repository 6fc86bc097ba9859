import {copyFile, pickFile} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import type {FilePicker} from '../FilePicker';

/** Android's document providers label a ZIP file with any of these types. */
const ANDROID_MIME_TYPES = [
  'application/zip',
  'application/x-zip-compressed',
  'application/octet-stream',
];

export const nativeFilePicker: FilePicker = {
  async pickZipFile(targetPath) {
    const mimeTypes = Platform.OS === 'android' ? ANDROID_MIME_TYPES : ['application/zip'];
    const [uri] = await pickFile({mimeTypes});
    if (uri === undefined) {
      return 'cancelled';
    }
    // `uri` is a content URI on Android and a bookmark on iOS; `copyFile` resolves both.
    await copyFile(uri, targetPath);
    return 'picked';
  },
};
