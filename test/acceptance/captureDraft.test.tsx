import {act, screen, waitFor} from '@testing-library/react-native';
import type {SkImage} from '@shopify/react-native-skia';
import {BackHandler} from 'react-native';

import * as codec from '../../src/imaging/codec';
import {useCaptureStore} from '../../src/stores/captureStore';
import {blockMethod} from '../support/blockMethod';
import {continueToAnswer, dragDiagonal, openAnswer, openCrop} from '../support/captureFlow';
import {loadSavedQuestions} from '../support/storageState';
import {pressButton, pressButtonsAtOnce, typeText} from '../support/userActions';

afterEach(() => jest.restoreAllMocks());

/** Opens Answer with the answer "42" while the model is still running. */
async function openAnswerBeforeMask() {
  const context = await openCrop();
  const finishModel = blockMethod(context.inferenceRuntime, 'runCleanUpModel');
  await continueToAnswer();
  await typeText('Correct answer', '42');
  return {context, finishModel};
}

test('going back to change the crop keeps the answer', async () => {
  await openAnswer();
  await typeText('Correct answer', 'Osmosis');

  await pressButton('Back');
  await pressButton('Back');
  await dragDiagonal('crop', {x: 0.1, y: 0.1, w: 0.8, h: 0.4});
  await continueToAnswer();

  expect(screen.getByLabelText('Correct answer')).toHaveDisplayValue('Osmosis');
});

test('"Keep editing" stays in the flow', async () => {
  await openCrop();

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(await screen.findByRole('button', {name: 'Confirm'})).toBeOnTheScreen();
});

test('the system back button asks before discarding the photo', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openCrop();
  await screen.findByText('Confirm');

  const [, pressBackButton] = addListener.mock.calls[0]!;
  await act(async () => pressBackButton({type: 'hardwareBackPress', timeStamp: 0}));

  await screen.findByText('Discard this photo?');
});

test('closing straight after a save does not ask', async () => {
  await openAnswer();
  await typeText('Correct answer', '42');
  await pressButton('Save and crop next');
  await screen.findByText('1 saved');

  await pressButton('Close');

  expect(await screen.findByText('0 correct')).toBeOnTheScreen();
});

test('Save waits for the mask', async () => {
  const {context, finishModel} = await openAnswerBeforeMask();

  await pressButton('Save');
  expect(await loadSavedQuestions(context)).toEqual([]);
  await finishModel();

  await screen.findByText('0 correct');
  expect(await loadSavedQuestions(context)).toMatchObject([{maskUri: expect.any(String)}]);
});

test('the image is labelled as still cleaning until the mask arrives', async () => {
  const {finishModel} = await openAnswerBeforeMask();
  expect(screen.getByLabelText('Question, still cleaning')).toBeOnTheScreen();

  await finishModel();

  expect(await screen.findByLabelText('Question')).toBeOnTheScreen();
});

test('a question is saved without a mask when the model fails', async () => {
  const context = await openCrop();
  context.device.failsInference = true;
  await continueToAnswer();

  await typeText('Correct answer', '42');
  await pressButton('Save');

  await screen.findByText('0 correct');
  expect(await loadSavedQuestions(context)).toMatchObject([{maskUri: null}]);
});

test('repeated taps on both save buttons store one question', async () => {
  const context = await openAnswer();
  await typeText('Correct answer', '42');

  await pressButtonsAtOnce('Save', 'Save', 'Save and crop next');

  await screen.findByText('0 correct');
  expect(await loadSavedQuestions(context)).toHaveLength(1);
  expect(context.fileStorage.listFilePaths('/data/images')).toHaveLength(4);
});

test('going back during a save is ignored', async () => {
  const {finishModel} = await openAnswerBeforeMask();
  await pressButton('Save');

  await pressButton('Back');

  expect(screen.getByLabelText('Correct answer')).toBeOnTheScreen();
  await finishModel();
  await screen.findByText('0 correct');
});

test('a full disk is explained, and the same draft can be saved afterwards', async () => {
  const context = await openAnswer();
  await typeText('Correct answer', '42');
  context.device.isDiskFull = true;

  await pressButton('Save');
  await screen.findByText(/storage is full/);
  context.device.isDiskFull = false;
  await pressButton('OK');
  await pressButton('Save');

  await screen.findByText('0 correct');
  expect(await loadSavedQuestions(context)).toMatchObject([{shortAnswer: '42'}]);
});

test('finishing disposes the photo and the analysis', async () => {
  const decodeImage = jest.spyOn(codec, 'decodeImage');
  await openAnswer();
  const disposePhoto = jest.spyOn(decodeImage.mock.results[0]!.value as SkImage, 'dispose');
  const disposeJob = jest.spyOn(useCaptureStore.getState().question!.job, 'dispose');

  await typeText('Correct answer', '42');
  await pressButton('Save');

  await screen.findByText('0 correct');
  await waitFor(() => expect(disposePhoto).toHaveBeenCalledTimes(1));
  expect(disposeJob).toHaveBeenCalledTimes(1);
});
