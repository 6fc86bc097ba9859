import {createTestContext, type TestContext} from '../../test/support/createTestContext';
import {
  addNote,
  addQuestion,
  addSubject,
  buildChoiceAnswer,
} from '../../test/support/libraryBuilders';
import {countQuestionData, countRows, NO_QUESTION_DATA} from '../../test/support/storageState';
import {recordAttempt} from './attempts';
import {deleteSubject, loadSubjects, reorderSubjects, updateSubject} from './subjects';
import {deleteQuestions} from './undo';

let context: TestContext;
beforeEach(async () => {
  context = await createTestContext();
});

async function loadNames() {
  return (await loadSubjects(context)).map(subject => subject.name);
}

test('two subjects can have the same name', async () => {
  await addSubject(context, 'Biology');
  await addSubject(context, ' Biology ');
  expect(await loadNames()).toEqual(['Biology', 'Biology']);
});

test('a blank name stores nothing', async () => {
  await expect(addSubject(context, '  ')).rejects.toThrow('Enter a name for the subject.');
  expect(await loadNames()).toEqual([]);
});

test('a name that looks like SQL is stored literally', async () => {
  await addSubject(context, "'; DROP TABLE subjects; --");
  expect(await loadNames()).toEqual(["'; DROP TABLE subjects; --"]);
});

test('editing changes the name, color and icon', async () => {
  const fields = {name: 'Law', colorKey: 'red', iconKey: 'law'} as const;
  await updateSubject(context, await addSubject(context), fields);
  expect(await loadSubjects(context)).toMatchObject([fields]);
});

test('a new subject follows the reordered ones', async () => {
  const first = await addSubject(context, 'A');
  const second = await addSubject(context, 'B');
  await reorderSubjects(context, [second, first]);
  await addSubject(context, 'C');
  expect(await loadNames()).toEqual(['B', 'A', 'C']);
});

test('the counts leave out deleted questions and other subjects', async () => {
  const subjectId = await addSubject(context);
  const noteId = await addNote(context, 'Midterm', subjectId);
  await addNote(context, 'Empty', subjectId);
  await addQuestion(context, noteId, {correctCount: 6});
  await addQuestion(context, noteId, {correctCount: 7});
  await deleteQuestions(context, [await addQuestion(context, noteId, {correctCount: 8})]);
  await addQuestion(context, await addNote(context));

  const [subject] = await loadSubjects(context);

  expect(subject).toMatchObject({noteCount: 2, questionCount: 2, masteredCount: 1});
});

describe('deleting a subject', () => {
  let subjectId: string;
  beforeEach(async () => {
    subjectId = await addSubject(context);
    const noteId = await addNote(context, 'Midterm', subjectId);
    const answer = buildChoiceAnswer(['a', 'b']);
    await recordAttempt(context, await addQuestion(context, noteId, {answer}), true);
    await deleteQuestions(context, [await addQuestion(context, noteId)]);
  });

  test('leaves only the attempts', async () => {
    await deleteSubject(context, subjectId);
    expect(await countQuestionData(context)).toEqual(NO_QUESTION_DATA);
    expect(await countRows(context, 'notes')).toBe(0);
    expect(await countRows(context, 'attempts')).toBe(1);
  });

  test('keeps the files if the rows cannot be deleted', async () => {
    const dataBefore = await countQuestionData(context);
    context.device.isDiskFull = true;
    await expect(deleteSubject(context, subjectId)).rejects.toThrow('disk is full');
    expect(await countQuestionData(context)).toEqual(dataBefore);
  });
});
