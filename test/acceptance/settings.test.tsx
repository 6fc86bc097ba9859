import {screen, waitFor} from '@testing-library/react-native';
import {strToU8} from 'fflate';

import {loadSettings} from '../../src/services/settings';
import {deleteSubject, loadSubjects} from '../../src/services/subjects';
import {COLORS} from '../../src/theme/tokens';
import {createArchiveBytes, createLibraryContext} from '../support/backupBuilders';
import {createTestContext, type TestContext} from '../support/createTestContext';
import {addSubject} from '../support/libraryBuilders';
import {openSettings, pressButton, pressControl} from '../support/userActions';

async function pickBackup(context: TestContext) {
  context.script.filesToPick.push(await createArchiveBytes(await createLibraryContext()));
  await pressButton(/^Restore from a backup/);
}

async function saveBackup() {
  await pressButton(/^Back up everything/);
  await pressButton(/Save as a file/);
}

afterEach(() => jest.restoreAllMocks());

test('choosing the dark appearance applies it at once', async () => {
  await openSettings(await createTestContext());

  await pressButton(/^Appearance/);
  await pressControl('radio', /Dark/);

  await waitFor(() => expect(screen.getByText('Settings')).toHaveStyle({color: COLORS.dark.text}));
});

test('the chosen recognition script is stored', async () => {
  const context = await openSettings(await createTestContext());

  await pressButton(/^Text recognition/);
  await pressControl('radio', /Korean/);

  await screen.findByRole('button', {name: 'Text recognition, Korean and English'});
  expect((await loadSettings(context)).recognitionScript).toBe('korean');
});

test('Export data hands one JSON file to the share sheet', async () => {
  const context = await openSettings(await createLibraryContext());

  await pressButton(/^Export data/);

  await waitFor(() =>
    expect(context.shareService.shares).toMatchObject([
      {method: 'shareFile', fileName: 'Redoleaf data 2026-01-14.json'},
    ]),
  );
});

test('a saved backup sets the date of the last backup', async () => {
  await openSettings(await createLibraryContext());

  await saveBackup();

  expect(await screen.findByText('Last backup: today')).toBeOnTheScreen();
});

test('a cancelled backup leaves the date of the last backup unset', async () => {
  const context = await openSettings(await createLibraryContext());
  const saveFile = jest.spyOn(context.shareService, 'saveFile').mockResolvedValue('cancelled');

  await saveBackup();
  await waitFor(() => expect(saveFile).toHaveBeenCalled());

  expect(await screen.findByText('No backup yet')).toBeOnTheScreen();
  expect((await loadSettings(context)).lastBackupAt).toBeNull();
});

test('a backup that fills the disk is still reported as saved', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const context = await openSettings(await createLibraryContext());
  jest.spyOn(context.shareService, 'saveFile').mockImplementation(async () => {
    context.device.isDiskFull = true;
    return 'savedToDownloads';
  });

  await saveBackup();

  expect(await screen.findByText('Backup saved to Downloads')).toBeOnTheScreen();
});

test('a backup on a full disk says so', async () => {
  const context = await openSettings(await createLibraryContext());
  context.device.freeByteCount = 0;

  await saveBackup();

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
});

test('Restore shows what the backup holds before it asks', async () => {
  await pickBackup(await openSettings(await createTestContext()));

  expect(await screen.findByLabelText('Questions: 2')).toBeOnTheScreen();
});

test('Restore warns that it replaces a study record whose subjects are deleted', async () => {
  const context = await createLibraryContext();
  await deleteSubject(context, (await loadSubjects(context))[0]!.id);

  await pickBackup(await openSettings(context));

  expect(await screen.findByText(/^It replaces the study record on this phone/)).toBeOnTheScreen();
});

test('declining a restore keeps the library', async () => {
  const context = await createTestContext();
  await addSubject(context, 'History');
  await pickBackup(await openSettings(context));

  await pressButton('Cancel');

  await waitFor(() => expect(context.fileStorage.listFilePaths('/cache')).toEqual([]));
  expect(await loadSubjects(context)).toMatchObject([{name: 'History'}]);
});

test('a restore schedules the reminder for the restored questions', async () => {
  const context = await openSettings(await createTestContext());
  await pickBackup(context);

  await pressButton('Restore');

  await waitFor(() =>
    expect(context.reminderScheduler.getPendingReminders()).toMatchObject([
      {body: '2 questions still need review'},
    ]),
  );
});

test('a file that is no backup gets a message with the cause', async () => {
  const context = await openSettings(await createTestContext());
  context.script.filesToPick.push(strToU8('not a ZIP file'));

  await pressButton(/^Restore from a backup/);

  expect(await screen.findByText(/isn’t a complete ZIP file/)).toBeOnTheScreen();
});
