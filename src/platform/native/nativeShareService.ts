import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share, {Social, type ShareOptions} from 'react-native-share';
import type {EmailDraft, SharedFile, ShareService} from '../ShareService';
import {convertPathToUri, getFileName} from './filePaths';

const GMAIL_PACKAGE = 'com.google.android.gm';
/** Below this API level, Downloads needs a storage permission that the app does not declare. */
const MEDIA_STORE_API_LEVEL = 29;

const PICKER_CANCELLED_CODE = 'CANCELLED';
const NO_MAIL_ACCOUNT_CODE = 'com.rnshare';

function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}

function getFileOptions({path, mimeType}: SharedFile) {
  return {url: convertPathToUri(path), type: mimeType};
}

/** Resolves to whether the system reported a completed action. */
async function openShareSheet(options: ShareOptions): Promise<boolean> {
  try {
    const {success} = await Share.open({...options, failOnCancel: false});
    return success;
  } catch (error) {
    // With `saveToFiles`, a cancellation rejects regardless of `failOnCancel`.
    if (hasErrorCode(error, PICKER_CANCELLED_CODE)) {
      return false;
    }
    throw error;
  }
}

function getEmailOptions({subject, body, attachment}: EmailDraft) {
  return {
    ...getFileOptions(attachment),
    subject,
    // Without `message`, the promise never settles on iOS.
    message: body,
    // iOS appends the extension. Without `filename` it shows the percent-encoded name.
    filename: getFileName(attachment.path).replace(/\.[^.]+$/, ''),
  };
}

/** The library's email target is Gmail on Android, and Apple Mail on iOS. */
async function isGmailMissing(): Promise<boolean> {
  return Platform.OS === 'android' && !(await Share.isPackageInstalled(GMAIL_PACKAGE)).isInstalled;
}

export const nativeShareService: ShareService = {
  async shareFile(file) {
    const isCompleted = await openShareSheet(getFileOptions(file));
    // Android reports the receiving app's result code, which most apps leave at "cancelled".
    return isCompleted || Platform.OS === 'android' ? 'shared' : 'cancelled';
  },

  async saveFile(file) {
    if (Platform.OS === 'android' && Platform.Version >= MEDIA_STORE_API_LEVEL) {
      const descriptor = {name: getFileName(file.path), parentFolder: '', mimeType: file.mimeType};
      await BlobUtil.MediaCollection.copyToMediaStore(descriptor, 'Download', file.path);
      return 'savedToDownloads';
    }
    // Android ignores `saveToFiles` and opens its share sheet.
    const isCompleted = await openShareSheet({...getFileOptions(file), saveToFiles: true});
    return isCompleted ? 'savedToChosenLocation' : 'cancelled';
  },

  async composeEmail(draft) {
    if (await isGmailMissing()) {
      return 'noMailApp';
    }
    try {
      // On iOS the result's `success` is false even though the composer opened.
      await Share.shareSingle({...getEmailOptions(draft), social: Social.Email});
      return 'opened';
    } catch (error) {
      if (hasErrorCode(error, NO_MAIL_ACCOUNT_CODE)) {
        return 'noMailApp';
      }
      throw error;
    }
  },
};
