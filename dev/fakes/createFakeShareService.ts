import type {SharedFile, ShareService} from '../../src/platform/ShareService';
import type {FakeFileStorage} from './createFakeFileStorage';
import type {DeviceState} from './DeviceState';

export interface RecordedShare {
  method: keyof ShareService;
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
  /** Set by `composeEmail` only. */
  email?: {subject: string; body: string};
}

export interface FakeShareService extends ShareService {
  /** The files that left the app. A cancelled share is not recorded. */
  shares: RecordedShare[];
}

export function createFakeShareService(
  device: DeviceState,
  fileStorage: FakeFileStorage,
  onShare?: (share: RecordedShare) => void,
): FakeShareService {
  const shares: RecordedShare[] = [];

  function recordShare(
    method: RecordedShare['method'],
    {path, mimeType}: SharedFile,
    email?: RecordedShare['email'],
  ) {
    if (!path.startsWith(`${fileStorage.cacheDirectory}/`)) {
      throw new Error(`A shared file must be under cacheDirectory, got ${path}`);
    }
    const fileName = path.slice(path.lastIndexOf('/') + 1);
    const share = {method, fileName, mimeType, bytes: fileStorage.readBytes(path), email};
    shares.push(share);
    onShare?.(share);
  }

  return {
    shares,
    async shareFile(file) {
      if (device.cancelsSharing) {
        return 'cancelled';
      }
      recordShare('shareFile', file);
      return 'shared';
    },
    async saveFile(file) {
      if (device.cancelsSharing) {
        return 'cancelled';
      }
      recordShare('saveFile', file);
      return 'savedToDownloads';
    },
    async composeEmail({attachment, subject, body}) {
      if (!device.hasMailApp) {
        return 'noMailApp';
      }
      recordShare('composeEmail', attachment, {subject, body});
      return 'opened';
    },
  };
}
