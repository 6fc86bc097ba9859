import {useEffect} from 'react';

import {useServiceContext} from '../context/ServiceProvider';
import {subscribeToForeground} from '../context/subscribeToForeground';
import {syncReminders} from '../services/reminders/syncReminders';

/** Syncs reminders at launch, after each commit and on each return to the foreground. */
export function useReminderSync(): void {
  const context = useServiceContext();
  useEffect(() => {
    function startSync() {
      syncReminders(context).catch(error => console.warn('Failed to sync reminders', error));
    }
    startSync();
    const unsubscribers = [
      context.database.subscribeToCommits(startSync),
      subscribeToForeground(startSync),
    ];
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, [context]);
}
