import fc from 'fast-check';

import {
  createTestContext,
  restartTestContext,
  type TestContext,
} from '../../test/support/createTestContext';
import {
  addNote,
  addQuestion,
  addSubject,
  buildChoiceAnswer,
  buildImage,
} from '../../test/support/libraryBuilders';
import {LibraryModel, type ModelQuestion} from '../../test/support/LibraryModel';
import {countRows, listImageFiles} from '../../test/support/storageState';
import type {Question} from '../types/entities';
import {recordAttempt} from './attempts';
import {loadNoteDetail, loadSubjectDetail} from './libraryDetails';
import {moveQuestions} from './moveQuestions';
import {deleteNote, moveNote} from './notes';
import {updateQuestionImage} from './saveQuestion';
import {listImageUris} from './storedImages';
import {deleteSubject, loadSubjects} from './subjects';
import {deleteQuestions, expireUndoBatches, resetQuestions, undoBatch} from './undo';

const OPERATION_WEIGHTS = {
  addSubject: 1,
  addNote: 2,
  addQuestion: 8,
  answer: 6,
  replaceImage: 1,
  moveQuestions: 3,
  moveNote: 1,
  reset: 3,
  delete: 3,
  undo: 5,
  advanceTime: 3,
  expire: 2,
  restart: 2,
  deleteNote: 1,
  deleteSubject: 1,
};

const operationArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(OPERATION_WEIGHTS).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  /** Selects the operation's targets and variant. */
  choice: fc.nat(1000),
});

let context: TestContext;
let model: LibraryModel;

/** Applies one operation to the services and to the model. One without a target does nothing. */
async function applyOperation(name: string, choice: number) {
  const pickItem = <Item>(items: Item[]) => items[choice % items.length];
  const subjectId = pickItem(model.subjectIds);
  const note = pickItem(model.notes);
  const batch = pickItem(model.batches);
  const question = pickItem(model.getLiveQuestions());
  const selection = model.getLiveQuestions().filter((_, index) => (choice >> (index % 10)) & 1);
  const selectedIds = selection.map(({id}) => id);
  const time = context.clock.getTime();

  if (name === 'addSubject') {
    model.subjectIds.push(await addSubject(context));
  } else if (name === 'addNote' && subjectId) {
    model.notes.push({id: await addNote(context, 'Note', subjectId), subjectId});
  } else if (name === 'addQuestion' && note) {
    const optionCount = choice % 2 === 0 ? 0 : 3;
    const counts = {correctCount: choice % 9, wrongCount: choice % 4};
    const answer = optionCount > 0 ? buildChoiceAnswer(['a', 'b', 'c']) : 'Answer';
    const id = await addQuestion(context, note.id, {answer, ...counts});
    model.questions.push({id, noteId: note.id, optionCount, isDeleted: false, ...counts});
  } else if (name === 'answer' && question) {
    await recordAttempt(context, question.id, choice % 3 > 0);
    model.answerQuestion(question, choice % 3 > 0);
  } else if (name === 'replaceImage' && question) {
    await updateQuestionImage(context, question.id, buildImage({maskBase64: btoa('mask')}));
  } else if (name === 'moveQuestions' && note) {
    await moveQuestions(context, selectedIds, note.id);
    model.moveQuestions(selection, note.id);
  } else if (name === 'moveNote' && note && subjectId) {
    await moveNote(context, note.id, subjectId);
    note.subjectId = subjectId;
  } else if (name === 'reset') {
    model.openBatch(await resetQuestions(context, selectedIds), name, selection, time);
  } else if (name === 'delete') {
    model.openBatch(await deleteQuestions(context, selectedIds), name, selection, time);
  } else if (name === 'undo' && batch) {
    await undoBatch(context, batch.id);
    model.undoBatch(batch, time);
  } else if (name === 'advanceTime') {
    context.clock.advanceTime((choice % 6) * 1000);
  } else if (name === 'expire') {
    await expireUndoBatches(context);
    model.expireBatches(time);
  } else if (name === 'restart') {
    context = await restartTestContext(context);
    model.expireBatches(time);
  } else if (name === 'deleteNote' && note && model.notes.length > 1) {
    await deleteNote(context, note.id);
    model.deleteNote(note.id);
  } else if (name === 'deleteSubject' && subjectId && model.subjectIds.length > 1) {
    await deleteSubject(context, subjectId);
    model.deleteSubject(subjectId);
  }
}

function getNoteQuestions(noteId: string) {
  return model.getLiveQuestions().filter(question => question.noteId === noteId);
}

function countQuestions(questions: ModelQuestion[]) {
  const masteredCount = questions.filter(question => question.correctCount >= 7).length;
  return {questionCount: questions.length, masteredCount};
}

function formatQuestions(questions: Pick<Question, 'id' | 'correctCount' | 'wrongCount'>[]) {
  return questions.map(item => `${item.id} ${item.correctCount}/${item.wrongCount}`).sort();
}

async function expectCountsToMatchModel() {
  const subjects = await loadSubjects(context);
  expect(subjects.map(subject => subject.id)).toEqual(model.subjectIds);
  for (const subject of subjects) {
    const notes = model.notes.filter(note => note.subjectId === subject.id);
    const questions = notes.flatMap(note => getNoteQuestions(note.id));
    expect(subject).toMatchObject({noteCount: notes.length, ...countQuestions(questions)});

    for (const note of (await loadSubjectDetail(context, subject.id))!.notes) {
      const expectedQuestions = getNoteQuestions(note.id);
      const detail = await loadNoteDetail(context, note.id);
      expect(note).toMatchObject(countQuestions(expectedQuestions));
      expect(formatQuestions(detail!.questions)).toEqual(formatQuestions(expectedQuestions));
    }
  }
}

async function expectStorageToMatchModel() {
  const rows = await context.database.execute<Question>('SELECT * FROM questions');
  const optionCount = model.questions.reduce((sum, question) => sum + question.optionCount, 0);
  expect(formatQuestions(rows)).toEqual(formatQuestions(model.questions));
  expect(listImageFiles(context)).toEqual(rows.flatMap(listImageUris).sort());
  expect(await countRows(context, 'choiceOptions')).toBe(optionCount);
  expect(await countRows(context, 'searchKeys')).toBe(rows.length);
  expect(
    await context.database.execute('SELECT questionId, noteId FROM attempts ORDER BY rowid'),
  ).toEqual(model.attempts);
}

test('random operations keep the counts, rows and files consistent', async () => {
  const operationsArbitrary = fc.array(operationArbitrary, {minLength: 30, maxLength: 50});
  await fc.assert(
    fc.asyncProperty(operationsArbitrary, async operations => {
      context = await createTestContext();
      model = new LibraryModel();
      await applyOperation('addSubject', 0);
      await applyOperation('addNote', 0);
      for (const {name, choice} of operations) {
        await applyOperation(name, choice);
        await expectCountsToMatchModel();
        await expectStorageToMatchModel();
      }
    }),
    {seed: 5, numRuns: 20},
  );
});
