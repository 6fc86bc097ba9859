import {screen} from '@testing-library/react-native';
import {Image} from 'expo-image';

import {MASTERY_DIVIDER_MESSAGE} from '../../src/domain/mastery';
import {listQuestionAttempts} from '../../src/services/attempts';
import {requireQuestion} from '../../src/services/questions';
import {getStoredImageUri} from '../../src/services/storedImages';
import {createTestContext} from '../support/createTestContext';
import {addNote, addQuestion} from '../support/libraryBuilders';
import {renderApp} from '../support/renderApp';
import {chooseStudyAction, openStudy, submitAnswer} from '../support/studyActions';
import {pressButton} from '../support/userActions';

async function studyQuestions(...seeds: Parameters<typeof addQuestion>[2][]) {
  const context = await createTestContext();
  const noteId = await addNote(context);
  const questionIds = [];
  for (const seed of seeds) {
    questionIds.push(await addQuestion(context, noteId, seed));
  }
  await openStudy(context);
  return {context, questionIds};
}

async function answerAndContinue(answer: string) {
  await submitAnswer(answer);
  await pressButton('Next');
}

test('an unmastered question comes first, then the divider, then a mastered one', async () => {
  await studyQuestions({correctCount: 7}, {correctCount: 2});

  expect(await screen.findByText('2 correct')).toBeOnTheScreen();
  await answerAndContinue('Mitochondria');
  expect(await screen.findByText(MASTERY_DIVIDER_MESSAGE)).toBeOnTheScreen();
  await pressButton('Continue');
  expect(await screen.findByText('7 correct')).toBeOnTheScreen();
});

test('mastering a question does not change the order of the session', async () => {
  await studyQuestions(
    {answer: 'A', correctCount: 6, wrongCount: 1},
    {answer: 'B', correctCount: 6},
    {answer: 'C', correctCount: 7},
  );

  await answerAndContinue('A');
  await answerAndContinue('B');
  await pressButton('Continue');
  await answerAndContinue('C');

  expect(await screen.findByLabelText('Correct: 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Newly mastered: 2')).toBeOnTheScreen();
});

test('"Retry missed" presents only the missed questions', async () => {
  await studyQuestions({correctCount: 1}, {correctCount: 3});
  await answerAndContinue('Mitochondria');
  await answerAndContinue('Ribosome');
  await screen.findByLabelText('Missed: 1');

  await pressButton('Retry missed');

  expect(await screen.findByText('3 correct')).toBeOnTheScreen();
  expect(screen.getByLabelText('Question 1 of 1')).toBeOnTheScreen();
});

test('the end screen leads back to the note', async () => {
  await studyQuestions({});
  await answerAndContinue('Mitochondria');
  await pressButton('Done');

  expect(await screen.findByRole('button', {name: 'Add Question'})).toBeOnTheScreen();
  expect(screen.getByText('1 correct')).toBeOnTheScreen();
});

test('the image of the next question is loaded ahead', async () => {
  const {context, questionIds} = await studyQuestions({correctCount: 1}, {correctCount: 3});
  const {imageUri} = await requireQuestion(context.database, questionIds[1]!);

  await screen.findByLabelText('Question 1 of 2');

  expect(screen.UNSAFE_getAllByType(Image).map(image => image.props.source.uri)).toContain(
    getStoredImageUri(context, imageUri),
  );
});

test('Skip moves on without an attempt', async () => {
  const {context, questionIds} = await studyQuestions({correctCount: 1}, {correctCount: 3});
  await chooseStudyAction(/Skip/);

  expect(await screen.findByText('3 correct')).toBeOnTheScreen();
  expect(await listQuestionAttempts(context, questionIds[0]!)).toEqual([]);
});

test('Reset, then Undo within 5 seconds, restores the count', async () => {
  const {context} = await studyQuestions({correctCount: 5});
  await chooseStudyAction(/Reset count/);
  await screen.findByText('0 correct');

  context.clock.advanceTime(4000);
  await pressButton('Undo');

  expect(await screen.findByText('5 correct')).toBeOnTheScreen();
});

test('Undo of a reset updates the grade of an answer given since', async () => {
  await studyQuestions({correctCount: 5, wrongCount: 3});
  await chooseStudyAction(/Reset count/);
  await screen.findByText('0 correct');
  await submitAnswer('Mitochondria');
  await screen.findByText('6 more to master this question');

  await pressButton('Undo');

  expect(await screen.findByText('1 more to master this question')).toBeOnTheScreen();
});

test('Reset after a mismatch moves on, so the erased miss cannot be overridden', async () => {
  await studyQuestions({correctCount: 1}, {correctCount: 3});
  await submitAnswer('Ribosome');
  await screen.findByRole('button', {name: 'I was right'});
  await chooseStudyAction(/Reset count/);

  expect(await screen.findByLabelText('Question 2 of 2')).toBeOnTheScreen();
});

test('a deleted question comes back after Undo', async () => {
  await studyQuestions({correctCount: 1}, {correctCount: 3});
  await chooseStudyAction('Delete');
  await screen.findByLabelText('Question 1 of 1');

  await pressButton('Undo');

  expect(await screen.findByLabelText('Question 1 of 2')).toBeOnTheScreen();
  expect(screen.getByText('1 correct')).toBeOnTheScreen();
});

test('Undo on the end screen returns to the deleted question', async () => {
  await studyQuestions({correctCount: 4});
  await chooseStudyAction('Delete');
  await screen.findByText('Study finished');

  await pressButton('Undo');

  expect(await screen.findByText('4 correct')).toBeOnTheScreen();
});

test('a question that is graded, deleted and restored keeps its grade', async () => {
  await studyQuestions({});
  await submitAnswer('Mitochondria');
  await screen.findByText('Correct');
  await chooseStudyAction('Delete');
  await screen.findByText('Study finished');

  await pressButton('Undo');

  expect(await screen.findByText('6 more to master this question')).toBeOnTheScreen();
});

test('"Study all" draws on every subject', async () => {
  const context = await createTestContext();
  await addQuestion(context, await addNote(context, 'Midterm'));
  await addQuestion(context, await addNote(context, 'Final'));
  await renderApp(context);

  await pressButton('Study all');

  expect(await screen.findByLabelText('Question 1 of 2')).toBeOnTheScreen();
});
