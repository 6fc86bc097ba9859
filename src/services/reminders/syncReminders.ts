import {selectMasteryCounts} from '../../database/progressRepository';
import {selectReminderState, updateReminderState} from '../../database/reminderStateRepository';
import {hasOpenUndoEntry} from '../../database/undoRepository';
import {createTaskQueue} from '../../domain/createTaskQueue';
import {getDay} from '../../domain/days';
import {
  advanceCompletion,
  computeReminderSchedule,
  getRepeatTime,
  REMINDER_ID,
} from '../../domain/reminders';
import type {SqlExecutor} from '../../platform/Database';
import type {PermissionStatus} from '../../platform/Permissions';
import type {Reminder, ReminderScheduler} from '../../platform/ReminderScheduler';
import type {Timestamp} from '../../types/entities';
import type {ServiceContext} from '../ServiceContext';

export interface ReminderStatus {
  enabled: boolean;
  permission: PermissionStatus;
  questionCount: number;
  /** The time of the pending reminder, or null. */
  nextReminderAt: Timestamp | null;
  hasSchedulingFailed: boolean;
}

// Overlapping runs could finish out of order and leave the older run's reminder pending.
const enqueueSync = createTaskQueue();

/** Counts a new completion, and makes the phone's pending reminder match the stored data. */
export function syncReminders(context: ServiceContext): Promise<ReminderStatus> {
  return enqueueSync(async () => {
    const {database, clock, reminderScheduler} = context;
    const permission = await reminderScheduler.getPermission();
    const now = clock.getTime();
    const {state, counts, completion} = await selectReminderInputs(database, now);
    const reminder = computeReminderSchedule({
      isAllowed: state.enabled && permission === 'granted',
      completion,
      counts,
      now,
    });
    const pendingReminder = await replacePendingReminder(reminderScheduler, reminder);
    // A full disk must not stop reminders; the next run computes the same state again.
    await saveReminderState(context, pendingReminder ? [pendingReminder.id] : []).catch(error =>
      console.warn('Failed to save the reminder state', error),
    );
    return {
      enabled: state.enabled,
      permission,
      questionCount: counts.questionCount,
      nextReminderAt: pendingReminder?.at ?? null,
      hasSchedulingFailed: pendingReminder !== reminder,
    };
  });
}

/**
 * `completion` assumes that no open undo entry will be undone, so that the right reminder is
 * already pending if the app is closed within the undo window.
 */
async function selectReminderInputs(executor: SqlExecutor, now: Timestamp) {
  const state = await selectReminderState(executor);
  const counts = await selectMasteryCounts(executor);
  return {state, counts, completion: advanceCompletion(state, counts, getDay(now))};
}

/** Returns the reminder that is pending afterwards. `scheduledIds` is not trusted: a restore clears it. */
async function replacePendingReminder(
  scheduler: ReminderScheduler,
  reminder: Reminder | null,
): Promise<Reminder | null> {
  if (reminder !== null) {
    try {
      await scheduler.schedule(reminder);
      return reminder;
    } catch (error) {
      console.warn(`Failed to schedule the reminder at ${reminder.at}`, error);
    }
  }
  await scheduler.cancel([REMINDER_ID]);
  return null;
}

async function saveReminderState({database, clock}: ServiceContext, scheduledIds: string[]) {
  async function findChangedState(executor: SqlExecutor) {
    const now = clock.getTime();
    const {state, completion} = await selectReminderInputs(executor, now);
    const finalCompletion = (await hasOpenUndoEntry(executor, now)) ? state : completion;
    const nextRepeatAt = getRepeatTime(finalCompletion);
    const nextState = {...state, ...finalCompletion, nextRepeatAt, scheduledIds};
    return JSON.stringify(nextState) === JSON.stringify(state) ? null : nextState;
  }

  // Every commit starts another sync, so a transaction opens only when there is a change.
  if ((await findChangedState(database)) === null) {
    return;
  }
  await database.runTransaction(async transaction => {
    await updateReminderState(transaction, (await findChangedState(transaction)) ?? {});
  });
}
