import {createTestContext} from '../../test/support/createTestContext';
import {addNote, addQuestion} from '../../test/support/libraryBuilders';
import {addAttempts} from '../../test/support/studyBuilders';
import {deleteNote} from './notes';
import {listDayTotals, listNoteTotalsOfDay, loadRecordOverview, loadStreak} from './studyRecord';

// The test clock reads Wednesday 14 January 2026.
async function setUpQuestion() {
  const context = await createTestContext();
  const noteId = await addNote(context);
  return {context, noteId, questionId: await addQuestion(context, noteId)};
}

test.each([
  [[], 0],
  [['2026-01-14'], 1],
  [['2026-01-12', '2026-01-13'], 2],
  [['2026-01-11', '2026-01-12'], 0],
  [['2026-01-10', '2026-01-12', '2026-01-13', '2026-01-14'], 3],
])('the streak of %j is %i', async (days, expectedStreak) => {
  const {context, questionId} = await setUpQuestion();
  for (const day of days) {
    await addAttempts(context, questionId, day, [true, false]);
  }
  expect(await loadStreak(context)).toBe(expectedStreak);
});

test('day totals include both ends of the range and nothing beyond', async () => {
  const {context, questionId} = await setUpQuestion();
  await addAttempts(context, questionId, '2026-01-04', [true]);
  await addAttempts(context, questionId, '2026-01-05', [true, false, true]);
  await addAttempts(context, questionId, '2026-01-11', [false]);
  await addAttempts(context, questionId, '2026-01-12', [true]);
  expect(await listDayTotals(context, {firstDay: '2026-01-05', lastDay: '2026-01-11'})).toEqual([
    {day: '2026-01-05', correctCount: 2, missedCount: 1},
    {day: '2026-01-11', correctCount: 0, missedCount: 1},
  ]);
});

test('deleted notes share one total, which comes last', async () => {
  const {context, questionId} = await setUpQuestion();
  await addAttempts(context, questionId, '2026-01-13', [true]);
  for (const title of ['Quiz 1', 'Quiz 2']) {
    const noteId = await addNote(context, title);
    await addAttempts(context, await addQuestion(context, noteId), '2026-01-13', [true, false]);
    await deleteNote(context, noteId);
  }
  expect(await listNoteTotalsOfDay(context, '2026-01-13')).toMatchObject([
    {note: {title: 'Midterm', subject: {name: 'Biology'}}, correctCount: 1, missedCount: 0},
    {note: null, correctCount: 2, missedCount: 2},
  ]);
});

test('the overview counts the week from Monday, and notes over all time', async () => {
  const {context, questionId} = await setUpQuestion();
  await addAttempts(context, questionId, '2026-01-11', [true, true]);
  await addAttempts(context, questionId, '2026-01-12', [false]);
  expect(await loadRecordOverview(context)).toMatchObject({
    range: {firstDay: '2026-01-11', lastDay: '2026-01-14'},
    weekCounts: {correctCount: 0, missedCount: 1},
    noteTotals: [{correctCount: 2, missedCount: 1}],
  });
});

test('the overview reaches an attempt that is dated after today', async () => {
  const {context, questionId} = await setUpQuestion();
  await addAttempts(context, questionId, '2026-01-19', [true]);
  expect((await loadRecordOverview(context))?.range).toEqual({
    firstDay: '2026-01-14',
    lastDay: '2026-01-19',
  });
});
