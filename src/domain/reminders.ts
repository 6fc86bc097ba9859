import {set} from 'date-fns/set';

import type {Reminder} from '../platform/ReminderScheduler';
import type {Day, ReminderState, Timestamp} from '../types/entities';
import {getDay, parseDay, shiftDay} from './days';
import {formatCount, formatReviewMessage} from './formatCount';

/** Daily and repeat reminders share one id, so scheduling either replaces whichever is pending. */
export const REMINDER_ID = 'study-reminder';

const REMINDER_TIME = {hours: 16, minutes: 30};
const REPEAT_DAYS_PER_COMPLETION = 3;
export const FINAL_COMPLETION_COUNT = 5;

export type Completion = Pick<ReminderState, 'completionCount' | 'isComplete' | 'completedDay'>;

/** Counts of the questions that are not deleted, across all subjects. */
export interface MasteryCounts {
  questionCount: number;
  unmasteredCount: number;
}

/** Raises `completionCount` only on the transition to "every question is mastered". */
export function advanceCompletion(
  {completionCount, isComplete: wasComplete, completedDay}: Completion,
  {questionCount, unmasteredCount}: MasteryCounts,
  today: Day,
): Completion {
  const isComplete = questionCount > 0 && unmasteredCount === 0;
  if (isComplete && !wasComplete) {
    return {
      completionCount: Math.min(completionCount + 1, FINAL_COMPLETION_COUNT),
      isComplete,
      completedDay: today,
    };
  }
  return {completionCount, isComplete, completedDay};
}

function getReminderTime(day: Day): Timestamp {
  return set(parseDay(day), REMINDER_TIME).getTime();
}

/** Returns the time of the reminder that follows `completion`, or null when none follows. */
export function getRepeatTime({
  completionCount,
  isComplete,
  completedDay,
}: Completion): Timestamp | null {
  if (!isComplete || completedDay === null || completionCount >= FINAL_COMPLETION_COUNT) {
    return null;
  }
  return getReminderTime(shiftDay(completedDay, REPEAT_DAYS_PER_COMPLETION * completionCount));
}

function getNextDailyTime(now: Timestamp): Timestamp {
  const today = getDay(now);
  const timeToday = getReminderTime(today);
  return now < timeToday ? timeToday : getReminderTime(shiftDay(today, 1));
}

export interface ScheduleInputs {
  /** Reminders are switched on and the system permits them. */
  isAllowed: boolean;
  completion: Completion;
  counts: MasteryCounts;
  now: Timestamp;
}

/** Returns the one reminder that should be pending, or null. */
export function computeReminderSchedule({
  isAllowed,
  completion,
  counts,
  now,
}: ScheduleInputs): Reminder | null {
  if (!isAllowed) {
    return null;
  }
  if (counts.unmasteredCount > 0) {
    return {
      id: REMINDER_ID,
      at: getNextDailyTime(now),
      body: formatReviewMessage(counts.unmasteredCount),
      repeatsDaily: true,
    };
  }
  const repeatTime = getRepeatTime(completion);
  if (repeatTime === null || repeatTime <= now) {
    return null;
  }
  return {
    id: REMINDER_ID,
    at: repeatTime,
    body: `Do you still remember the ${formatCount(counts.questionCount, 'question')} you mastered?`,
    repeatsDaily: false,
  };
}
