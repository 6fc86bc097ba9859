import {loadSettings, saveSettings} from '../../src/services/settings';
import {createTestContext, restartTestContext} from '../../test/support/createTestContext';

test('keeps committed rows across a restart', async () => {
  const context = await createTestContext();
  await saveSettings(context, {appearance: 'dark'});

  const restartedContext = await restartTestContext(context);

  expect(await loadSettings(restartedContext)).toMatchObject({appearance: 'dark'});
});

test('rolls back a commit on a full disk', async () => {
  const context = await createTestContext();
  context.device.isDiskFull = true;

  await expect(saveSettings(context, {appearance: 'dark'})).rejects.toThrow('disk is full');

  expect(await loadSettings(context)).toMatchObject({appearance: 'system'});
});

test('serializes the transactions of two connections', async () => {
  const firstContext = await createTestContext();
  const secondContext = await restartTestContext(firstContext);

  await Promise.all([
    saveSettings(firstContext, {appearance: 'dark'}),
    saveSettings(secondContext, {noteSortOrder: 'name'}),
  ]);

  expect(await loadSettings(firstContext)).toMatchObject({
    appearance: 'dark',
    noteSortOrder: 'name',
  });
});
