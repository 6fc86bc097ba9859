import assert from 'node:assert/strict';
import {test} from 'node:test';

import {createDiagonal, selectRadio} from './support/captureSteps';
import {countWhitePixels, getCleanCanvas, openClean, waitForMask} from './support/cleanSteps';
import type {Phone} from './support/Phone';
import {withPhone} from './support/withPhone';

const THROUGH_OPTIONS = createDiagonal(0.15, 0.4, 0.15, 0.7);

function withCleanScreen(run: (phone: Phone) => Promise<void>) {
  return withPhone({}, async phone => {
    await openClean(phone);
    await waitForMask(phone);
    await run(phone);
  });
}

test('erases under the finger, and Undo and Redo reverse it', () =>
  withCleanScreen(async phone => {
    const initialCount = await countWhitePixels(phone);

    await phone.drag(getCleanCanvas(phone), THROUGH_OPTIONS);
    const erasedCount = await countWhitePixels(phone);
    assert.ok(erasedCount > initialCount + 50);

    await phone.tapButton('Undo');
    assert.equal(await countWhitePixels(phone), initialCount);
    await phone.tapButton('Redo');
    assert.equal(await countWhitePixels(phone), erasedCount);
  }));

test('restores print inside an erased area', () =>
  withCleanScreen(async phone => {
    await selectRadio(phone, 'Erase area');
    await phone.drag(getCleanCanvas(phone), createDiagonal(0.02, 0.02, 0.98, 0.98));
    const blankCount = await countWhitePixels(phone);

    await selectRadio(phone, 'Restore');
    await phone.drag(getCleanCanvas(phone), THROUGH_OPTIONS);

    assert.ok((await countWhitePixels(phone)) < blankCount - 50);
  }));

test('zooms with two fingers and leaves no stroke', () =>
  withCleanScreen(async phone => {
    const fittedCount = await countWhitePixels(phone);

    await phone.pinch(getCleanCanvas(phone), 2.5);

    assert.ok((await countWhitePixels(phone)) > 1.3 * fittedCount);
    assert.ok(await phone.getButton('Undo').isDisabled());
  }));

test('shows the tinted paper of the original only while Compare is held', () =>
  withCleanScreen(async phone => {
    const cleanCount = await countWhitePixels(phone);

    await phone.drag(phone.getButton('Hold to compare'), [{x: 0.5, y: 0.5}], async () => {
      await phone.waitForText('Original photo');
      assert.equal(await countWhitePixels(phone), 0);
    });

    assert.equal(await countWhitePixels(phone), cleanCount);
  }));

test('redraws while the slider is dragged', () =>
  withCleanScreen(async phone => {
    const defaultCount = await countWhitePixels(phone);
    const slider = phone.page.getByRole('slider', {name: 'Darkness'});

    await phone.drag(slider, createDiagonal(0.5, 0.5, 0, 0.5), async () => {
      assert.ok((await countWhitePixels(phone)) > defaultCount);
    });
  }));
