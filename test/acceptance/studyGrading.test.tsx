import {act, fireEvent, screen} from '@testing-library/react-native';
import {Image} from 'react-native';

import {listQuestionAttempts} from '../../src/services/attempts';
import {loadQuestion} from '../../src/services/questions';
import {createTestContext} from '../support/createTestContext';
import {addNote, addQuestion, buildChoiceAnswer} from '../support/libraryBuilders';
import {restartApp} from '../support/renderApp';
import {openStudy, submitAnswer} from '../support/studyActions';
import {pressButton, pressButtonsAtOnce, typeText} from '../support/userActions';

const CHOICE_ANSWER = buildChoiceAnswer(['Ribosome', 'Mitochondrion', ''], 1);

async function studyQuestion(seed?: Parameters<typeof addQuestion>[2]) {
  const context = await createTestContext();
  const questionId = await addQuestion(context, await addNote(context), seed);
  await openStudy(context);
  return {
    context,
    getQuestion: () => loadQuestion(context, questionId),
    getAttempts: () => listQuestionAttempts(context, questionId),
  };
}

describe('a short answer', () => {
  test('that is correct shows "1 correct" and stores an attempt', async () => {
    const {getAttempts} = await studyQuestion();
    expect(await screen.findByText('0 correct')).toBeOnTheScreen();

    await submitAnswer('  mitochondria ');

    expect(await screen.findByText('1 correct')).toBeOnTheScreen();
    expect(await getAttempts()).toMatchObject([{correct: true, day: '2026-01-14'}]);
  });

  test('is still counted after the app ends mid-session', async () => {
    const {context} = await studyQuestion();
    await submitAnswer('Mitochondria');
    await screen.findByText('Correct');

    await restartApp(context);
    await pressButton(/^Biology/);
    await pressButton(/^Midterm/);

    expect(await screen.findByText('1 correct')).toBeOnTheScreen();
  });

  test('that differs shows both answers and counts a miss at once', async () => {
    const {getQuestion} = await studyQuestion();
    await submitAnswer('Ribosome');

    expect(await screen.findByText('Mitochondria')).toBeOnTheScreen();
    expect(screen.getByText('Ribosome')).toBeOnTheScreen();
    expect(await getQuestion()).toMatchObject({correctCount: 0, wrongCount: 1});
  });

  test('overridden by "I was right" leaves one correct attempt', async () => {
    const {getQuestion, getAttempts} = await studyQuestion();
    await submitAnswer('Mitochondrion');
    await pressButton('I was right');

    await screen.findByText('1 correct');
    expect(await getQuestion()).toMatchObject({correctCount: 1, wrongCount: 0});
    expect(await getAttempts()).toMatchObject([{correct: true}]);
  });

  test('that is blank records nothing', async () => {
    const {getAttempts} = await studyQuestion();
    await submitAnswer('   ');

    expect(await screen.findByText('Type an answer, or tap Show answer.')).toBeOnTheScreen();
    expect(await getAttempts()).toEqual([]);
  });

  test('includes the syllable that the keyboard is still composing', async () => {
    await studyQuestion({answer: '연락처'});
    const field = await screen.findByLabelText('Your answer');
    fireEvent.changeText(field, '연락');
    await act(async () => fireEvent(field, 'submitEditing', {nativeEvent: {text: '연락처'}}));

    expect(await screen.findByText('Correct')).toBeOnTheScreen();
  });

  test('that was typed but not checked is shown beside the revealed answer', async () => {
    await studyQuestion();
    await typeText('Your answer', 'The powerhouse');
    await pressButton('Show answer');

    expect(await screen.findByText('The powerhouse')).toBeOnTheScreen();
  });

  test.each([
    ['I got it', true],
    ['I missed it', false],
  ])('self-graded with a double tap on "%s" stores one attempt', async (name, correct) => {
    const {getAttempts} = await studyQuestion();
    await pressButton('Show answer');

    await pressButtonsAtOnce(name, name);

    await screen.findByRole('button', {name: 'Next'});
    expect(await getAttempts()).toMatchObject([{correct}]);
  });

  test('that cannot be saved says why and keeps the text', async () => {
    const {context} = await studyQuestion();
    context.device.isDiskFull = true;
    await submitAnswer('Mitochondria');

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
    await pressButton('OK');
    expect(await screen.findByLabelText('Your answer')).toHaveDisplayValue('Mitochondria');
  });

  test('that is the seventh correct one is celebrated', async () => {
    await studyQuestion({correctCount: 6});
    await submitAnswer('Mitochondria');

    expect(await screen.findByText('Mastered!')).toBeOnTheScreen();
  });
});

describe('a multiple choice', () => {
  test('has regions that look identical until it is graded', async () => {
    await studyQuestion({answer: CHOICE_ANSWER});
    const wrongRegion = await screen.findByRole('button', {name: 'Option 1: Ribosome'});
    const correctRegion = screen.getByRole('button', {name: 'Option 2: Mitochondrion'});

    const getOutlineStyle = (region: typeof wrongRegion) =>
      region.findAll(node => typeof node.type === 'string').at(-1)?.props.style;
    expect(getOutlineStyle(correctRegion)).toEqual(getOutlineStyle(wrongRegion));
    expect(screen.queryByLabelText(/correct answer/)).toBeNull();
  });

  test('is correct when the correct region is tapped', async () => {
    const {getAttempts} = await studyQuestion({answer: CHOICE_ANSWER});
    await pressButton('Option 2: Mitochondrion');

    await screen.findByText('1 correct');
    expect(await getAttempts()).toMatchObject([{correct: true}]);
  });

  test('marks both regions after a wrong tap', async () => {
    await studyQuestion({answer: CHOICE_ANSWER});
    await pressButton('Option 3');

    expect(await screen.findByLabelText('Option 3, your answer, wrong')).toBeOnTheScreen();
    expect(screen.getByLabelText('Option 2: Mitochondrion, correct answer')).toBeOnTheScreen();
  });

  test('ends without an attempt after "Show answer"', async () => {
    const {getAttempts} = await studyQuestion({answer: CHOICE_ANSWER});
    await pressButton('Show answer');

    await screen.findByLabelText('Option 2: Mitochondrion, correct answer');
    expect(screen.queryByRole('button', {name: /^Option/})).toBeNull();
    expect(await getAttempts()).toEqual([]);
  });

  test('whose image is missing draws no regions over the notice', async () => {
    await studyQuestion({answer: CHOICE_ANSWER});
    await screen.findByRole('button', {name: 'Option 1: Ribosome'});

    screen.UNSAFE_getAllByType(Image).forEach(image => fireEvent(image, 'error'));

    expect(screen.queryByRole('button', {name: 'Option 1: Ribosome'})).toBeNull();
  });

  test('with regions too small for a thumb can be answered by number', async () => {
    await studyQuestion({answer: CHOICE_ANSWER, image: {width: 2000, height: 100}});
    await pressButton('Choose option 2');

    expect(await screen.findByText('1 correct')).toBeOnTheScreen();
  });
});
