import {createFakeFileStorage} from './createFakeFileStorage';
import {DEFAULT_DEVICE_STATE} from './DeviceState';

function createStorage(device = {}) {
  return createFakeFileStorage({...DEFAULT_DEVICE_STATE, ...device});
}

test('rejects a write whose parent directory is missing', async () => {
  await expect(createStorage().writeText('/data/images/a', 'a')).rejects.toThrow('ENOENT');
});

test.each(['copyFile', 'moveFile'] as const)('%s rejects an existing target', async method => {
  const storage = createStorage();
  await storage.writeText('/data/source', 'source');
  await storage.writeText('/data/target', 'target');

  await expect(storage[method]('/data/source', '/data/target')).rejects.toThrow('EEXIST');
});

test('rejects the write that exceeds the free space', async () => {
  const storage = createStorage({freeByteCount: 5});
  await storage.writeText('/data/first', 'abc');

  await expect(storage.writeText('/data/second', 'abc')).rejects.toThrow('ENOSPC');
});

test('deletes a directory without touching a sibling that shares its prefix', async () => {
  const storage = createStorage();
  await storage.createDirectory('/data/images/nested');
  await storage.writeText('/data/images/nested/a', 'a');
  await storage.writeText('/data/images.zip', 'b');

  await storage.deletePath('/data/images');

  expect(storage.listFilePaths('/data')).toEqual(['/data/images.zip']);
});
