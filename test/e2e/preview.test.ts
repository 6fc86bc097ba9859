import assert from 'node:assert/strict';
import {test} from 'node:test';

import {withPhone} from './support/withPhone';

test('the control panel loads the sample library into the framed app', () =>
  withPhone({viewport: {width: 1280, height: 900}}, async ({page}) => {
    await page.goto('/');
    const app = page.frameLocator('iframe');
    await app.getByText('Add your first subject').waitFor();

    await page.getByRole('button', {name: 'Load sample library'}).tap();

    await app.getByText('5-day streak').waitFor();
  }));

test('an uncaught page error fails the run', () =>
  assert.rejects(
    withPhone({}, async ({page}) => {
      await page.addScriptTag({content: 'throw new Error("Deliberate error")'});
    }),
    /Page error: .*Deliberate error/,
  ));
