import {createTestContext, type TestContext} from '../../test/support/createTestContext';
import {addNote, addQuestion, addSubject} from '../../test/support/libraryBuilders';
import {countRows, listImageFiles} from '../../test/support/storageState';
import {listQuestionAttempts, recordAttempt} from './attempts';
import {loadSubjectDetail} from './libraryDetails';
import {moveQuestions} from './moveQuestions';
import {deleteNote, loadNote, moveNote, renameNote} from './notes';
import {loadQuestion} from './questions';
import {listImageUris} from './storedImages';

let context: TestContext;
let subjectId: string;
let noteId: string;
beforeEach(async () => {
  context = await createTestContext();
  subjectId = await addSubject(context);
  noteId = await addNote(context, 'Midterm', subjectId);
});

test('a note reports its counts and its latest study time', async () => {
  await addQuestion(context, noteId, {correctCount: 7, lastStudiedAt: 20});
  await addQuestion(context, noteId, {correctCount: 1, lastStudiedAt: 10});
  expect((await loadSubjectDetail(context, subjectId))?.notes).toMatchObject([
    {questionCount: 2, masteredCount: 1, lastStudiedAt: 20},
  ]);
});

test('adding a question makes its note the most recent', async () => {
  context.clock.advanceTime(1000);
  await addNote(context, 'Final', subjectId);
  context.clock.advanceTime(1000);
  await addQuestion(context, noteId);
  expect((await loadSubjectDetail(context, subjectId))?.notes[0]?.title).toBe('Midterm');
});

test('an invalid title keeps the previous one', async () => {
  await expect(renameNote(context, noteId, 'a'.repeat(61))).rejects.toThrow('60 characters');
  expect((await loadNote(context, noteId))?.note.title).toBe('Midterm');
});

test('a moved note takes its questions to the other subject', async () => {
  await addQuestion(context, noteId);
  const targetId = await addSubject(context, 'Chemistry');
  await moveNote(context, noteId, targetId);
  expect((await loadSubjectDetail(context, subjectId))?.subject.questionCount).toBe(0);
  expect((await loadSubjectDetail(context, targetId))?.subject.questionCount).toBe(1);
});

test('deleting a note deletes only its own files', async () => {
  await addQuestion(context, noteId);
  const keptId = await addQuestion(context, await addNote(context, 'Final', subjectId));
  await deleteNote(context, noteId);
  const keptQuestion = await loadQuestion(context, keptId);
  expect(listImageFiles(context)).toEqual(listImageUris(keptQuestion!).sort());
});

test('attempts outlive their note', async () => {
  const questionId = await addQuestion(context, noteId);
  for (const isCorrect of [true, false, true]) {
    await recordAttempt(context, questionId, isCorrect);
  }
  await deleteNote(context, noteId);
  expect(await countRows(context, 'attempts')).toBe(3);
});

describe('moving a question', () => {
  test('moves its progress and its attempts, without an undo entry', async () => {
    const questionId = await addQuestion(context, noteId);
    await recordAttempt(context, questionId, true);
    const targetId = await addNote(context, 'Final');

    await moveQuestions(context, [questionId], targetId);

    expect(await loadQuestion(context, questionId)).toMatchObject({
      noteId: targetId,
      correctCount: 1,
    });
    expect(await listQuestionAttempts(context, questionId)).toMatchObject([{noteId: targetId}]);
    expect(await countRows(context, 'undoEntries')).toBe(0);
  });

  test('to a deleted note is refused', async () => {
    const questionId = await addQuestion(context, noteId);
    await expect(moveQuestions(context, [questionId], 'deleted')).rejects.toThrow(
      'This note has been deleted.',
    );
  });
});
