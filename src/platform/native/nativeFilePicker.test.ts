import {
  CachesDirectoryPath,
  exists,
  pickFile,
  readFile,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {setAndroidPlatform} from '../../../test/native/setPlatform';
import {nativeFilePicker} from './nativeFilePicker';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../test/native/reactNativeFs'),
);

const SOURCE_PATH = `${CachesDirectoryPath}/source.zip`;
const TARGET_PATH = `${CachesDirectoryPath}/target.zip`;

afterEach(() => jest.restoreAllMocks());

test('the chosen file is copied to the target path', async () => {
  await writeFile(SOURCE_PATH, 'archive');
  jest.mocked(pickFile).mockResolvedValue([SOURCE_PATH]);
  expect(await nativeFilePicker.pickZipFile(TARGET_PATH)).toBe('picked');
  expect(await readFile(TARGET_PATH, 'utf8')).toBe('archive');
});

test('a cancellation writes nothing', async () => {
  jest.mocked(pickFile).mockResolvedValue([]);
  expect(await nativeFilePicker.pickZipFile(TARGET_PATH)).toBe('cancelled');
  expect(await exists(TARGET_PATH)).toBe(false);
});

test('an unreadable file rejects', async () => {
  jest.mocked(pickFile).mockResolvedValue([SOURCE_PATH]);
  await expect(nativeFilePicker.pickZipFile(TARGET_PATH)).rejects.toMatchObject({code: 'ENOENT'});
});

test('Android also offers files with a generic MIME type', async () => {
  setAndroidPlatform();
  jest.mocked(pickFile).mockResolvedValue([]);
  await nativeFilePicker.pickZipFile(TARGET_PATH);
  expect(pickFile).toHaveBeenLastCalledWith({
    mimeTypes: expect.arrayContaining(['application/octet-stream']),
  });
});
