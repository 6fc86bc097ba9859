/** @jest-environment ./test/support/timeZoneEnvironment.js */
import {createTestContext, type TestContext} from '../../../test/support/createTestContext';
import {addNote, addQuestion} from '../../../test/support/libraryBuilders';
import {setTimeZone} from '../../../test/support/setTimeZone';
import {setCompletionCount} from '../../../test/support/studyBuilders';
import {selectReminderState, updateReminderState} from '../../database/reminderStateRepository';
import {recordAttempt} from '../attempts';
import {deleteQuestions, resetQuestions, UNDO_WINDOW_MS, undoBatch} from '../undo';
import {setRemindersEnabled} from './reminderSettings';
import {syncReminders} from './syncReminders';

async function setUpQuestion(correctCount: number) {
  const context = await createTestContext({notificationPermission: 'granted'});
  context.clock.setTime(Date.parse('2026-06-01T10:00'));
  const noteId = await addNote(context);
  return {context, noteId, questionId: await addQuestion(context, noteId, {correctCount})};
}

async function syncAndInspect(context: TestContext) {
  await syncReminders(context);
  return {
    ...(await selectReminderState(context.database)),
    pending: context.reminderScheduler.getPendingReminders(),
  };
}

afterEach(() => jest.restoreAllMocks());

describe('the completion count', () => {
  test('and its date stay when a mastered question is answered on a later day', async () => {
    const {context, questionId} = await setUpQuestion(7);
    await syncReminders(context);
    context.clock.setTime(Date.parse('2026-06-02T10:00'));
    await recordAttempt(context, questionId, true);
    expect(await syncAndInspect(context)).toMatchObject({
      completionCount: 1,
      nextRepeatAt: Date.parse('2026-06-04T16:30'),
    });
  });

  test('and its date stay after a reset that is undone', async () => {
    const {context, questionId} = await setUpQuestion(7);
    await syncReminders(context);
    context.clock.setTime(Date.parse('2026-06-02T10:00'));
    const batchId = await resetQuestions(context, [questionId]);
    await syncReminders(context);
    await undoBatch(context, batchId);
    expect(await syncAndInspect(context)).toMatchObject({
      completionCount: 1,
      pending: [{at: Date.parse('2026-06-04T16:30')}],
    });
  });

  test('rises when a reset question is mastered again', async () => {
    const {context, questionId} = await setUpQuestion(7);
    await syncReminders(context);
    await resetQuestions(context, [questionId]);
    context.clock.advanceTime(UNDO_WINDOW_MS);
    for (let count = 0; count < 7; count++) {
      await syncReminders(context);
      await recordAttempt(context, questionId, true);
    }
    expect((await syncAndInspect(context)).completionCount).toBe(2);
  });

  test('rises only when the deletion of the last unmastered question is final', async () => {
    const {context, noteId} = await setUpQuestion(7);
    await deleteQuestions(context, [await addQuestion(context, noteId, {correctCount: 2})]);
    expect((await syncAndInspect(context)).completionCount).toBe(0);
    context.clock.advanceTime(UNDO_WINDOW_MS);
    expect((await syncAndInspect(context)).completionCount).toBe(1);
  });

  test('does not rise when that deletion is undone', async () => {
    const {context, noteId} = await setUpQuestion(7);
    const questionId = await addQuestion(context, noteId, {correctCount: 2});
    const batchId = await deleteQuestions(context, [questionId]);
    await syncReminders(context);
    await undoBatch(context, batchId);
    context.clock.advanceTime(UNDO_WINDOW_MS);
    expect(await syncAndInspect(context)).toMatchObject({
      completionCount: 0,
      pending: [{repeatsDaily: true}],
    });
  });

  test('rises while the permission is denied', async () => {
    const {context} = await setUpQuestion(7);
    context.device.notificationPermission = 'denied';
    expect(await syncAndInspect(context)).toMatchObject({completionCount: 1, pending: []});
  });
});

test('a new question resumes the daily reminder after the fifth completion', async () => {
  const {context, noteId} = await setUpQuestion(7);
  await setCompletionCount(context, 4);
  await syncReminders(context);
  await addQuestion(context, noteId);
  expect(await syncAndInspect(context)).toMatchObject({
    completionCount: 5,
    pending: [{repeatsDaily: true, body: '1 question still needs review'}],
  });
});

test.each([
  ['2026-06-03T10:00', [Date.parse('2026-06-07T16:30')]],
  ['2026-06-08T10:00', []],
])('after a second completion on 1 June, enabling at %s', async (time, expectedTimes) => {
  const {context} = await setUpQuestion(7);
  await setCompletionCount(context, 1);
  await setRemindersEnabled(context, false);
  await syncReminders(context);
  context.clock.setTime(Date.parse(time));
  await setRemindersEnabled(context, true);
  expect((await syncAndInspect(context)).pending.map(({at}) => at)).toEqual(expectedTimes);
});

test('a repeat reminder follows the phone from Seoul to London', async () => {
  setTimeZone('Asia/Seoul');
  const {context} = await setUpQuestion(7);
  await setCompletionCount(context, 1);
  expect((await syncAndInspect(context)).pending).toMatchObject([
    {at: Date.parse('2026-06-07T07:30Z')},
  ]);
  setTimeZone('Europe/London');
  expect((await syncAndInspect(context)).pending).toMatchObject([
    {at: Date.parse('2026-06-07T15:30Z')},
  ]);
});

test('a pending reminder is cancelled even if scheduledIds is empty', async () => {
  const {context} = await setUpQuestion(0);
  await syncReminders(context);
  await context.database.runTransaction(transaction =>
    updateReminderState(transaction, {enabled: false, scheduledIds: []}),
  );
  expect((await syncAndInspect(context)).pending).toEqual([]);
});

test('a scheduling error is logged, and leaves no outdated reminder', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const {context} = await setUpQuestion(0);
  await syncReminders(context);
  context.device.failsReminderScheduling = true;
  expect(await syncAndInspect(context)).toMatchObject({scheduledIds: [], pending: []});
  expect(warn).toHaveBeenCalledTimes(1);
});

test('a full disk does not stop the reminder', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const {context} = await setUpQuestion(0);
  context.device.isDiskFull = true;
  expect((await syncAndInspect(context)).pending).toHaveLength(1);
});

test('a sync with nothing to change commits nothing', async () => {
  const {context} = await setUpQuestion(7);
  await syncReminders(context);
  const listener = jest.fn();
  context.database.subscribeToCommits(listener);
  await syncReminders(context);
  expect(listener).not.toHaveBeenCalled();
});
