import {createTestContext, type TestContext} from '../../test/support/createTestContext';
import {addNote, addQuestion, buildChoiceAnswer} from '../../test/support/libraryBuilders';
import {countQuestionData, countRows, NO_QUESTION_DATA} from '../../test/support/storageState';
import {recordAttempt} from './attempts';
import {deleteNote} from './notes';
import {loadQuestion} from './questions';
import {
  deleteQuestions,
  expireUndoBatches,
  loadUndoBatches,
  resetQuestions,
  undoBatch,
} from './undo';

let context: TestContext;
let noteId: string;
let questionId: string;
beforeEach(async () => {
  context = await createTestContext();
  noteId = await addNote(context);
  const answer = buildChoiceAnswer(['a', 'b']);
  questionId = await addQuestion(context, noteId, {answer, correctCount: 5, wrongCount: 3});
});

/** Returns "correct/wrong", or "deleted". */
async function loadCounts(id = questionId) {
  const question = await loadQuestion(context, id);
  return question ? `${question.correctCount}/${question.wrongCount}` : 'deleted';
}

describe('reset', () => {
  test('clears both counts and keeps the attempts', async () => {
    await recordAttempt(context, questionId, false);
    await resetQuestions(context, [questionId]);
    expect(await loadCounts()).toBe('0/0');
    expect(await countRows(context, 'attempts')).toBe(1);
  });

  test('Undo restores both counts', async () => {
    await undoBatch(context, await resetQuestions(context, [questionId]));
    expect(await loadCounts()).toBe('5/3');
  });

  test('Undo keeps an answer given since', async () => {
    const batchId = await resetQuestions(context, [questionId]);
    await recordAttempt(context, questionId, true);
    await undoBatch(context, batchId);
    expect(await loadCounts()).toBe('6/3');
  });

  test('a second Undo adds nothing', async () => {
    const batchId = await resetQuestions(context, [questionId]);
    await Promise.all([undoBatch(context, batchId), undoBatch(context, batchId)]);
    expect(await loadCounts()).toBe('5/3');
  });

  test('of several questions has one Undo', async () => {
    const otherId = await addQuestion(context, noteId, {correctCount: 7});
    const batchId = await resetQuestions(context, [questionId, otherId]);
    expect(await loadUndoBatches(context)).toMatchObject([{kind: 'reset', questionCount: 2}]);

    await undoBatch(context, batchId);
    expect([await loadCounts(), await loadCounts(otherId)]).toEqual(['5/3', '7/0']);
  });

  test('expiry keeps the question', async () => {
    await resetQuestions(context, [questionId]);
    context.clock.advanceTime(5000);
    await expireUndoBatches(context);
    expect(await loadCounts()).toBe('0/0');
    expect(await loadUndoBatches(context)).toEqual([]);
  });
});

describe('delete', () => {
  test.each([
    [4000, ['5/3', '0/0']],
    [5000, ['deleted', '0/0']],
    [8000, ['deleted', 'deleted']],
  ])('after deletions at 0 and 3000 ms, Undo at %i ms gives %j', async (time, expectedCounts) => {
    const otherId = await addQuestion(context, noteId);
    const firstBatchId = await deleteQuestions(context, [questionId]);
    context.clock.advanceTime(3000);
    const secondBatchId = await deleteQuestions(context, [otherId]);
    context.clock.advanceTime(time - 3000);

    await undoBatch(context, firstBatchId);
    await undoBatch(context, secondBatchId);

    expect([await loadCounts(), await loadCounts(otherId)]).toEqual(expectedCounts);
  });

  test('keeps the rows and files until the window closes', async () => {
    await deleteQuestions(context, [questionId]);
    context.clock.advanceTime(4999);
    await expireUndoBatches(context);
    expect(await countQuestionData(context)).toMatchObject({questions: 1, options: 2, files: 3});
  });

  test('purges the rows and files when the window closes', async () => {
    await deleteQuestions(context, [questionId]);
    context.clock.advanceTime(5000);
    await expireUndoBatches(context);
    expect(await countQuestionData(context)).toEqual(NO_QUESTION_DATA);
  });

  test('of an already deleted question opens no second window', async () => {
    await deleteQuestions(context, [questionId]);
    await deleteQuestions(context, [questionId]);
    expect(await loadUndoBatches(context)).toHaveLength(1);
  });

  test('Undo after the note is deleted does nothing and leaves no orphan', async () => {
    const batchId = await deleteQuestions(context, [questionId]);
    await deleteNote(context, noteId);
    await undoBatch(context, batchId);
    expect(await countQuestionData(context)).toEqual(NO_QUESTION_DATA);
  });
});
