import {addMonths} from 'date-fns/addMonths';
import {addWeeks} from 'date-fns/addWeeks';
import {eachDayOfInterval} from 'date-fns/eachDayOfInterval';
import {endOfISOWeek} from 'date-fns/endOfISOWeek';
import {endOfMonth} from 'date-fns/endOfMonth';
import {format} from 'date-fns/format';
import {isSameMonth} from 'date-fns/isSameMonth';
import {startOfISOWeek} from 'date-fns/startOfISOWeek';
import {startOfMonth} from 'date-fns/startOfMonth';

import type {Day} from '../types/entities';
import type {DayRange} from '../types/studyRecord';
import {getDay, parseDay} from './days';

export type PeriodUnit = 'week' | 'month';

const PERIOD_FUNCTIONS = {
  week: {getStart: startOfISOWeek, getEnd: endOfISOWeek, addPeriods: addWeeks},
  month: {getStart: startOfMonth, getEnd: endOfMonth, addPeriods: addMonths},
};

/** Returns the week, Monday to Sunday, or the month that contains `day`. */
export function getPeriodRange(day: Day, unit: PeriodUnit): DayRange {
  const {getStart, getEnd} = PERIOD_FUNCTIONS[unit];
  const date = parseDay(day);
  return {firstDay: getDay(getStart(date)), lastDay: getDay(getEnd(date))};
}

export function listDays({firstDay, lastDay}: DayRange): Day[] {
  return eachDayOfInterval({start: parseDay(firstDay), end: parseDay(lastDay)}).map(getDay);
}

/** Returns a day of the previous or the next period, or null if that period is outside `bounds`. */
export function getAdjacentPeriodDay(
  day: Day,
  unit: PeriodUnit,
  direction: -1 | 1,
  bounds: DayRange,
): Day | null {
  const adjacentDay = getDay(PERIOD_FUNCTIONS[unit].addPeriods(parseDay(day), direction));
  const period = getPeriodRange(adjacentDay, unit);
  if (period.lastDay < bounds.firstDay || period.firstDay > bounds.lastDay) {
    return null;
  }
  if (adjacentDay < bounds.firstDay) {
    return bounds.firstDay;
  }
  return adjacentDay > bounds.lastDay ? bounds.lastDay : adjacentDay;
}

/** Returns "January 2026", or "Dec – Jan 2026" for a week that spans two months. */
export function formatPeriodTitle({firstDay, lastDay}: DayRange): string {
  const start = parseDay(firstDay);
  const end = parseDay(lastDay);
  return isSameMonth(start, end)
    ? format(end, 'MMMM yyyy')
    : `${format(start, 'MMM')} – ${format(end, 'MMM yyyy')}`;
}
