import {selectReminderState, updateReminderState} from '../../database/reminderStateRepository';
import type {ServiceContext} from '../ServiceContext';

export function setRemindersEnabled({database}: ServiceContext, enabled: boolean): Promise<void> {
  return database.runTransaction(transaction => updateReminderState(transaction, {enabled}));
}

/** Shows the system prompt. The commit that follows it schedules the first reminder. */
export async function requestReminderPermission(context: ServiceContext): Promise<void> {
  await context.reminderScheduler.requestPermission();
  await context.database.runTransaction(transaction =>
    updateReminderState(transaction, {hasRequestedPermission: true}),
  );
}

/** Prompts if reminders are on and the user has never been asked. Never rejects. */
export async function requestReminderPermissionOnce(context: ServiceContext): Promise<void> {
  try {
    const {enabled, hasRequestedPermission} = await selectReminderState(context.database);
    const permission = await context.reminderScheduler.getPermission();
    if (enabled && !hasRequestedPermission && permission === 'undetermined') {
      await requestReminderPermission(context);
    }
  } catch (error) {
    console.warn('Failed to request the notification permission', error);
  }
}
