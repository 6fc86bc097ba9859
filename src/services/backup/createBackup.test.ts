import {unzipSync} from 'fflate';

import {createArchiveBytes, createLibraryContext} from '../../../test/support/backupBuilders';
import {getStoredImagePath, listStoredImages} from '../storedImages';
import {deleteQuestions} from '../undo';
import {loadBackup, writeBackupArchive, writeDataExport} from './createBackup';

test('the data export is one JSON file of the tables with a format version', async () => {
  const context = await createLibraryContext();

  const {path} = await writeDataExport(context);

  expect(JSON.parse(await context.fileStorage.readText(path))).toMatchObject({
    formatVersion: 1,
    subjects: [{name: 'Biology'}],
    notes: [{title: 'Midterm'}],
    questions: [
      {shortAnswer: 'Mitochondria', correctCount: 1, imageUri: expect.stringMatching(/^images\//)},
      {type: 'choice', wrongCount: 1},
    ],
    choiceOptions: [{label: 'Ribosome'}, {label: ''}, {label: '미토콘드리아', isCorrect: true}],
    attempts: [{correct: true}, {correct: false}],
  });
});

test('the archive holds the data file and every image', async () => {
  const context = await createLibraryContext();

  const paths = Object.keys(unzipSync(await createArchiveBytes(context)));

  expect(paths.sort()).toEqual([...(await listStoredImages(context)), 'redoleaf-data.json'].sort());
});

test('a backup leaves out a soft-deleted question with its options', async () => {
  const context = await createLibraryContext();
  const [shortQuestion, choiceQuestion] = (await loadBackup(context)).questions;

  await deleteQuestions(context, [choiceQuestion!.id]);

  expect(await loadBackup(context)).toMatchObject({questions: [shortQuestion], choiceOptions: []});
});

test('a backup leaves out the ids of scheduled reminders', async () => {
  const {reminderState} = await loadBackup(await createLibraryContext());

  expect(reminderState).toEqual({
    enabled: true,
    completionCount: 0,
    isComplete: false,
    completedDay: null,
  });
});

test('a backup lists an image that is already missing', async () => {
  const context = await createLibraryContext();
  const {imageUri} = (await loadBackup(context)).questions[0]!;

  await context.fileStorage.deletePath(getStoredImagePath(context, imageUri));

  expect((await loadBackup(context)).missingImages).toEqual([imageUri]);
});

test('a failed backup leaves no temporary file', async () => {
  const context = await createLibraryContext();
  jest.spyOn(context.zipArchiver, 'createArchive').mockRejectedValue(new Error('ENOSPC'));

  await expect(writeBackupArchive(context, () => {})).rejects.toThrow('ENOSPC');

  expect(context.fileStorage.listFilePaths(context.fileStorage.cacheDirectory)).toEqual([]);
});
