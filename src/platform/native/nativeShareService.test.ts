import BlobUtil from 'react-native-blob-util';
import {setAndroidPlatform} from '../../../test/native/setPlatform';
import {nativeShareService} from './nativeShareService';

// The library's JavaScript runs for real; only its native module is replaced.
jest.mock(
  '../../../node_modules/react-native-share/lib/commonjs/codegenSpec/NativeRNShare',
  () => ({
    getConstants: () => ({}),
    isBase64File: async () => false,
    isPackageInstalled: () => mockNativeShare.isPackageInstalled(),
    open: (options: unknown) => mockNativeShare.open(options),
    shareSingle: (options: unknown) => mockNativeShare.shareSingle(options),
  }),
);
jest.mock('react-native-blob-util', () => ({MediaCollection: {copyToMediaStore: jest.fn()}}));

const mockNativeShare = {isPackageInstalled: jest.fn(), open: jest.fn(), shareSingle: jest.fn()};

const FILE = {path: '/cache/Unit 1.2.pdf', mimeType: 'application/pdf'};
const FILE_URI = 'file:///cache/Unit%201.2.pdf';
const DRAFT = {subject: 'Workbook', body: 'Attached.', attachment: FILE};

function createNativeError(code: string) {
  return Object.assign(new Error(code), {code});
}

afterEach(() => {
  jest.restoreAllMocks();
  Object.values(mockNativeShare).forEach(method => method.mockReset());
});

describe('shareFile', () => {
  test('shares the encoded URI of the file', async () => {
    mockNativeShare.open.mockResolvedValue({success: true});
    expect(await nativeShareService.shareFile(FILE)).toBe('shared');
    expect(mockNativeShare.open).toHaveBeenCalledWith(expect.objectContaining({urls: [FILE_URI]}));
  });

  test('reports a cancellation on iOS', async () => {
    mockNativeShare.open.mockResolvedValue({success: false, message: ''});
    expect(await nativeShareService.shareFile(FILE)).toBe('cancelled');
  });

  test("ignores Android's unreliable result code", async () => {
    setAndroidPlatform();
    mockNativeShare.open.mockResolvedValue({success: false, message: 'CANCELED'});
    expect(await nativeShareService.shareFile(FILE)).toBe('shared');
  });

  test('rejects when the share sheet fails', async () => {
    mockNativeShare.open.mockRejectedValue(createNativeError('error'));
    await expect(nativeShareService.shareFile(FILE)).rejects.toMatchObject({code: 'error'});
  });
});

describe('saveFile', () => {
  test('opens the Files picker on iOS', async () => {
    mockNativeShare.open.mockResolvedValue({success: true});
    expect(await nativeShareService.saveFile(FILE)).toBe('savedToChosenLocation');
    expect(mockNativeShare.open).toHaveBeenCalledWith(expect.objectContaining({saveToFiles: true}));
  });

  test('reports a cancelled Files picker', async () => {
    mockNativeShare.open.mockRejectedValue(createNativeError('CANCELLED'));
    expect(await nativeShareService.saveFile(FILE)).toBe('cancelled');
  });

  test('writes to Downloads from Android API 29', async () => {
    setAndroidPlatform(29);
    expect(await nativeShareService.saveFile(FILE)).toBe('savedToDownloads');
    expect(BlobUtil.MediaCollection.copyToMediaStore).toHaveBeenCalledWith(
      {name: 'Unit 1.2.pdf', parentFolder: '', mimeType: 'application/pdf'},
      'Download',
      FILE.path,
    );
  });

  test('rejects when the write to Downloads fails', async () => {
    setAndroidPlatform(29);
    jest
      .mocked(BlobUtil.MediaCollection.copyToMediaStore)
      .mockRejectedValueOnce(new Error('File could not be created'));
    await expect(nativeShareService.saveFile(FILE)).rejects.toThrow('could not be created');
  });

  test('opens the share sheet below Android API 29', async () => {
    setAndroidPlatform(28);
    mockNativeShare.open.mockResolvedValue({success: true});
    expect(await nativeShareService.saveFile(FILE)).toBe('savedToChosenLocation');
  });
});

describe('composeEmail', () => {
  test('treats any iOS resolution as an opened composer', async () => {
    mockNativeShare.shareSingle.mockResolvedValue([true, '']);
    expect(await nativeShareService.composeEmail(DRAFT)).toBe('opened');
  });

  test('passes a message, and the file name without its extension', async () => {
    mockNativeShare.shareSingle.mockResolvedValue([true, '']);
    await nativeShareService.composeEmail(DRAFT);
    expect(mockNativeShare.shareSingle).toHaveBeenCalledWith(
      expect.objectContaining({message: 'Attached.', filename: 'Unit 1.2'}),
    );
  });

  test('reports an iPhone without a Mail account', async () => {
    mockNativeShare.shareSingle.mockRejectedValue(createNativeError('com.rnshare'));
    expect(await nativeShareService.composeEmail(DRAFT)).toBe('noMailApp');
  });

  test('rejects when the attachment is unreadable', async () => {
    mockNativeShare.shareSingle.mockRejectedValue(createNativeError('no data'));
    await expect(nativeShareService.composeEmail(DRAFT)).rejects.toMatchObject({code: 'no data'});
  });

  test('opens Gmail on Android', async () => {
    setAndroidPlatform();
    mockNativeShare.isPackageInstalled.mockResolvedValue(true);
    mockNativeShare.shareSingle.mockResolvedValue({success: true});
    await nativeShareService.composeEmail(DRAFT);
    expect(mockNativeShare.shareSingle).toHaveBeenCalledWith(
      expect.objectContaining({social: 'email'}),
    );
  });

  test('reports no mail app on Android without Gmail', async () => {
    setAndroidPlatform();
    mockNativeShare.isPackageInstalled.mockResolvedValue(false);
    expect(await nativeShareService.composeEmail(DRAFT)).toBe('noMailApp');
  });
});
