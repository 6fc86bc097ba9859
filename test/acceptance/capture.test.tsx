import {screen} from '@testing-library/react-native';

import {blockMethod} from '../support/blockMethod';
import {
  continueToAnswer,
  dragDiagonal,
  drawOptionBoxes,
  openAnswer,
  openCrop,
  openSource,
  waitForLabels,
} from '../support/captureFlow';
import {createTestPhoto} from '../support/createTestPhoto';
import {loadSavedQuestions} from '../support/storageState';
import {pressButton, pressControl, typeText} from '../support/userActions';

const LABELS = ['A. Ribosome', 'B. Mitochondrion', 'C. Golgi apparatus', 'D. Lysosome'];

async function openChoiceAnswer(labels: string[]) {
  const context = await openAnswer();
  const recognizeText = jest.spyOn(context.textRecognizer, 'recognizeText');
  labels.forEach(label => recognizeText.mockResolvedValueOnce(`${label}\n`));
  await pressControl('radio', 'Multiple choice');
  await drawOptionBoxes(labels.length);
  await waitForLabels(labels);
  return context;
}

test('a photo that is cropped, erased and answered shows "0 correct"', async () => {
  const context = await openSource();
  context.script.filesToPick.push(createTestPhoto());

  await pressButton('Camera');
  await dragDiagonal('crop', {x: 0.1, y: 0.1, w: 0.8, h: 0.4});
  await pressButton('Confirm');
  await dragDiagonal('clean', {x: 0.1, y: 0.3, w: 0.3, h: 0}, {width: 256, height: 96});
  await pressButton('Next');
  await typeText('Correct answer', 'Mitochondria');
  await pressButton('Save');

  await screen.findByText('0 correct');
  expect(await loadSavedQuestions(context)).toMatchObject([
    {
      shortAnswer: 'Mitochondria',
      imageWidth: 256,
      imageHeight: 96,
      imageEdits: {strokes: [{tool: 'erase'}]},
    },
  ]);
});

test('removing one of four recognized options leaves three', async () => {
  await openChoiceAnswer(LABELS);

  await pressButton('Remove option 4');

  await waitForLabels(LABELS.slice(0, 3));
});

test('saving without a correct option is blocked, and says why', async () => {
  const context = await openChoiceAnswer(LABELS);

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose the correct option.');
  expect(await loadSavedQuestions(context)).toEqual([]);
});

test('options are saved with their labels, boxes and the correct one', async () => {
  const context = await openChoiceAnswer(['Yes', 'No']);

  await pressControl('radio', 'Option 2 is correct');
  await pressButton('Save');

  await screen.findByText('0 correct');
  const [question] = await loadSavedQuestions(context);
  expect(question?.options).toMatchObject([
    {label: 'Yes', isCorrect: false, rect: {y: expect.closeTo(0), h: expect.closeTo(0.4)}},
    {label: 'No', isCorrect: true, rect: {y: expect.closeTo(0.5), h: expect.closeTo(0.4)}},
  ]);
});

test('Save waits for labels that are still being recognized', async () => {
  const context = await openAnswer();
  context.script.recognizedText = 'Late';
  const finishRecognition = blockMethod(context.textRecognizer, 'recognizeText');
  await pressControl('radio', 'Multiple choice');
  await pressButton('Add option');
  await pressButton('Add option');
  await typeText('Option 1 label', 'Typed');
  await pressControl('radio', 'Option 1 is correct');

  await pressButton('Save');
  await finishRecognition();

  await screen.findByText('0 correct');
  const [question] = await loadSavedQuestions(context);
  expect(question?.options.map(option => option.label)).toEqual(['Typed', 'Late']);
});

test('a recognition failure leaves the label empty', async () => {
  const context = await openAnswer();
  context.device.failsTextRecognition = true;
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  await pressControl('radio', 'Multiple choice');

  await drawOptionBoxes(1);

  await waitForLabels(['']);
});

test('an eleventh box is refused', async () => {
  await openAnswer();
  await pressControl('radio', 'Multiple choice');

  await drawOptionBoxes(11);

  await screen.findByText('A question can have up to 10 options.');
  expect(screen.getAllByLabelText(/^Option \d+ label$/)).toHaveLength(10);
});

test.each([
  ['   ', 'Enter the correct answer.'],
  ['x'.repeat(201), 'Keep the answer to 200 characters or fewer.'],
])('an invalid short answer is blocked (%#)', async (answer, expected) => {
  await openAnswer();

  await typeText('Correct answer', answer);
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expected);
});

test('"Save and crop next" returns to the photo with the region below selected', async () => {
  const context = await openCrop();
  await dragDiagonal('crop', {x: 0.1, y: 0.1, w: 0.8, h: 0.4});
  await continueToAnswer();
  await typeText('Correct answer', 'First');

  await pressButton('Save and crop next');
  await screen.findByText('1 saved');
  expect(screen.getByRole('img', {name: /1 question saved from it/})).toBeOnTheScreen();
  await continueToAnswer();
  await typeText('Correct answer', 'Second');
  await pressButton('Save');

  await screen.findByText('2 questions saved');
  expect(await loadSavedQuestions(context)).toMatchObject([{imageHeight: 96}, {imageHeight: 96}]);
});

test('a rotated photo is saved rotated', async () => {
  const context = await openCrop();

  await pressButton('Rotate');
  await continueToAnswer();
  await typeText('Correct answer', '42');
  await pressButton('Save');

  await screen.findByText('0 correct');
  expect(await loadSavedQuestions(context)).toMatchObject([{imageWidth: 240, imageHeight: 320}]);
});

test('the notification permission is requested after the first save', async () => {
  const context = await openAnswer();
  expect(context.device.notificationPermission).toBe('undetermined');

  await typeText('Correct answer', '42');
  await pressButton('Save');

  await screen.findByText('0 correct');
  expect(context.device.notificationPermission).toBe('granted');
});
