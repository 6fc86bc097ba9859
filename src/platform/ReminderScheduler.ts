import type {Timestamp} from '../types/entities';
import type {PermissionStatus} from './Permissions';

export interface Reminder {
  id: string;
  /** Must be in the future. */
  at: Timestamp;
  body: string;
  repeatsDaily: boolean;
}

export interface ReminderScheduler {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Replaces a pending reminder with the same id. Does nothing without permission. */
  schedule(reminder: Reminder): Promise<void>;
  cancel(ids: string[]): Promise<void>;
  /**
   * Calls `listener` once for each tapped reminder, including the one that launched the app.
   * Returns the function that unsubscribes.
   */
  subscribeToPresses(listener: () => void): () => void;
}
