import {changeDatabase} from '../../../test/e2e/support/librarySteps';
import type {Phone} from '../../../test/e2e/support/Phone';
import type {Capture, Scenario} from '../Scenario';

const LONG_ANSWER =
  'The vessels that run beside the xylem and move dissolved sugars from the source in the leaves ' +
  'to a sink such as the roots, through sieve tubes with companion cells, by translocation';

async function studyBiologyNote(phone: Phone, title: RegExp) {
  await phone.tapButton(/^Biology/);
  await phone.tapButton(title);
  await phone.tapButton('Study');
  await phone.page.getByRole('progressbar', {name: 'Study progress'}).waitFor();
}

async function submitAnswer(phone: Phone, answer: string) {
  await phone.fillField('Your answer', answer);
  await phone.tapButton('Check');
  await phone.getButton('Next').waitFor();
}

export const scenarios: Scenario[] = [
  {
    name: 'session',
    library: 'sample',
    async run(phone: Phone, capture: Capture): Promise<void> {
      await studyBiologyNote(phone, /^Midterm/);
      await capture('choice');
      await phone.tapButton(/^Option 2/);
      await capture('choice-correct');
      await phone.tapButton('Next');

      await capture('short');
      await phone.tapButton('Check');
      await capture('short-blank');
      await submitAnswer(phone, '24');
      await capture('short-mismatch');
      await phone.tapButton('Next');

      await phone.tapButton('View full screen');
      await capture('full-screen');
      await phone.tapButton('Close');
      await phone.tapButton(/^Option 1/);
      await capture('choice-missed');
      await phone.tapButton('Next');

      await phone.tapButton('Show answer');
      await capture('short-revealed');
      await phone.tapButton('I got it');
      await phone.tapButton('Next');

      await submitAnswer(phone, LONG_ANSWER);
      await capture('short-long-answer');
      await phone.tapButton('I was right');
      await phone.waitForText('Correct');
      await phone.tapButton('Next');

      await phone.tapButton('Show answer');
      await capture('choice-revealed');
      await phone.tapButton('Next');

      await phone.tapButton('More options');
      await capture('menu');
      await phone.tapButton(/^Skip/);

      await submitAnswer(phone, '400');
      await capture('mastered');
      await phone.tapButton('Next');

      await capture('divider');
      await phone.tapButton('Finish');
      await capture('summary');
    },
  },
  {
    name: 'undo',
    library: 'sample',
    async run(phone: Phone, capture: Capture): Promise<void> {
      await studyBiologyNote(phone, /^Midterm/);
      await capture('deleted', async () => {
        await phone.tapButton('More options');
        await phone.tapButton('Delete');
        await phone.waitForText('Question deleted');
      });
    },
  },
  {
    name: 'all-correct',
    library: 'sample',
    async run(phone: Phone, capture: Capture): Promise<void> {
      await studyBiologyNote(phone, /^Workbook, chapter 4/);
      await submitAnswer(phone, 'Amylase');
      await phone.tapButton('Next');
      await phone.tapButton(/^Option 3/);
      await phone.tapButton('Next');
      await submitAnswer(phone, 'Villi');
      await phone.tapButton('Next');
      await phone.tapButton('Finish');
      await capture('summary-all-correct');
    },
  },
  {
    name: 'failures',
    library: 'sample',
    async run(phone: Phone, capture: Capture): Promise<void> {
      await changeDatabase(phone, [
        "UPDATE questions SET imageUri = 'images/missing.jpg' WHERE shortAnswer = 'Amylase'",
      ]);
      await studyBiologyNote(phone, /^Workbook, chapter 4/);
      await capture('image-missing');
      await phone.updateDevice({isDiskFull: true});
      await phone.fillField('Your answer', 'Amylase');
      await phone.tapButton('Check');
      await phone.waitForText('Couldn’t save your answer');
      await capture('save-failed');
    },
  },
  {
    name: 'empty',
    async run(phone: Phone, capture: Capture): Promise<void> {
      await phone.pressReminder();
      await phone.waitForText('Nothing to study yet');
      await capture('empty');
    },
  },
  {
    name: 'reminders',
    library: 'sample',
    async run(phone: Phone, capture: Capture): Promise<void> {
      await phone.tapButton('Settings');
      await phone.updateDevice({notificationPermission: 'denied'});
      await capture('reminders-denied');
      await phone.updateDevice({notificationPermission: 'granted', failsReminderScheduling: true});
      await capture('reminders-failed');
    },
  },
];
