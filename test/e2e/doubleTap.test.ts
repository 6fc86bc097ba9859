import assert from 'node:assert/strict';
import {test} from 'node:test';

import {openClean} from './support/cleanSteps';
import {addSubject} from './support/librarySteps';
import type {Phone} from './support/Phone';
import {withPhone} from './support/withPhone';

/** Waits until the open form takes touches, by which time a stray press would have shown. */
function waitForSaveButton(phone: Phone) {
  return phone.getButton('Save').tap({trial: true});
}

test('a double tap that opens a sheet neither submits nor dismisses it', () =>
  withPhone({}, async phone => {
    await addSubject(phone, 'Biology');

    await phone.doubleTapButton('Add subject');

    await waitForSaveButton(phone);
    assert.equal(await phone.page.getByRole('alert').count(), 0);
  }));

test('a double tap on Next does not press the Save button that replaces it', () =>
  withPhone({}, async phone => {
    await openClean(phone);

    await phone.doubleTapButton('Next');

    await waitForSaveButton(phone);
    assert.equal(await phone.page.getByRole('alert').count(), 0);
  }));
