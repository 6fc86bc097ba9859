import {listContents, unzip, zip} from 'react-native-zip-archive';
import {nativeZipArchiver} from './nativeZipArchiver';

jest.mock('react-native-zip-archive', () => ({
  NO_COMPRESSION: 0,
  listContents: jest.fn(),
  unzip: jest.fn(),
  zip: jest.fn(),
}));

test('an archive is stored without compression', async () => {
  await nativeZipArchiver.createArchive('/cache/staging', '/cache/backup.zip');
  expect(zip).toHaveBeenCalledWith('/cache/staging', '/cache/backup.zip', 0);
});

test('entries are files only, with their uncompressed sizes', async () => {
  jest.mocked(listContents).mockResolvedValue([
    {path: 'images/', size: 0, compressedSize: 0, isDirectory: true, isEncrypted: false},
    {path: 'images/a.jpg', size: 900, compressedSize: 40, isDirectory: false, isEncrypted: false},
  ]);
  expect(await nativeZipArchiver.listEntries('/cache/backup.zip')).toEqual([
    {path: 'images/a.jpg', byteCount: 900},
  ]);
});

test('listing a corrupt archive rejects', async () => {
  jest.mocked(listContents).mockRejectedValue({code: 'ERR_CORRUPT_ARCHIVE'});
  await expect(nativeZipArchiver.listEntries('/cache/backup.zip')).rejects.toEqual({
    code: 'ERR_CORRUPT_ARCHIVE',
  });
});

test('a failed extraction rejects', async () => {
  jest.mocked(unzip).mockRejectedValue({code: 'ERR_UNZIP'});
  await expect(
    nativeZipArchiver.extractArchive('/cache/backup.zip', '/cache/staging'),
  ).rejects.toEqual({code: 'ERR_UNZIP'});
});
