import {nextSunday} from 'date-fns/nextSunday';

import {changeDatabase, dismissOverlay} from '../../../test/e2e/support/librarySteps';
import type {Phone} from '../../../test/e2e/support/Phone';
import type {Capture, Scenario} from '../Scenario';

export const scenarios: Scenario[] = [
  {
    name: 'history',
    library: 'sample',
    // On a Sunday the sample's last days fill the week.
    device: {clockOffsetMilliseconds: nextSunday(Date.now()).getTime() - Date.now()},
    async run(phone: Phone, capture: Capture): Promise<void> {
      await phone.tapButton('Study Record');
      await phone.waitForText('By note');
      await capture('week');
      await phone.tapButton(/: \d+ correct, \d+ missed$/);
      await capture('day');
      await dismissOverlay(phone);
      await phone.tapButton(/show month$/);
      await phone.tapButton('Previous month');
      await capture('month');
      await capture('notes', () => phone.getText('Genetics quiz').scrollIntoViewIfNeeded());
    },
  },
  {
    name: 'lapsed',
    library: 'sample',
    async run(phone: Phone, capture: Capture): Promise<void> {
      await phone.setTime(new Date(Date.now() + 10 * 24 * 3_600_000));
      await phone.tapButton('Study Record');
      await phone.waitForText('Nothing solved this week');
      await capture('week-without-study');
    },
  },
  {
    name: 'deleted-notes',
    library: 'sample',
    async run(phone: Phone, capture: Capture): Promise<void> {
      await changeDatabase(phone, ["DELETE FROM notes WHERE title <> 'Midterm'"]);
      await phone.tapButton('Study Record');
      await capture('deleted-notes', () => phone.getText('Deleted notes').scrollIntoViewIfNeeded());
    },
  },
  {
    name: 'empty',
    async run(phone: Phone, capture: Capture): Promise<void> {
      await phone.tapButton('Study Record');
      await phone.waitForText('No study yet');
      await capture('empty');
    },
  },
];
