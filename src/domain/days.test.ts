/** @jest-environment ./test/support/timeZoneEnvironment.js */
import fc from 'fast-check';

import {setTimeZone, TIME_ZONES} from '../../test/support/setTimeZone';
import {formatRelativeDay, getDay, shiftDay} from './days';

test.each([
  ['Asia/Seoul', '2026-06-02'],
  ['Europe/London', '2026-06-01'],
])('15:30 UTC on 1 June is, in %s, %s', (timeZone, expectedDay) => {
  setTimeZone(timeZone);
  expect(getDay(Date.parse('2026-06-01T15:30Z'))).toBe(expectedDay);
});

test.each(TIME_ZONES)('shiftDay agrees with UTC calendar arithmetic in %s', timeZone => {
  setTimeZone(timeZone);
  const getUtcDay = (dayIndex: number) =>
    new Date(Date.UTC(2026, 0, 1 + dayIndex)).toISOString().slice(0, 10);
  fc.assert(
    fc.property(fc.nat(730), fc.integer({min: -15, max: 15}), (dayIndex, dayCount) => {
      expect(shiftDay(getUtcDay(dayIndex), dayCount)).toBe(getUtcDay(dayIndex + dayCount));
    }),
    {seed: 1, numRuns: 300},
  );
});

test.each([
  ['2026-03-30', 'today'],
  ['2026-03-29', 'yesterday'],
  ['2026-03-31', 'tomorrow'],
  ['2026-01-06', '6 Jan'],
  ['2025-12-31', '31 Dec 2025'],
])('on the day after a clock change, %s reads "%s"', (day, expectedText) => {
  expect(formatRelativeDay(day, '2026-03-30')).toBe(expectedText);
});
