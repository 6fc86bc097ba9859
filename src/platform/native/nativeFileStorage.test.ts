import {nativeFileStorage} from './nativeFileStorage';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../test/native/reactNativeFs'),
);
jest.mock('react-native-blob-util', () =>
  jest.requireActual('../../../test/native/reactNativeBlobUtil'),
);

const {cacheDirectory} = nativeFileStorage;

test('writeBase64 stores the decoded bytes', async () => {
  await nativeFileStorage.writeBase64(`${cacheDirectory}/file`, 'bGVhZg==');
  expect(await nativeFileStorage.readText(`${cacheDirectory}/file`)).toBe('leaf');
});

test('readBase64 encodes the UTF-8 bytes of a text file', async () => {
  await nativeFileStorage.writeText(`${cacheDirectory}/file`, '잎');
  expect(await nativeFileStorage.readBase64(`${cacheDirectory}/file`)).toBe('7J6O');
});

test('reading a missing file rejects', async () => {
  await expect(nativeFileStorage.readBase64(`${cacheDirectory}/missing`)).rejects.toMatchObject({
    code: 'ENOENT',
  });
});

test('deleting a missing path is not an error', async () => {
  await expect(nativeFileStorage.deletePath(`${cacheDirectory}/missing`)).resolves.toBeUndefined();
});

test('deleting a directory deletes its contents', async () => {
  await nativeFileStorage.createDirectory(`${cacheDirectory}/parent/child`);
  await nativeFileStorage.deletePath(`${cacheDirectory}/parent`);
  expect(await nativeFileStorage.listDirectory(cacheDirectory)).toEqual([]);
});

test('a listing names the directories and the files', async () => {
  await nativeFileStorage.createDirectory(`${cacheDirectory}/directory`);
  await nativeFileStorage.writeText(`${cacheDirectory}/file`, '');
  expect(await nativeFileStorage.listDirectory(cacheDirectory)).toEqual(['directory', 'file']);
});
