import {createTestContext, type TestContext} from '../../test/support/createTestContext';
import {addNote, addQuestion, addSubject} from '../../test/support/libraryBuilders';
import type {QuestionScope} from '../types/entities';
import {loadQuestions, loadScopeQuestions, loadScopeTitle} from './questions';
import {deleteQuestions} from './undo';

let context: TestContext;
let subjectId: string;
let noteId: string;
let questionIds: string[];

beforeEach(async () => {
  context = await createTestContext();
  subjectId = await addSubject(context);
  noteId = await addNote(context, 'Midterm', subjectId);
  questionIds = [
    await addQuestion(context, noteId, {correctCount: 7}),
    await addQuestion(context, noteId, {correctCount: 3}),
    await addQuestion(context, await addNote(context, 'Final', subjectId), {correctCount: 2}),
    await addQuestion(context, await addNote(context, 'Other subject'), {correctCount: 1}),
    await addQuestion(context, noteId, {correctCount: 0}),
  ];
  await deleteQuestions(context, questionIds.slice(-1));
});

test.each<[string, () => QuestionScope, number[]]>([
  ['All subjects', () => ({kind: 'all'}), [1, 2, 3, 7]],
  ['Biology', () => ({kind: 'subject', subjectId}), [2, 3, 7]],
  ['Midterm', () => ({kind: 'note', noteId}), [3, 7]],
  ['Midterm', () => ({kind: 'selection', noteId, questionIds: questionIds.slice(0, 1)}), [7]],
])(
  'scope %# is titled %s and lists its questions in study order',
  async (title, getScope, counts) => {
    const questions = await loadScopeQuestions(context, getScope());
    expect(questions.map(question => question.correctCount)).toEqual(counts);
    expect(await loadScopeTitle(context, getScope())).toBe(title);
  },
);

test('loadQuestions keeps the order of the ids and omits a deleted question', async () => {
  const questions = await loadQuestions(context, questionIds);
  expect(questions.map(question => question.id)).toEqual(questionIds.slice(0, -1));
});
