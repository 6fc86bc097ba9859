import {format} from 'date-fns';
import type {ReactElement} from 'react';

import type {FakeReminderScheduler} from '../../fakes/createFakeReminderScheduler';

export function ReminderList({scheduler}: {scheduler: FakeReminderScheduler}): ReactElement {
  const reminders = scheduler.getPendingReminders();
  return (
    <>
      <h2>Pending reminders</h2>
      {reminders.length === 0 && <p>None</p>}
      {reminders.map(({id, at, body, repeatsDaily}) => (
        <p key={id}>
          <b>
            {format(at, 'EEE d MMM, HH:mm')}
            {repeatsDaily && ', then daily'}
          </b>
          <br />
          {body}
        </p>
      ))}
      <div className="button-row">
        <button disabled={reminders.length === 0} onClick={scheduler.pressReminder}>
          Tap a reminder
        </button>
      </div>
    </>
  );
}
