import assert from 'node:assert/strict';
import {test} from 'node:test';

import {
  createDiagonal,
  dragOnPhoto,
  dragOnQuestion,
  getCropEditor,
  openSource,
  photographPhysicsPaper,
  selectRadio,
  SHORT_QUESTION,
  waitForRecognition,
} from './support/captureSteps';
import type {Phone} from './support/Phone';
import {withPhone} from './support/withPhone';

const OPTION_LABELS = ['A. Ribosome', 'B. Mitochondrion', 'C. Golgi apparatus', 'D. Lysosome'];

/** Returns a PNG with the question in its first fifth and an option in each of the others. */
async function createChoiceImage(phone: Phone) {
  const dataUrl = await phone.page.evaluate(
    lines => {
      const canvas = Object.assign(document.createElement('canvas'), {width: 800, height: 400});
      const context = canvas.getContext('2d')!;
      context.fillStyle = '#E4DECB';
      context.fillRect(0, 0, canvas.width, canvas.height);
      Object.assign(context, {fillStyle: '#222', font: '32px Inter', textBaseline: 'middle'});
      lines.forEach((line, index) => context.fillText(line, 60, 40 + 80 * index));
      return canvas.toDataURL();
    },
    ['7. Which organelle makes most ATP?', ...OPTION_LABELS],
  );
  const buffer = Buffer.from(dataUrl.split(',')[1]!, 'base64');
  return {name: 'question.png', mimeType: 'image/png', buffer};
}

async function drawFourOptions(phone: Phone) {
  await openSource(phone);
  await phone.pickFiles(() => phone.tapButton('Gallery'), await createChoiceImage(phone));
  await phone.tapButton('Confirm');
  await phone.tapButton('Next');
  await selectRadio(phone, 'Multiple choice');
  for (const top of [0.22, 0.42, 0.62, 0.82]) {
    await dragOnQuestion(phone, createDiagonal(0.04, top, 0.55, top + 0.16));
  }
  await waitForRecognition(phone);
}

async function readLabels(phone: Phone) {
  const fields = await phone.page.getByRole('textbox', {name: /^Option \d label$/}).all();
  return Promise.all(fields.map(field => field.inputValue()));
}

/** Returns the size of the image on Answer, and the count of dark pixels in each of its halves. */
function measureQuestionImage(phone: Phone) {
  const image = phone.page.getByRole('img', {name: 'Question', exact: true});
  return image.evaluate(async (element: HTMLImageElement) => {
    await element.decode();
    const {naturalWidth: width, naturalHeight: height} = element;
    const context = new OffscreenCanvas(width, height).getContext('2d')!;
    context.drawImage(element, 0, 0);
    const [leftInkCount, rightInkCount] = [0, width / 2].map(
      x => context.getImageData(x, 0, width / 2, height).data.filter(value => value < 128).length,
    );
    return {width, height, leftInkCount, rightInkCount};
  });
}

test('a photographed question is cropped, erased, saved, studied and counted', () =>
  withPhone({}, async phone => {
    await openSource(phone);
    await photographPhysicsPaper(phone);
    await dragOnPhoto(phone, SHORT_QUESTION);
    await phone.tapButton('Confirm');
    await selectRadio(phone, 'Erase area');
    await phone.drag(
      phone.page.getByTestId('clean-up-canvas'),
      createDiagonal(0.48, 0.1, 0.99, 0.9),
    );
    await phone.tapButton('Next');
    const {leftInkCount, rightInkCount} = await measureQuestionImage(phone);
    assert.ok(leftInkCount! > 0, 'The print outside the erased area is missing');
    assert.equal(rightInkCount, 0);

    await phone.fillField('Correct answer', 'Mitochondria');
    await phone.tapButton('Save');
    await phone.waitForText('0 correct');

    await phone.tapButton('Study');
    await phone.fillField('Your answer', 'mitochondria');
    await phone.tapButton('Check');
    await phone.tapButton('Next');
    await phone.tapButton('Done');
    await phone.restart();
    await phone.tapButton(/^Physics/);
    await phone.tapButton(/^Midterm/);
    await phone.waitForText('1 correct');
  }));

test('four drawn options are recognized, and saving needs a correct one', () =>
  withPhone({}, async phone => {
    await drawFourOptions(phone);
    assert.deepEqual(await readLabels(phone), OPTION_LABELS);

    await phone.tapButton('Remove option 4');
    assert.deepEqual(await readLabels(phone), OPTION_LABELS.slice(0, 3));

    await phone.tapButton('Save');
    await phone.waitForText('Choose the correct option.');

    await selectRadio(phone, 'Option 2 is correct');
    await phone.tapButton('Save');
    await phone.waitForText('0 correct');
  }));

test('a resized option box is recognized again', () =>
  withPhone({}, async phone => {
    await drawFourOptions(phone);

    await dragOnQuestion(phone, [{x: 0.3, y: 0.7}]);
    await dragOnQuestion(phone, createDiagonal(0.55, 0.78, 0.23, 0.78));
    await waitForRecognition(phone);

    assert.equal((await readLabels(phone))[2], 'C. Golgi');
  }));

test('a pinch zooms the photo and leaves the crop unchanged', () =>
  withPhone({}, async phone => {
    await openSource(phone);
    await photographPhysicsPaper(phone);
    await dragOnPhoto(phone, createDiagonal(0.1, 0.4, 0.9, 0.6));
    const unzoomedPng = await getCropEditor(phone).screenshot();

    await phone.pinch(getCropEditor(phone), 2);
    assert.ok(!unzoomedPng.equals(await getCropEditor(phone).screenshot()), 'Nothing zoomed');
    await phone.tapButton('Confirm');
    await phone.tapButton('Next');

    const {width, height} = await measureQuestionImage(phone);
    assert.deepEqual({width, height}, {width: 1080, height: 360});
  }));

test('text that is still being composed is saved with a symbol typed before it', () =>
  withPhone({}, async phone => {
    await openSource(phone);
    await photographPhysicsPaper(phone);
    await dragOnPhoto(phone, SHORT_QUESTION);
    await phone.tapButton('Confirm');
    await phone.tapButton('Next');
    const session = await phone.page.context().newCDPSession(phone.page);

    await phone.tapButton('Pi');
    await session.send('Input.imeSetComposition', {text: '한', selectionStart: 1, selectionEnd: 1});
    await phone.tapButton('Save');

    await phone.tapButton(/^Question 1,/);
    await phone.tapButton('Show answer');
    await phone.waitForText('π한');
  }));
