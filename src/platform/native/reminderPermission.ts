import {DocumentDirectoryPath, exists, writeFile} from '@dr.pogodin/react-native-fs';
import notifee, {AuthorizationStatus} from '@notifee/react-native';
import {Platform} from 'react-native';
import type {PermissionStatus} from '../Permissions';

export const REMINDER_CHANNEL_ID = 'study-reminders';

/** Notifications need a runtime permission from this API level. */
const RUNTIME_PERMISSION_API_LEVEL = 33;

/** Android reports "denied" before the first prompt too, so this file records the prompt. */
const PROMPT_MARKER_PATH = `${DocumentDirectoryPath}/notification-permission-requested`;

async function isAndroidPromptPending(): Promise<boolean> {
  return (
    Platform.OS === 'android' &&
    Platform.Version >= RUNTIME_PERMISSION_API_LEVEL &&
    !(await exists(PROMPT_MARKER_PATH))
  );
}

export async function getReminderPermission(): Promise<PermissionStatus> {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  switch (authorizationStatus) {
    case AuthorizationStatus.NOT_DETERMINED:
      return 'undetermined';
    case AuthorizationStatus.DENIED:
      return (await isAndroidPromptPending()) ? 'undetermined' : 'denied';
    case AuthorizationStatus.AUTHORIZED:
    case AuthorizationStatus.PROVISIONAL:
      return (await notifee.isChannelBlocked(REMINDER_CHANNEL_ID)) ? 'denied' : 'granted';
  }
}

export async function requestReminderPermission(): Promise<PermissionStatus> {
  await notifee.requestPermission({alert: true, sound: true, badge: false, carPlay: false});
  if (await isAndroidPromptPending()) {
    await writeFile(PROMPT_MARKER_PATH, '');
  }
  return getReminderPermission();
}
