import {screen} from '@testing-library/react-native';

import {readStoredImage} from '../../src/services/storedImages';
import type {QuestionAnswer} from '../../src/types/library';
import {
  continueToAnswer,
  dragDiagonal,
  drawOptionBoxes,
  openAnswer,
  waitForLabels,
} from '../support/captureFlow';
import {createTestContext} from '../support/createTestContext';
import {createTestPhoto} from '../support/createTestPhoto';
import {addNote, addQuestion, buildChoiceAnswer} from '../support/libraryBuilders';
import {loadSavedQuestions} from '../support/storageState';
import {openMidterm, pressButton, pressControl, typeText} from '../support/userActions';

const PROGRESS = {correctCount: 5, wrongCount: 3};
const ERASED_AREA = {tool: 'eraseArea', rect: {x: 0, y: 0.8, w: 0.2, h: 0.2}} as const;

async function openQuestion(answer: string | QuestionAnswer = 'Osmosis') {
  const context = await createTestContext();
  const base64 = Buffer.from(createTestPhoto()).toString('base64');
  const settings = {
    cleansBackground: true,
    threshold: 0.7,
    removesHandwriting: true,
    keepsColors: true,
  };
  await addQuestion(context, await addNote(context), {
    ...PROGRESS,
    answer,
    image: {
      imageBase64: base64,
      originalBase64: base64,
      width: 320,
      height: 240,
      edits: {settings, strokes: [ERASED_AREA]},
    },
  });
  await openMidterm(context);
  await pressButton(/^Question 1,/);
  const [question] = await loadSavedQuestions(context);
  return {context, question: question!};
}

test('changing the type keeps the progress', async () => {
  const {context} = await openQuestion(buildChoiceAnswer(['Yes', 'No']));

  await pressButton('Edit answer');
  await pressControl('radio', 'Short answer');
  await typeText('Correct answer', 'Maybe');
  await pressButton('Save');

  await screen.findByText('Answer saved');
  expect(await loadSavedQuestions(context)).toMatchObject([
    {...PROGRESS, type: 'short', shortAnswer: 'Maybe', options: []},
  ]);
});

test('leaving an edited answer asks, and discarding keeps the saved one', async () => {
  const {context} = await openQuestion();
  await pressButton('Edit answer');
  await screen.findByText('Short answer');
  await typeText('Correct answer', 'Diffusion');

  await pressButton('Close');
  await pressButton('Discard');

  await screen.findByText('Clean again');
  expect(await loadSavedQuestions(context)).toMatchObject([{shortAnswer: 'Osmosis'}]);
});

test('cleaning again adds to the saved edits and keeps the original and the progress', async () => {
  const {context, question} = await openQuestion();
  const originalBase64 = await readStoredImage(context, question.originalUri);

  await pressButton('Clean again');
  await dragDiagonal('clean', {x: 0.1, y: 0.2, w: 0.3, h: 0});
  await pressButton('Save');

  await screen.findByText('Image saved');
  const [edited] = await loadSavedQuestions(context);
  expect(edited).toMatchObject({
    ...PROGRESS,
    imageEdits: {settings: question.imageEdits.settings, strokes: [ERASED_AREA, {tool: 'erase'}]},
  });
  expect(await readStoredImage(context, edited!.originalUri)).toBe(originalBase64);
});

test('cleaning again uses the saved mask instead of the model', async () => {
  const context = await openAnswer();
  await typeText('Correct answer', '42');
  await pressButton('Save');
  await pressButton(/^Question 1,/);
  const runCleanUpModel = jest.spyOn(context.inferenceRuntime, 'runCleanUpModel');

  await pressButton('Clean again');
  await pressButton('Save');

  await screen.findByText('Image saved');
  expect(runCleanUpModel).not.toHaveBeenCalled();
});

test('a missing original is explained', async () => {
  const {context, question} = await openQuestion();
  await context.fileStorage.deletePath(`/data/${question.originalUri}`);

  await pressButton('Clean again');

  expect(await screen.findByText(/image is missing. Go back/)).toBeOnTheScreen();
});

test('a cancelled replacement keeps the image', async () => {
  const {context, question} = await openQuestion();
  context.script.filesToPick.push(createTestPhoto());
  await pressButton('Replace image');
  await pressButton('Gallery');

  await pressButton('Close');
  await pressButton('Discard');

  await screen.findByText('Clean again');
  expect(await loadSavedQuestions(context)).toMatchObject([{imageUri: question.imageUri}]);
});

async function replaceChoiceImage() {
  const {context} = await openQuestion(buildChoiceAnswer(['Yes', 'No'], 1));
  context.script.filesToPick.push(createTestPhoto({width: 400, height: 300}));
  await pressButton('Replace image');
  await pressButton('Gallery');
  await continueToAnswer();
  return context;
}

test('a replacement cannot be saved until its option boxes are placed again', async () => {
  await replaceChoiceImage();

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Drag a box around option 1 on the image.');
});

test('a replacement keeps the labels, the correct option and the progress', async () => {
  const context = await replaceChoiceImage();

  await drawOptionBoxes(2);
  await waitForLabels(['Yes', 'No']);
  await pressButton('Save');

  await screen.findByText('Image replaced');
  expect(await loadSavedQuestions(context)).toMatchObject([
    {
      ...PROGRESS,
      imageWidth: 400,
      imageEdits: {strokes: []},
      options: [{isCorrect: false}, {isCorrect: true}],
    },
  ]);
});
