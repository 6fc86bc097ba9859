import {createTestContext, type TestContext} from '../../test/support/createTestContext';
import {addNote, addQuestion, buildImage} from '../../test/support/libraryBuilders';
import {loadQuestion} from './questions';
import {updateQuestionImage} from './saveQuestion';
import {searchLibrary} from './search';
import {startSearchTextRecognition} from './searchTextRecognition';

let context: TestContext;
let noteId: string;
let stopRecognition: () => void;

beforeEach(async () => {
  context = await createTestContext();
  noteId = await addNote(context);
  context.script.recognizedText = 'Which organelle makes ATP?';
});
afterEach(() => stopRecognition());

/** The fakes settle through microtasks only, so one macrotask completes all background work. */
function flushBackgroundWork() {
  return new Promise(resolve => setTimeout(resolve, 0));
}

async function countMatches(query: string) {
  await flushBackgroundWork();
  return (await searchLibrary(context, query))?.questions.length;
}

test('recognizes the questions that exist at the start', async () => {
  await addQuestion(context, noteId);
  await addQuestion(context, noteId);
  stopRecognition = startSearchTextRecognition(context);
  expect(await countMatches('organelle')).toBe(2);
});

test('recognizes a question after it is saved', async () => {
  stopRecognition = startSearchTextRecognition(context);
  await addQuestion(context, noteId);
  expect(await countMatches('organelle')).toBe(1);
});

test('an image that fails blocks no other, and waits for the next start', async () => {
  await addQuestion(context, noteId);
  await addQuestion(context, noteId);
  jest.spyOn(context.textRecognizer, 'recognizeText').mockRejectedValueOnce(new Error('failed'));

  stopRecognition = startSearchTextRecognition(context);
  expect(await countMatches('organelle')).toBe(1);

  stopRecognition();
  stopRecognition = startSearchTextRecognition(context);
  expect(await countMatches('organelle')).toBe(2);
});

test('the text of a replaced image is no longer found, even if recognition then fails', async () => {
  const questionId = await addQuestion(context, noteId);
  stopRecognition = startSearchTextRecognition(context);
  await flushBackgroundWork();

  context.device.failsTextRecognition = true;
  await updateQuestionImage(context, questionId, buildImage());

  expect(await countMatches('organelle')).toBe(0);
});

test('a result that arrives after the image has changed is discarded', async () => {
  const questionId = await addQuestion(context, noteId);
  jest.spyOn(context.textRecognizer, 'recognizeText').mockImplementationOnce(async () => {
    await updateQuestionImage(context, questionId, buildImage());
    return 'text of the previous image';
  });

  stopRecognition = startSearchTextRecognition(context);
  await flushBackgroundWork();

  expect((await loadQuestion(context, questionId))?.searchText).toBe('Which organelle makes ATP?');
});
