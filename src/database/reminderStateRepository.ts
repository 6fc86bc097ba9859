import type {SqlExecutor} from '../platform/Database';
import type {ReminderState} from '../types/entities';
import {selectRow} from './selectRow';

interface ReminderStateRow extends Pick<
  ReminderState,
  'completionCount' | 'completedDay' | 'nextRepeatAt'
> {
  enabled: number;
  isComplete: number;
  scheduledIds: string;
  hasRequestedPermission: number;
}

export async function selectReminderState(executor: SqlExecutor): Promise<ReminderState> {
  const row = await selectRow<ReminderStateRow>(
    executor,
    `SELECT enabled, completionCount, isComplete, completedDay, nextRepeatAt, scheduledIds,
       hasRequestedPermission
     FROM reminderState`,
  );
  return {
    ...row,
    enabled: row.enabled === 1,
    isComplete: row.isComplete === 1,
    scheduledIds: JSON.parse(row.scheduledIds),
    hasRequestedPermission: row.hasRequestedPermission === 1,
  };
}

export async function updateReminderState(
  transaction: SqlExecutor,
  changes: Partial<ReminderState>,
): Promise<void> {
  const state = {...(await selectReminderState(transaction)), ...changes};
  await transaction.execute(
    `UPDATE reminderState
     SET enabled = ?, completionCount = ?, isComplete = ?, completedDay = ?, nextRepeatAt = ?,
       scheduledIds = ?, hasRequestedPermission = ?`,
    [
      Number(state.enabled),
      state.completionCount,
      Number(state.isComplete),
      state.completedDay,
      state.nextRepeatAt,
      JSON.stringify(state.scheduledIds),
      Number(state.hasRequestedPermission),
    ],
  );
}
