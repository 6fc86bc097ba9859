import {createTestContext, restartTestContext} from '../../../test/support/createTestContext';
import {pickPhotos} from './photos';

test('the next launch deletes a picked photo that was never opened', async () => {
  const context = await createTestContext();
  const {fileStorage} = context;
  context.script.filesToPick.push(Uint8Array.of(1));
  await pickPhotos(context, 'gallery', 1);
  expect(fileStorage.listFilePaths(fileStorage.cacheDirectory)).toHaveLength(1);

  await restartTestContext(context);

  expect(fileStorage.listFilePaths(fileStorage.cacheDirectory)).toEqual([]);
});
