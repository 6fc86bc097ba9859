import {createTestContext, type TestContext} from '../../test/support/createTestContext';
import {
  addNote,
  addQuestion,
  addSubject,
  buildChoiceAnswer,
} from '../../test/support/libraryBuilders';
import {updateQuestionAnswer} from './saveQuestion';
import {MAX_QUESTION_RESULT_COUNT, searchLibrary} from './search';
import {deleteQuestions} from './undo';

let context: TestContext;
let noteId: string;
beforeEach(async () => {
  context = await createTestContext();
  noteId = await addNote(context, 'Midterm');
});

async function findQuestionIds(query: string) {
  return (await searchLibrary(context, query))?.questions.map(result => result.question.id);
}

test.each([
  ['Mitochondria', 'CHOND'],
  ['École', 'éCOLE'],
  ['École', 'ecole'],
  ['Митохондрия', 'МИТО'],
  ['ΟΔΟΣΤΡΩΜΑ', 'ΟΔΟΣ'],
  ['Straße', 'STRASSE'],
  ['ＡＴＰ', 'atp'],
  ['Newton’s law', "newton's"],
  ['미토콘드리아', '콘드'],
  ['연락처'.normalize('NFD'), '연락'],
  ['植物的光合作用', '合作'],
  ['植物的光 合\n作用', '光合作用'],
  ['cell wall of a plant', 'plant cell'],
  ['100% of x_1', '0% x_'],
  ["'; DROP TABLE questions", "'; drop"],
  ['a<b </div><script>', 'a<b </div>'],
])('the answer %j is found by %j', async (answer, query) => {
  const questionId = await addQuestion(context, noteId, {answer});
  expect(await findQuestionIds(query)).toEqual([questionId]);
});

test.each([
  ['Mitochondria', '%'],
  ['Mitochondria', 'M_to'],
  ['cell wall', 'cell membrane'],
  ['the rat', 'era'],
  ['각도', '가'],
])('the answer %j is not found by %j', async (answer, query) => {
  await addQuestion(context, noteId, {answer});
  expect(await findQuestionIds(query)).toEqual([]);
});

test('an option label finds its question once, with the subject and note', async () => {
  await addQuestion(context, noteId, {answer: buildChoiceAnswer(['Ribosome', 'Lysosome'])});
  expect((await searchLibrary(context, 'some'))?.questions).toMatchObject([
    {subject: {name: 'Biology'}, note: {title: 'Midterm'}},
  ]);
});

test('subject names and note titles are searched', async () => {
  await addNote(context, 'Économie blanche', await addSubject(context, 'ÉCONOMIE'));
  expect(await searchLibrary(context, 'écono')).toMatchObject({
    subjects: [{name: 'ÉCONOMIE'}],
    notes: [{note: {title: 'Économie blanche'}, subject: {name: 'ÉCONOMIE'}}],
  });
});

test('an edited answer is found only by its new text', async () => {
  const questionId = await addQuestion(context, noteId, {answer: 'Ribosome'});
  await updateQuestionAnswer(context, questionId, {type: 'short', shortAnswer: 'Nucleus'});
  expect(await findQuestionIds('ribosome')).toEqual([]);
  expect(await findQuestionIds('nucleus')).toEqual([questionId]);
});

test('a deleted question is not found', async () => {
  await deleteQuestions(context, [await addQuestion(context, noteId, {answer: 'Ribosome'})]);
  expect(await findQuestionIds('ribosome')).toEqual([]);
});

test('a query of spaces is no search', async () => {
  expect(await searchLibrary(context, '  ')).toBeNull();
});

test('too many matches are cut to the newest, and the results say so', async () => {
  let newestId = '';
  for (let index = 0; index <= MAX_QUESTION_RESULT_COUNT; index++) {
    newestId = await addQuestion(context, noteId, {answer: 'Ribosome'});
  }
  const results = await searchLibrary(context, 'ribosome');
  expect(results?.questions).toHaveLength(MAX_QUESTION_RESULT_COUNT);
  expect(results?.questions[0]?.question.id).toBe(newestId);
  expect(results?.hasMoreQuestions).toBe(true);
});
