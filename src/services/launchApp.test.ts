import {
  createTestContext,
  restartTestContext,
  type TestContext,
} from '../../test/support/createTestContext';
import {addNote, addQuestion, buildChoiceAnswer} from '../../test/support/libraryBuilders';
import {countQuestionData, listImageFiles, NO_QUESTION_DATA} from '../../test/support/storageState';
import {loadQuestion} from './questions';
import {createImageDirectory, getStoredImagePath} from './storedImages';
import {deleteQuestions, undoBatch} from './undo';

let context: TestContext;
let noteId: string;
beforeEach(async () => {
  context = await createTestContext();
  noteId = await addNote(context);
});
afterEach(() => jest.restoreAllMocks());

async function writeOrphanFile() {
  await createImageDirectory(context);
  await context.fileStorage.writeText(getStoredImagePath(context, 'images/orphan.jpg'), 'orphan');
}

test('purges a deletion whose window closed while the app was not running', async () => {
  const questionId = await addQuestion(context, noteId, {answer: buildChoiceAnswer(['a', 'b'])});
  await deleteQuestions(context, [questionId]);
  context.clock.advanceTime(60_000);
  expect(await countQuestionData(await restartTestContext(context))).toEqual(NO_QUESTION_DATA);
});

test('keeps a deletion that can still be undone', async () => {
  const questionId = await addQuestion(context, noteId);
  const batchId = await deleteQuestions(context, [questionId]);
  context.clock.advanceTime(3000);

  const restarted = await restartTestContext(context);
  await undoBatch(restarted, batchId);

  expect(await loadQuestion(restarted, questionId)).not.toBeNull();
  expect(listImageFiles(restarted)).toHaveLength(3);
});

test('deletes only the files that no image column refers to', async () => {
  await addQuestion(context, noteId, {image: {maskBase64: btoa('mask')}});
  const referencedFiles = listImageFiles(context);
  await writeOrphanFile();
  expect(listImageFiles(await restartTestContext(context))).toEqual(referencedFiles);
});

test('deletes no file while the question table is empty', async () => {
  await writeOrphanFile();
  expect(listImageFiles(await restartTestContext(context))).toEqual(['images/orphan.jpg']);
});

test('deletes no file if the database is of a newer version', async () => {
  await addQuestion(context, noteId);
  await writeOrphanFile();
  await context.database.execute('PRAGMA user_version = 99');
  await expect(restartTestContext(context)).rejects.toThrow('newer version');
  expect(listImageFiles(context)).toHaveLength(4);
});

test('opens the library when a full disk prevents the purge', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const keptId = await addQuestion(context, noteId);
  await deleteQuestions(context, [await addQuestion(context, noteId)]);
  context.clock.advanceTime(60_000);
  context.device.isDiskFull = true;
  expect(await loadQuestion(await restartTestContext(context), keptId)).not.toBeNull();
});
