import {
  selectDayTotals,
  selectNoteTotals,
  selectStreak,
  selectStudiedRange,
} from '../database/studyRecordRepository';
import {getPeriodRange} from '../domain/calendarPeriods';
import {getDay} from '../domain/days';
import {sumAttemptCounts} from '../domain/attemptCounts';
import type {Day} from '../types/entities';
import type {AttemptCounts, DayRange, DayTotal, NoteTotal} from '../types/studyRecord';
import type {ServiceContext} from './ServiceContext';

export interface RecordOverview {
  today: Day;
  /** From the first attempt to today. */
  range: DayRange;
  streak: number;
  weekCounts: AttemptCounts;
  noteTotals: NoteTotal[];
}

export function loadStreak({database, clock}: ServiceContext): Promise<number> {
  return selectStreak(database, getDay(clock.getTime()));
}

export function listDayTotals({database}: ServiceContext, range: DayRange): Promise<DayTotal[]> {
  return selectDayTotals(database, range);
}

export function listNoteTotalsOfDay({database}: ServiceContext, day: Day): Promise<NoteTotal[]> {
  return selectNoteTotals(database, day);
}

/** Returns null until the first attempt. */
export async function loadRecordOverview(context: ServiceContext): Promise<RecordOverview | null> {
  const studiedRange = await selectStudiedRange(context.database);
  if (studiedRange === null) {
    return null;
  }
  const today = getDay(context.clock.getTime());
  // After travel to the west, or a change of the clock, attempts can be dated after today.
  const {firstDay, lastDay} = studiedRange;
  return {
    today,
    range: {
      firstDay: firstDay < today ? firstDay : today,
      lastDay: lastDay > today ? lastDay : today,
    },
    streak: await loadStreak(context),
    weekCounts: sumAttemptCounts(await listDayTotals(context, getPeriodRange(today, 'week'))),
    noteTotals: await selectNoteTotals(context.database, null),
  };
}
