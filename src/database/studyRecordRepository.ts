import type {SqlExecutor} from '../platform/Database';
import type {Day, Subject} from '../types/entities';
import type {AttemptCounts, DayRange, DayTotal, NoteTotal} from '../types/studyRecord';
import {selectRow} from './selectRow';

const ATTEMPT_COUNTS_SQL = 'sum(correct) AS correctCount, count(*) - sum(correct) AS missedCount';

interface NoteTotalRow extends AttemptCounts, Pick<Subject, 'name' | 'colorKey' | 'iconKey'> {
  id: string | null;
  title: string;
}

/** Returns the days of `range` that have attempts, in ascending order. */
export function selectDayTotals(executor: SqlExecutor, range: DayRange): Promise<DayTotal[]> {
  return executor.execute<DayTotal>(
    `SELECT day, ${ATTEMPT_COUNTS_SQL} FROM attempts
     WHERE day BETWEEN ? AND ? GROUP BY day ORDER BY day`,
    [range.firstDay, range.lastDay],
  );
}

/** Returns totals of `day`, or of all time if it is null: most solved first, deleted notes last. */
export async function selectNoteTotals(
  executor: SqlExecutor,
  day: Day | null,
): Promise<NoteTotal[]> {
  const rows = await executor.execute<NoteTotalRow>(
    `SELECT notes.id, title, name, colorKey, iconKey,
       sum(correctCount) AS correctCount, sum(missedCount) AS missedCount
     FROM (
       SELECT noteId, ${ATTEMPT_COUNTS_SQL} FROM attempts
       ${day === null ? '' : 'WHERE day = ?'} GROUP BY noteId
     ) AS totals
     LEFT JOIN notes ON notes.id = totals.noteId
     LEFT JOIN subjects ON subjects.id = notes.subjectId
     GROUP BY notes.id
     ORDER BY notes.id IS NULL, sum(correctCount + missedCount) DESC, title`,
    day === null ? [] : [day],
  );
  return rows.map(({id, title, correctCount, missedCount, ...subject}) => ({
    note: id === null ? null : {id, title, subject},
    correctCount,
    missedCount,
  }));
}

/** Returns the first and the last day that have attempts, or null if there are none. */
export async function selectStudiedRange(executor: SqlExecutor): Promise<DayRange | null> {
  // SQLite reads min() or max() straight from the index only when it is alone in its SELECT.
  const {firstDay, lastDay} = await selectRow<{firstDay: Day | null; lastDay: Day | null}>(
    executor,
    `SELECT (SELECT min(day) FROM attempts) AS firstDay, (SELECT max(day) FROM attempts) AS lastDay`,
  );
  return firstDay === null || lastDay === null ? null : {firstDay, lastDay};
}

/** Counts the consecutive days with attempts that end on `today`, or on the day before it. */
export async function selectStreak(executor: SqlExecutor, today: Day): Promise<number> {
  const {dayCount} = await selectRow<{dayCount: number}>(
    executor,
    `WITH RECURSIVE streak (day) AS (
       SELECT max(day) FROM attempts WHERE day BETWEEN date(?, '-1 day') AND ?
       UNION ALL
       SELECT date(streak.day, '-1 day') FROM streak
       WHERE EXISTS (SELECT 1 FROM attempts WHERE attempts.day = date(streak.day, '-1 day'))
     )
     SELECT count(day) AS dayCount FROM streak`,
    [today, today],
  );
  return dayCount;
}
