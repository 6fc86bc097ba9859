import {startOfDay, subDays} from 'date-fns';

import {getDay} from '../../src/domain/days';
import type {Attempt, Timestamp} from '../../src/types/entities';
import type {Random} from './createRandom';

/** The days on which the student studied, counted back from today: a streak of five, then gaps. */
const STUDY_DAY_OFFSETS = [
  0, 1, 2, 3, 4, 6, 7, 9, 10, 11, 13, 14, 16, 17, 18, 20, 21, 23, 24, 25, 27, 28, 30, 31,
];
const MAX_WRONG_COUNT = 4;
const SESSION_MILLISECONDS = 20 * 60_000;

export type SampleAttempt = Pick<Attempt, 'correct' | 'at' | 'day'>;

/** Returns one question's attempts, newest first: the correct ones follow the missed ones. */
export function generateAttempts(
  now: Timestamp,
  daysSinceStudied: number,
  correctCount: number,
  random: Random,
): SampleAttempt[] {
  const wrongCount = 1 + Math.floor(random() * MAX_WRONG_COUNT);
  return STUDY_DAY_OFFSETS.filter(dayOffset => dayOffset >= daysSinceStudied)
    .slice(0, correctCount + wrongCount)
    .map((dayOffset, index) => {
      const sessionEnd = subDays(now, dayOffset).getTime();
      const at = Math.max(
        startOfDay(sessionEnd).getTime(),
        sessionEnd - Math.round(random() * SESSION_MILLISECONDS),
      );
      return {correct: index < correctCount, at, day: getDay(at)};
    });
}
