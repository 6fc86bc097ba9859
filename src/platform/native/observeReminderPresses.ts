import notifee, {EventType, type Event} from '@notifee/react-native';
import type {ReminderScheduler} from '../ReminderScheduler';

/**
 * A tap that launches the app is reported as the initial notification, as an event, or as both,
 * depending on the platform and on timing. Reminders are a day apart, so reports this close
 * together are the same tap.
 */
const DUPLICATE_PRESS_WINDOW_MS = 30_000;

/**
 * Registers Notifee's handlers, and must run while the bundle loads: Android delivers background
 * events without mounting the app. A tap that precedes the first subscriber is held for it.
 */
export function observeReminderPresses(): ReminderScheduler['subscribeToPresses'] {
  const listeners = new Set<() => void>();
  let hasUndeliveredPress = false;
  let lastPressAt = -Infinity;

  function reportPress(): void {
    if (Date.now() - lastPressAt < DUPLICATE_PRESS_WINDOW_MS) {
      return;
    }
    lastPressAt = Date.now();
    hasUndeliveredPress = listeners.size === 0;
    listeners.forEach(listener => listener());
  }

  async function handleEvent({type}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportPress();
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  notifee.getInitialNotification().then(initialNotification => {
    if (initialNotification) {
      reportPress();
    }
  });

  return listener => {
    listeners.add(listener);
    if (hasUndeliveredPress) {
      hasUndeliveredPress = false;
      listener();
    }
    return () => {
      listeners.delete(listener);
    };
  };
}
