import {createTestContext} from '../../../test/support/createTestContext';
import {requestReminderPermissionOnce, setRemindersEnabled} from './reminderSettings';

async function setUpPrompt() {
  const context = await createTestContext();
  // A dismissed prompt leaves the permission undetermined.
  const prompt = jest
    .spyOn(context.reminderScheduler, 'requestPermission')
    .mockResolvedValue('undetermined');
  return {context, prompt};
}

afterEach(() => jest.restoreAllMocks());

test('the prompt appears only once', async () => {
  const {context, prompt} = await setUpPrompt();
  await requestReminderPermissionOnce(context);
  await requestReminderPermissionOnce(context);
  expect(prompt).toHaveBeenCalledTimes(1);
});

test('the prompt does not appear while reminders are off', async () => {
  const {context, prompt} = await setUpPrompt();
  await setRemindersEnabled(context, false);
  await requestReminderPermissionOnce(context);
  expect(prompt).not.toHaveBeenCalled();
});

test('the prompt does not appear after a denial', async () => {
  const {context, prompt} = await setUpPrompt();
  context.device.notificationPermission = 'denied';
  await requestReminderPermissionOnce(context);
  expect(prompt).not.toHaveBeenCalled();
});

test('a failed prompt is logged and does not reject', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const {context, prompt} = await setUpPrompt();
  prompt.mockRejectedValue(new Error('No activity'));
  await expect(requestReminderPermissionOnce(context)).resolves.toBeUndefined();
  expect(warn).toHaveBeenCalledTimes(1);
});
