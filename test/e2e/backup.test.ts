import assert from 'node:assert/strict';
import {test} from 'node:test';

import type {Phone} from './support/Phone';
import {withPhone} from './support/withPhone';

function readReviewMessage(phone: Phone) {
  return phone.getText(/still need review/).textContent();
}

test('a backup moves the sample library to an empty phone', async () => {
  let expectedMessage: string | null = null;
  let archive = {name: '', buffer: Buffer.alloc(0) as Buffer};
  await withPhone({library: 'sample'}, async phone => {
    expectedMessage = await readReviewMessage(phone);
    await phone.tapButton('Settings');
    await phone.tapText('Back up everything');
    archive = await phone.receiveFile(() => phone.tapText('Save as a file'));
  });

  await withPhone({}, async phone => {
    await phone.tapButton('Settings');
    await phone.pickFiles(() => phone.tapText('Restore from a backup'), {
      ...archive,
      mimeType: 'application/zip',
    });
    await phone.tapButton('Restore');
    await phone.waitForText(/^Restored \d+ questions$/);
    await phone.restart();

    assert.equal(await readReviewMessage(phone), expectedMessage);
  });
});
