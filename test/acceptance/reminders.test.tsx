import {act, screen, waitFor} from '@testing-library/react-native';

import type {DeviceState} from '../../dev/fakes/DeviceState';
import {selectReminderState} from '../../src/database/reminderStateRepository';
import {createArchiveBytes} from '../support/backupBuilders';
import {openAnswer} from '../support/captureFlow';
import {createTestContext, type TestContext} from '../support/createTestContext';
import {addNote, addQuestion} from '../support/libraryBuilders';
import {renderApp, restartApp} from '../support/renderApp';
import {openStudy, submitAnswer} from '../support/studyActions';
import {setCompletionCount} from '../support/studyBuilders';
import {openSettings, pressButton, pressControl, typeText} from '../support/userActions';

// The test clock reads 10:00 on 14 January 2026.
async function createLibrary(correctCounts: number[], device?: Partial<DeviceState>) {
  const context = await createTestContext({notificationPermission: 'granted', ...device});
  const noteId = await addNote(context);
  for (const correctCount of correctCounts) {
    await addQuestion(context, noteId, {correctCount});
  }
  return context;
}

function waitForReminders(context: TestContext, expectedReminders: object[]) {
  return waitFor(() =>
    expect(context.reminderScheduler.getPendingReminders()).toMatchObject(expectedReminders),
  );
}

afterEach(() => jest.restoreAllMocks());

describe('the schedule', () => {
  test('holds one daily reminder at 16:30 while questions are unmastered', async () => {
    const context = await createLibrary([0, 3, 7]);
    await renderApp(context);

    await waitForReminders(context, [
      {
        at: Date.parse('2026-01-14T16:30'),
        body: '2 questions still need review',
        repeatsDaily: true,
      },
    ]);
  });

  test('holds one reminder 6 days after the second completion', async () => {
    const context = await createLibrary([6]);
    await setCompletionCount(context, 1);
    await openStudy(context);
    await submitAnswer('Mitochondria');

    await waitForReminders(context, [{at: Date.parse('2026-01-20T16:30'), repeatsDaily: false}]);
  });

  test('is empty after the fifth completion', async () => {
    const context = await createLibrary([6]);
    await setCompletionCount(context, 4);
    await openStudy(context);
    await waitForReminders(context, [{repeatsDaily: true}]);
    await submitAnswer('Mitochondria');

    await waitForReminders(context, []);
  });

  test('is unchanged by a relaunch on a later day', async () => {
    const context = await createLibrary([7]);
    await renderApp(context);
    await waitForReminders(context, [{at: Date.parse('2026-01-17T16:30')}]);
    context.clock.setTime(Date.parse('2026-01-15T10:00'));

    await restartApp(context);
    await pressButton('Settings');

    expect(await screen.findByText('Next: 17 Jan at 16:30')).toBeOnTheScreen();
  });

  test('follows a restore that brings fewer unmastered questions', async () => {
    const context = await createLibrary([0, 0]);
    context.script.filesToPick.push(await createArchiveBytes(await createLibrary([3])));
    await openSettings(context);
    await waitForReminders(context, [{body: '2 questions still need review'}]);

    await pressButton(/^Restore from a backup/);
    await pressButton('Replace');

    await waitForReminders(context, [{body: '1 question still needs review'}]);
  });

  test('is retried at the next launch after an error', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    const context = await createLibrary([0], {failsReminderScheduling: true});
    await openSettings(context);
    await screen.findByText(/^Couldn’t be set/);
    expect(warn).toHaveBeenCalled();
    expect((await selectReminderState(context.database)).scheduledIds).toEqual([]);

    context.device.failsReminderScheduling = false;
    await restartApp(context);

    await waitForReminders(context, [{repeatsDaily: true}]);
  });
});

describe('Settings', () => {
  test('switches the reminder off', async () => {
    const context = await createLibrary([0]);
    await openSettings(context);
    await screen.findByText('Next: today at 16:30');

    await pressControl('switch', 'Study reminder');

    await screen.findByText('Off');
    expect(context.reminderScheduler.getPendingReminders()).toEqual([]);
  });

  test('explains a denied permission and opens the system settings', async () => {
    const context = await createLibrary([0], {notificationPermission: 'denied'});
    await openSettings(context);
    await screen.findByText('Reminders are off in system settings');

    await pressButton('Open system settings');

    await waitFor(() => expect(context.permissions.openedSettingsPages).toEqual(['notifications']));
  });

  test('asks for the permission, which the launch does not', async () => {
    const context = await createLibrary([0], {notificationPermission: 'undetermined'});
    await openSettings(context);

    await pressButton('Allow reminders');

    expect(await screen.findByText('Next: today at 16:30')).toBeOnTheScreen();
  });
});

describe('a tap on the reminder', () => {
  test('opens "Study all" from a cold start', async () => {
    const context = await createLibrary([0, 0]);
    context.reminderScheduler.pressReminder();
    await renderApp(context);

    expect(await screen.findByRole('heading', {name: 'All subjects'})).toBeOnTheScreen();
  });

  test('replaces an open Study screen', async () => {
    const context = await createLibrary([0]);
    await openStudy(context);

    await act(async () => context.reminderScheduler.pressReminder());
    await screen.findByRole('heading', {name: 'All subjects'});
    await pressButton('Close');

    expect(await screen.findByRole('button', {name: 'Add Question'})).toBeOnTheScreen();
  });

  test('keeps an unsaved capture draft beneath Study', async () => {
    const context = await openAnswer();
    await typeText('Correct answer', 'Osmosis');

    await act(async () => context.reminderScheduler.pressReminder());
    await pressButton('Go back');

    expect(await screen.findByLabelText('Correct answer')).toHaveDisplayValue('Osmosis');
  });

  test('explains an empty library', async () => {
    const context = await createLibrary([]);
    context.reminderScheduler.pressReminder();
    await renderApp(context);

    expect(await screen.findByText('Nothing to study yet')).toBeOnTheScreen();
  });
});
