import {updateReminderState} from '../../src/database/reminderStateRepository';
import {parseDay} from '../../src/domain/days';
import {recordAttempt} from '../../src/services/attempts';
import type {ServiceContext} from '../../src/services/ServiceContext';
import type {Day} from '../../src/types/entities';
import type {TestContext} from './createTestContext';

/** Records one attempt for each of `results` on `day`, and leaves the clock as it was. */
export async function addAttempts(
  context: TestContext,
  questionId: string,
  day: Day,
  results: boolean[],
): Promise<void> {
  const clock = {getTime: () => parseDay(day).setHours(9)};
  for (const isCorrect of results) {
    await recordAttempt({...context, clock}, questionId, isCorrect);
  }
}

export function setCompletionCount(
  {database}: ServiceContext,
  completionCount: number,
): Promise<void> {
  return database.runTransaction(transaction =>
    updateReminderState(transaction, {completionCount}),
  );
}
