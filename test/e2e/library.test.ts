import assert from 'node:assert/strict';
import {test} from 'node:test';

import {
  addSubject,
  changeDatabase,
  createCopyQuestionsSql,
  openSampleNote,
} from './support/librarySteps';
import type {Phone} from './support/Phone';
import {withPhone} from './support/withPhone';

const MAX_MOUNTED_THUMBNAIL_COUNT = 30;

async function listSubjectNames(phone: Phone) {
  const cards = phone.getButton(/, 0 notes/);
  await cards.first().waitFor();
  const labels = await cards.evaluateAll(elements => elements.map(element => element.ariaLabel));
  return labels.map(label => label?.split(',')[0]);
}

/** The sortable list refuses a touch until it has measured its rows and positioned each absolutely. */
function waitForSortableLayout(phone: Phone) {
  return phone.page.waitForFunction(() => {
    const handle = document.querySelector('[data-testid="drag-handle-1"]');
    const row = handle?.closest('[style*="position: absolute"]');
    return row?.querySelectorAll('[data-testid^="drag-handle"]').length === 1;
  });
}

test('a long press on a subject opens its menu, and does not open the subject', () =>
  withPhone({}, async phone => {
    await addSubject(phone, 'Biology');

    await phone.longPress(phone.getButton(/^Biology/));
    await phone.tapButton('Edit subject');
    await phone.fillField('Name', 'Genetics');
    await phone.tapButton('Save');

    await phone.getButton(/^Genetics, 0 notes/).waitFor();
  }));

test('a subject dragged by its handle keeps its new position after a restart', () =>
  withPhone({}, async phone => {
    for (const name of ['Biology', 'English', 'History']) {
      await addSubject(phone, name);
    }
    await phone.tapButton('Reorder subjects');
    const handle = phone.page.getByTestId('drag-handle-1');
    await waitForSortableLayout(phone);

    await phone.drag(handle, [
      {x: 0.5, y: 0.5},
      {x: 0.5, y: 1.7},
      {x: 0.5, y: 2.9},
    ]);
    await phone.page.getByLabel('Biology, position 3').waitFor();
    await phone.restart();

    assert.deepEqual(await listSubjectNames(phone), ['English', 'History', 'Biology']);
  }));

test('a long press on a question starts a selection', () =>
  withPhone({library: 'sample'}, async phone => {
    await openSampleNote(phone);

    await phone.longPress(phone.getButton(/^Question 1,/));
    await phone.tapButton(/^Question 2,/);

    await phone.waitForText('2 selected');
  }));

test('a note of 2,000 questions mounts at most 30 thumbnails while it scrolls', () =>
  withPhone({library: 'sample'}, async phone => {
    await changeDatabase(phone, [createCopyQuestionsSql(2000)]);
    await openSampleNote(phone);

    const list = phone.page.getByTestId('question-list');
    for (let position = 4; position <= 60; position += 4) {
      await phone
        .getButton(new RegExp(`^Question ${position},`))
        .evaluate(card => card.scrollIntoView());
      const mountedCount = await list.getByTestId('question-thumbnail').count();
      assert.ok(mountedCount <= MAX_MOUNTED_THUMBNAIL_COUNT, `${mountedCount} are mounted`);
    }
  }));
