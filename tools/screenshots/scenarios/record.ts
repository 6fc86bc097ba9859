import type {Scenario} from '../Scenario';

export const scenarios: Scenario[] = [
  {
    name: 'history',
    library: 'sample',
    async run(phone, capture) {
      await phone.tapButton('Study Record');
      await phone.waitForText('By note');
      await capture('week');
      await phone.tapButton(/: \d+ correct, \d+ missed$/);
      await capture('day');
      await phone.page.getByRole('button', {name: 'Dismiss'}).tap({position: {x: 20, y: 20}});
      await phone.tapButton('Previous week');
      await phone.tapButton(/show month$/);
      await phone.tapButton('Previous month');
      await capture('month');
      await capture('notes', () => phone.getText('Genetics quiz').scrollIntoViewIfNeeded());
    },
  },
  {
    name: 'lapsed',
    library: 'sample',
    async run(phone, capture) {
      await phone.setTime(new Date(Date.now() + 10 * 24 * 3_600_000));
      await phone.tapButton('Study Record');
      await phone.waitForText('Nothing solved this week');
      await capture('week-without-study');
    },
  },
  {
    name: 'empty',
    async run(phone, capture) {
      await phone.tapButton('Study Record');
      await phone.waitForText('No study yet');
      await capture('empty');
    },
  },
];
