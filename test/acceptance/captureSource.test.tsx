import {act, screen, waitFor} from '@testing-library/react-native';
import {AppState} from 'react-native';

import {continueToAnswer, openCrop, openSource} from '../support/captureFlow';
import {createTestPhoto} from '../support/createTestPhoto';
import {pressButton, typeText} from '../support/userActions';

const DAMAGED_FILE = new Uint8Array([1, 2, 3, 4]);

test('a refused camera prompt explains why and opens the system settings', async () => {
  const context = await openSource({permissionPromptResponse: 'denied'});

  await pressButton('Camera');
  await screen.findByText('Camera access is off');
  await pressButton('Open settings');

  expect(context.permissions.openedSettingsPages).toEqual(['application']);
});

test('the camera is offered again on returning with the permission granted', async () => {
  const context = await openSource({cameraPermission: 'denied'});
  await screen.findByText('Camera access is off');

  context.device.cameraPermission = 'granted';
  const [, notifyListener] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  await act(async () => notifyListener('active'));

  expect(screen.getByRole('button', {name: 'Camera'})).toBeOnTheScreen();
});

test('a device without a camera is offered the gallery', async () => {
  await openSource({hasCamera: false});

  await pressButton('Camera');

  await screen.findByText('No camera available');
  expect(screen.getByRole('button', {name: 'Gallery'})).toBeOnTheScreen();
});

test('a cancelled pick stays on Source', async () => {
  await openSource();

  await pressButton('Gallery');

  expect(screen.getByText('Photograph the page')).toBeOnTheScreen();
});

test('saving moves on to the next picked photo', async () => {
  await openCrop([createTestPhoto(), createTestPhoto()]);
  await continueToAnswer();

  await typeText('Correct answer', '42');
  await pressButton('Save, next');

  await screen.findByText('Photo 2 of 2 · 1 saved');
});

test('saving can stay on a photo while others wait', async () => {
  await openCrop([createTestPhoto(), createTestPhoto()]);
  await continueToAnswer();

  await typeText('Correct answer', '42');
  await pressButton('Save, same photo');

  await screen.findByText('Photo 1 of 2 · 1 saved');
});

test('a photo can be skipped', async () => {
  await openCrop([createTestPhoto(), createTestPhoto()]);

  await pressButton('Skip photo');

  await screen.findByText('Photo 2 of 2');
});

test('a damaged file is explained, and the photos after it remain', async () => {
  await openCrop([DAMAGED_FILE, createTestPhoto()]);
  await screen.findByText(/damaged or isn’t an image/);

  await pressButton('Next photo');

  expect(await screen.findByRole('img', {name: /^Photo to crop/})).toBeOnTheScreen();
});

test('another photo is taken without leaving the flow', async () => {
  const context = await openCrop();
  await continueToAnswer();
  await typeText('Correct answer', '42');
  await pressButton('Save and crop next');
  await screen.findByText('1 saved');

  context.script.filesToPick.push(createTestPhoto());
  await pressButton('New photo');
  await pressButton('Camera');

  expect(await screen.findByRole('img', {name: /0 questions saved from it/})).toBeOnTheScreen();
});

test('leaving deletes the picked files, opened or not', async () => {
  const context = await openCrop([createTestPhoto(), createTestPhoto(), createTestPhoto()]);
  await screen.findByText('Photo 1 of 3');

  await pressButton('Close');
  await screen.findByText('Discard 3 photos?');
  await pressButton('Discard');

  await waitFor(() => expect(context.fileStorage.listFilePaths('/cache')).toEqual([]));
});
