/** @jest-environment ./test/support/timeZoneEnvironment.js */
import {createTestContext} from '../../test/support/createTestContext';
import {addNote, addQuestion} from '../../test/support/libraryBuilders';
import {setTimeZone} from '../../test/support/setTimeZone';
import {listQuestionAttempts, overrideAttempt, recordAttempt} from './attempts';
import {loadQuestion} from './questions';
import {deleteQuestions} from './undo';

async function setUpQuestion() {
  const context = await createTestContext();
  return {context, questionId: await addQuestion(context, await addNote(context))};
}

test.each([
  [true, {correctCount: 1, wrongCount: 0}],
  [false, {correctCount: 0, wrongCount: 1}],
])('an attempt with correct = %s raises one count', async (isCorrect, expectedCounts) => {
  const {context, questionId} = await setUpQuestion();
  await recordAttempt(context, questionId, isCorrect);
  expect(await loadQuestion(context, questionId)).toMatchObject({
    ...expectedCounts,
    lastStudiedAt: context.clock.getTime(),
  });
});

test('an override turns the miss into the one correct attempt', async () => {
  const {context, questionId} = await setUpQuestion();
  const {attemptId} = await recordAttempt(context, questionId, false);
  await overrideAttempt(context, attemptId);
  expect(await loadQuestion(context, questionId)).toMatchObject({correctCount: 1, wrongCount: 0});
  expect(await listQuestionAttempts(context, questionId)).toMatchObject([{correct: true}]);
});

test('a second override of one attempt is refused', async () => {
  const {context, questionId} = await setUpQuestion();
  const {attemptId} = await recordAttempt(context, questionId, false);
  await overrideAttempt(context, attemptId);
  await expect(overrideAttempt(context, attemptId)).rejects.toThrow('not a missed attempt');
  expect(await loadQuestion(context, questionId)).toMatchObject({correctCount: 1});
});

test('a deleted question takes no attempt', async () => {
  const {context, questionId} = await setUpQuestion();
  await deleteQuestions(context, [questionId]);
  await expect(recordAttempt(context, questionId, true)).rejects.toThrow('has been deleted');
  expect(await listQuestionAttempts(context, questionId)).toEqual([]);
});

test('an attempt keeps its day after travel to another time zone', async () => {
  const {context, questionId} = await setUpQuestion();
  setTimeZone('Asia/Seoul');
  context.clock.setTime(Date.parse('2026-06-01T15:30Z'));
  const {attemptId} = await recordAttempt(context, questionId, false);

  setTimeZone('Europe/London');
  await overrideAttempt(context, attemptId);

  expect(await listQuestionAttempts(context, questionId)).toMatchObject([{day: '2026-06-02'}]);
});

test('attempts are listed newest first', async () => {
  const {context, questionId} = await setUpQuestion();
  await recordAttempt(context, questionId, false);
  context.clock.advanceTime(1000);
  await recordAttempt(context, questionId, true);
  expect(await listQuestionAttempts(context, questionId)).toMatchObject([
    {correct: true},
    {correct: false},
  ]);
});
