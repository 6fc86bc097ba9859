import {changeDatabase} from '../../../test/e2e/support/librarySteps';
import type {Phone} from '../../../test/e2e/support/Phone';
import type {Capture, Scenario} from '../Scenario';

/** Opens a transaction that never ends, so that every later read waits. */
function blockDatabase(phone: Phone) {
  return phone.page.evaluate(async () => {
    const connection = await window.preview.adapters.database.open();
    await connection.execute('BEGIN');
  });
}

export const scenarios: Scenario[] = [
  {
    name: 'loading',
    library: 'sample',
    async run(phone: Phone, capture: Capture): Promise<void> {
      await phone.getButton(/^Biology/).waitFor();
      await blockDatabase(phone);
      await phone.tapButton('Study Record');
      await capture('record-loading');
      await phone.tapButton('Back');
      await phone.tapButton(/^Biology/);
      await capture('notes-loading');
    },
  },
  {
    name: 'launch',
    async run(phone: Phone, capture: Capture): Promise<void> {
      await changeDatabase(phone, ['PRAGMA user_version = 999']);
      await phone.waitForText('Couldn’t open your questions');
      await capture('launch-failed');
    },
  },
  {
    name: 'render',
    library: 'sample',
    async run(phone: Phone, capture: Capture): Promise<void> {
      await changeDatabase(phone, ["UPDATE subjects SET colorKey = 'unknown'"]);
      await phone.waitForText('Redoleaf hit a problem');
      await capture('error-boundary');
    },
  },
  {
    name: 'queries',
    library: 'sample',
    async run(phone: Phone, capture: Capture): Promise<void> {
      await changeDatabase(phone, ['ALTER TABLE choiceOptions RENAME TO damagedOptions']);
      await phone.tapButton('Study all');
      await phone.getButton('Try again').waitFor();
      await capture('study-question-error');

      await changeDatabase(phone, [
        'ALTER TABLE questions RENAME TO damagedQuestions',
        'ALTER TABLE notes RENAME TO damagedNotes',
      ]);
      await phone.tapButton('Study Record');
      await capture('record-error');
      await phone.pressReminder();
      await phone.waitForText('Study');
      await capture('study-error');
    },
  },
];
