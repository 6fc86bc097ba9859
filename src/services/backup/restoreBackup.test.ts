import fc from 'fast-check';

import {
  createArchiveBytes,
  createLibraryContext,
  readLibraryContent,
  restoreArchiveBytes,
} from '../../../test/support/backupBuilders';
import {createTestContext, restartTestContext} from '../../../test/support/createTestContext';
import {addNote, addQuestion, addSubject} from '../../../test/support/libraryBuilders';
import {deleteNote} from '../notes';
import {getStoredImagePath, listImageUris, listStoredImages} from '../storedImages';
import {loadBackup} from './createBackup';

test('restoring on an empty phone gives the same rows and image bytes', async () => {
  const source = await createLibraryContext();
  const target = await createTestContext();

  await restoreArchiveBytes(target, await createArchiveBytes(source));

  expect(await readLibraryContent(target)).toEqual(await readLibraryContent(source));
});

test('restoring replaces the previous library', async () => {
  const source = await createTestContext();
  await addSubject(source, 'History');
  const target = await createLibraryContext();

  await restoreArchiveBytes(target, await createArchiveBytes(source));

  expect(await readLibraryContent(target)).toEqual(await readLibraryContent(source));
});

test('restoring stores every image under a new name and deletes the previous files', async () => {
  const context = await createLibraryContext();
  const previousUris = await listStoredImages(context);

  await restoreArchiveBytes(context, await createArchiveBytes(context));

  const uris = await listStoredImages(context);
  expect(uris).toHaveLength(previousUris.length);
  expect(uris.filter(uri => previousUris.includes(uri))).toEqual([]);
});

test('the attempts of a deleted note are restored', async () => {
  const source = await createLibraryContext();
  await deleteNote(source, (await loadBackup(source)).notes[0]!.id);
  const target = await createTestContext();

  await restoreArchiveBytes(target, await createArchiveBytes(source));

  expect((await loadBackup(target)).attempts).toHaveLength(2);
});

test('a backup with an image that was already missing restores', async () => {
  const source = await createLibraryContext();
  const {imageUri} = (await loadBackup(source)).questions[0]!;
  await source.fileStorage.deletePath(getStoredImagePath(source, imageUri));
  const target = await createTestContext();

  await restoreArchiveBytes(target, await createArchiveBytes(source));

  const {questions, missingImages} = await loadBackup(target);
  expect(missingImages).toEqual([questions[0]!.imageUri]);
});

test('a failed commit keeps the previous library and no copied image', async () => {
  const bytes = await createArchiveBytes(await createLibraryContext());
  const context = await createLibraryContext();
  const expectedUris = await listStoredImages(context);
  jest.spyOn(context.database, 'runTransaction').mockRejectedValueOnce(new Error('disk is full'));

  await expect(restoreArchiveBytes(context, bytes)).rejects.toThrow('disk is full');

  expect(await listStoredImages(context)).toEqual(expectedUris);
});

// The library has 7 images. The first deletePath call removes the archive, and the rest old images.
test.each([
  ['copyFile', 1, 'previous'],
  ['copyFile', 7, 'previous'],
  ['deletePath', 1, 'previous'],
  ['deletePath', 2, 'restored'],
  ['deletePath', 8, 'restored'],
] as const)(
  'process termination in %s call %i leaves the %s library whole',
  async (methodName, terminatedCall, survivor) => {
    const source = await createLibraryContext();
    const bytes = await createArchiveBytes(source);
    const context = await createLibraryContext();
    const expectedContent = await readLibraryContent(survivor === 'restored' ? source : context);

    await new Promise<void>(resolve => {
      const callMethod = context.fileStorage[methodName];
      const spy = jest.spyOn(context.fileStorage, methodName);
      spy.mockImplementation((path: string, targetPath = '') => {
        if (spy.mock.calls.length < terminatedCall) {
          return callMethod(path, targetPath);
        }
        spy.mockRestore();
        resolve();
        return new Promise(() => {});
      });
      void restoreArchiveBytes(context, bytes);
    });
    const restarted = await restartTestContext(context);

    expect(await readLibraryContent(restarted)).toEqual(expectedContent);
    expect((await listStoredImages(restarted)).sort()).toEqual(
      (await loadBackup(restarted)).questions.flatMap(listImageUris).sort(),
    );
  },
);

test('any valid names and answers survive a backup and restore', async () => {
  const textArbitrary = fc
    .oneof(
      fc.string({unit: 'grapheme', minLength: 1, maxLength: 8}),
      fc.constantFrom("'; DROP TABLE notes", '</div><script>', '"\\n"', '100%_'),
    )
    .filter(text => text.trim() !== '');

  await fc.assert(
    fc.asyncProperty(textArbitrary, textArbitrary, textArbitrary, async (name, title, answer) => {
      const source = await createTestContext();
      const noteId = await addNote(source, title, await addSubject(source, name));
      await addQuestion(source, noteId, {answer});
      const target = await createTestContext();

      await restoreArchiveBytes(target, await createArchiveBytes(source));

      expect(await readLibraryContent(target)).toEqual(await readLibraryContent(source));
    }),
    {seed: 1, numRuns: 20},
  );
});
