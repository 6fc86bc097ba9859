import notifee, {AlarmType, RepeatFrequency, TriggerType} from '@notifee/react-native';
import type {Reminder, ReminderScheduler} from '../ReminderScheduler';
import {observeReminderPresses} from './observeReminderPresses';
import {
  getReminderPermission,
  REMINDER_CHANNEL_ID,
  requestReminderPermission,
} from './reminderPermission';

const ICON_COLOR = '#1565C0';

async function scheduleReminder({id, at, body, repeatsDaily}: Reminder): Promise<void> {
  if ((await getReminderPermission()) !== 'granted') {
    return;
  }
  await notifee.createChannel({id: REMINDER_CHANNEL_ID, name: 'Study reminders', sound: 'default'});
  await notifee.createTriggerNotification(
    {
      id,
      title: 'Time to review',
      body,
      android: {
        channelId: REMINDER_CHANNEL_ID,
        smallIcon: 'ic_notification',
        color: ICON_COLOR,
        pressAction: {id: 'default'},
      },
      ios: {sound: 'default'},
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: at,
      repeatFrequency: repeatsDaily ? RepeatFrequency.DAILY : RepeatFrequency.NONE,
      // Exact alarm types silently schedule nothing without the SCHEDULE_EXACT_ALARM permission.
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    },
  );
}

async function cancelReminders(ids: string[]): Promise<void> {
  await Promise.all(ids.map(id => notifee.cancelTriggerNotification(id)));
}

export function createNativeReminderScheduler(): ReminderScheduler {
  return {
    getPermission: getReminderPermission,
    requestPermission: requestReminderPermission,
    schedule: scheduleReminder,
    cancel: cancelReminders,
    subscribeToPresses: observeReminderPresses(),
  };
}
