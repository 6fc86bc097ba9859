import {addDays} from 'date-fns/addDays';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {isSameYear} from 'date-fns/isSameYear';
import {parseISO} from 'date-fns/parseISO';

import type {Day, Timestamp} from '../types/entities';

const DAY_NAMES_BY_OFFSET = new Map([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);

/** Returns the calendar day of `time` in the phone's current time zone. */
export function getDay(time: Timestamp | Date): Day {
  return format(time, 'yyyy-MM-dd');
}

/** Returns the start of `day` in the phone's current time zone. */
export function parseDay(day: Day): Date {
  return parseISO(day);
}

/** Adds `dayCount` calendar days, which are not all 24 hours long. */
export function shiftDay(day: Day, dayCount: number): Day {
  return getDay(addDays(parseDay(day), dayCount));
}

/** Returns "today", "yesterday", "tomorrow", "6 Jan", or "6 Jan 2025" outside the year of `today`. */
export function formatRelativeDay(day: Day, today: Day): string {
  const date = parseDay(day);
  const todayDate = parseDay(today);
  return (
    DAY_NAMES_BY_OFFSET.get(differenceInCalendarDays(date, todayDate)) ??
    format(date, isSameYear(date, todayDate) ? 'd MMM' : 'd MMM yyyy')
  );
}
