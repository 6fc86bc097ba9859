import {open} from '@op-engineering/op-sqlite';
import {nativeDatabase} from './nativeDatabase';
import {nativeFileStorage} from './nativeFileStorage';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../test/native/reactNativeFs'),
);
jest.mock('react-native-blob-util', () =>
  jest.requireActual('../../../test/native/reactNativeBlobUtil'),
);
jest.mock('@op-engineering/op-sqlite', () => ({open: jest.fn()}));

const execute = jest.fn();

beforeEach(() => {
  jest.mocked(open).mockReturnValue({execute} as never);
});

test('the database file is in the data directory', async () => {
  await nativeDatabase.open();
  expect(open).toHaveBeenLastCalledWith(
    expect.objectContaining({location: nativeFileStorage.dataDirectory}),
  );
});

test('a statement with parameters returns its rows', async () => {
  execute.mockImplementation(async (_sql, [value]) => ({rows: [{value}], rowsAffected: 0}));
  const executor = await nativeDatabase.open();
  expect(await executor.execute('SELECT ? AS value', [7])).toEqual([{value: 7}]);
});

test('a synchronous failure to open becomes a rejection', async () => {
  jest.mocked(open).mockImplementation(() => {
    throw new Error('unable to open database file');
  });
  await expect(nativeDatabase.open()).rejects.toThrow('unable to open database file');
});

test("a failed statement rejects with SQLite's message", async () => {
  execute.mockRejectedValue(new Error('database or disk is full'));
  const executor = await nativeDatabase.open();
  await expect(executor.execute('COMMIT')).rejects.toThrow('disk is full');
});
