/** @jest-environment ./test/support/timeZoneEnvironment.js */
import {setTimeZone, TIME_ZONES} from '../../test/support/setTimeZone';
import {formatPeriodTitle, getAdjacentPeriodDay, getPeriodRange, listDays} from './calendarPeriods';

const BOUNDS = {firstDay: '2025-12-31', lastDay: '2026-01-14'};

test('a week runs from Monday to Sunday', () => {
  expect(getPeriodRange('2026-01-18', 'week')).toEqual({
    firstDay: '2026-01-12',
    lastDay: '2026-01-18',
  });
});

test.each(TIME_ZONES)('the months of a year list each day once in %s', timeZone => {
  setTimeZone(timeZone);
  const days = Array.from({length: 12}, (_, monthIndex) =>
    listDays(getPeriodRange(`2026-${String(monthIndex + 1).padStart(2, '0')}-15`, 'month')),
  ).flat();
  expect(days).toHaveLength(365);
  expect(new Set(days).size).toBe(365);
});

test('paging stops after the period of the last day', () => {
  expect(getAdjacentPeriodDay('2026-01-14', 'week', 1, BOUNDS)).toBeNull();
});

test('paging stops before the period of the first day', () => {
  expect(getAdjacentPeriodDay('2025-12-31', 'month', -1, BOUNDS)).toBeNull();
});

test('paging returns a day within the bounds', () => {
  expect(getAdjacentPeriodDay('2026-01-14', 'month', -1, BOUNDS)).toBe('2025-12-31');
});

test.each([
  ['2026-01-14', 'January 2026'],
  ['2026-01-01', 'Dec – Jan 2026'],
])('the week of %s is titled "%s"', (day, expectedTitle) => {
  expect(formatPeriodTitle(getPeriodRange(day, 'week'))).toBe(expectedTitle);
});
