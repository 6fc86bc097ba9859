import type {Clock} from '../../src/platform/Clock';
import type {Reminder, ReminderScheduler} from '../../src/platform/ReminderScheduler';
import {requestDevicePermission} from './createFakePermissions';
import type {DeviceState} from './DeviceState';

export interface FakeReminderScheduler extends ReminderScheduler {
  /** Returns what is scheduled and not cancelled, earliest first. */
  getPendingReminders(): Reminder[];
  /** Simulates a tap. Without a subscriber, it is the tap that launches the app. */
  pressReminder(): void;
}

export function createFakeReminderScheduler(
  device: DeviceState,
  clock: Clock,
): FakeReminderScheduler {
  const remindersById = new Map<string, Reminder>();
  const listeners = new Set<() => void>();
  let hasLaunchPress = false;

  return {
    getPermission: async () => device.notificationPermission,
    requestPermission: async () => requestDevicePermission(device, 'notificationPermission'),
    async schedule(reminder) {
      if (device.failsReminderScheduling) {
        throw new Error('Simulated failure: failsReminderScheduling is set');
      }
      if (reminder.at <= clock.getTime()) {
        throw new Error(`reminder.at must be in the future, got ${reminder.at}`);
      }
      if (device.notificationPermission === 'granted') {
        remindersById.set(reminder.id, reminder);
      }
    },
    async cancel(ids) {
      ids.forEach(id => remindersById.delete(id));
    },
    subscribeToPresses(listener) {
      listeners.add(listener);
      if (hasLaunchPress) {
        hasLaunchPress = false;
        void Promise.resolve().then(listener);
      }
      return () => {
        listeners.delete(listener);
      };
    },
    getPendingReminders: () =>
      [...remindersById.values()].sort((first, second) => first.at - second.at),
    pressReminder() {
      hasLaunchPress = listeners.size === 0;
      listeners.forEach(listener => listener());
    },
  };
}
