import assert from 'node:assert/strict';
import {test} from 'node:test';
import type {Locator} from 'playwright-core';

import {changeDatabase, openSampleNote} from './support/librarySteps';
import type {Phone} from './support/Phone';
import {withPhone} from './support/withPhone';

// The sample note "Midterm" starts with a multiple choice at 0 correct, whose option 2 is right.
async function openChoiceQuestion(phone: Phone) {
  await openSampleNote(phone);
  await phone.tapButton('Study');
  // A trial tap waits until the region is still and receives touches.
  await phone.getButton(/^Option 2/).tap({trial: true});
}

async function getBox(target: Locator) {
  const box = await target.boundingBox();
  assert.ok(box, `${target} is not visible`);
  return {...box, centerX: box.x + box.width / 2, centerY: box.y + box.height / 2};
}

test('a tap on the correct region is counted, also after a restart', () =>
  withPhone({library: 'sample'}, async phone => {
    await openChoiceQuestion(phone);
    await phone.tapButton('Option 2: Mitochondrion');
    await phone.waitForText('6 more to master this question');

    await phone.restart();
    await openSampleNote(phone);
    await phone.waitForText('1 correct');

    assert.equal(await phone.getText('0 correct').count(), 0);
  }));

test('a tap outside every region does nothing', () =>
  withPhone({library: 'sample'}, async phone => {
    await openChoiceQuestion(phone);
    const firstRegion = await getBox(phone.getButton(/^Option 1/));
    await phone.page.touchscreen.tap(firstRegion.centerX, firstRegion.y - 30);

    await phone.tapButton(/^Option 3/);

    await phone.page.getByLabel('Option 3: Golgi apparatus, your answer, wrong').waitFor();
  }));

test('a tap inside two regions chooses the smaller', () =>
  withPhone({library: 'sample'}, async phone => {
    await changeDatabase(phone, [
      `UPDATE choiceOptions SET rect = '{"x":0,"y":0,"w":1,"h":1}' WHERE label = 'Lysosome'`,
    ]);
    await openChoiceQuestion(phone);
    const small = await getBox(phone.getButton(/^Option 2/));
    const large = await getBox(phone.getButton(/^Option 4/));
    assert.ok(large.y < small.y, 'Option 4 must enclose option 2');

    await phone.page.touchscreen.tap(small.centerX, small.centerY);

    await phone.waitForText('Correct');
  }));

test('a pinch zooms the regions without answering, and they can then be tapped', () =>
  withPhone({library: 'sample'}, async phone => {
    await openChoiceQuestion(phone);
    const fitted = await getBox(phone.getButton(/^Option 2/));

    await phone.pinch(phone.page.getByTestId('question-viewport'), 2);
    const zoomed = await getBox(phone.getButton(/^Option 2/));
    assert.ok(zoomed.height > 1.5 * fitted.height, `height is ${zoomed.height} after the pinch`);
    await phone.page.touchscreen.tap(zoomed.centerX, zoomed.centerY);

    await phone.waitForText('Correct');
  }));

test('panning a zoomed question does not choose the region under the finger', () =>
  withPhone({library: 'sample'}, async phone => {
    await openChoiceQuestion(phone);
    await phone.pinch(phone.page.getByTestId('question-viewport'), 2);

    // The finger rests before it lifts, because Chromium swallows the tap that follows a fling.
    await phone.drag(
      phone.getButton(/^Option 1/),
      [
        {x: 0.4, y: 0.5},
        {x: 0.6, y: 0.5},
      ],
      () => phone.page.waitForTimeout(500),
    );
    await phone.tapButton(/^Option 2/);

    await phone.waitForText('Correct');
  }));

test('a swipe pages the Study Record to the previous week', () =>
  withPhone({library: 'sample'}, async phone => {
    await phone.tapButton('Study Record');
    assert.ok(await phone.getButton('Next week').isDisabled());

    await phone.drag(phone.page.getByTestId('solve-chart'), [
      {x: 0.2, y: 0.5},
      {x: 0.8, y: 0.5},
    ]);

    await phone.page.getByRole('button', {name: 'Next week', disabled: false}).waitFor();
    assert.equal(await phone.page.getByRole('dialog').count(), 0);
  }));

test('a return to the foreground with the permission newly granted schedules the reminder', () =>
  withPhone({library: 'sample'}, async phone => {
    const waitForReminderCount = (expectedCount: number) =>
      phone.page.waitForFunction(
        count => window.preview.adapters.reminderScheduler.getPendingReminders().length === count,
        expectedCount,
      );
    await phone.updateDevice({notificationPermission: 'denied'});
    await waitForReminderCount(0);

    await phone.updateDevice({notificationPermission: 'granted'});

    await waitForReminderCount(1);
  }));
