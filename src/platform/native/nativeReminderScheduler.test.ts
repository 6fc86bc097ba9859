import notifee, {AlarmType, AuthorizationStatus, RepeatFrequency} from '@notifee/react-native';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import {setAndroidPlatform} from '../../../test/native/setPlatform';
import {createNativeReminderScheduler} from './nativeReminderScheduler';

jest.mock('@notifee/react-native', () => jest.requireActual('../../../test/native/notifee'));
jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../test/native/reactNativeFs'),
);

const REMINDER = {
  id: 'daily',
  at: Date.now() + 3_600_000,
  body: '1 question still needs review',
  repeatsDaily: true,
};

function createScheduler(authorizationStatus = AuthorizationStatus.AUTHORIZED) {
  jest.mocked(notifee.getNotificationSettings).mockResolvedValue({authorizationStatus} as never);
  return createNativeReminderScheduler();
}

/** The trigger as Notifee's own validator hands it to the native module. */
function getScheduledTrigger() {
  return validateTrigger(jest.mocked(notifee.createTriggerNotification).mock.calls[0]![1]);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(null);
  jest.mocked(notifee.isChannelBlocked).mockResolvedValue(false);
});
afterEach(() => jest.restoreAllMocks());

describe('permission', () => {
  test.each([
    ['NOT_DETERMINED', 'undetermined'],
    ['DENIED', 'denied'],
    ['AUTHORIZED', 'granted'],
    ['PROVISIONAL', 'granted'],
  ] as const)('the iOS status %s is reported as %s', async (status, expected) => {
    expect(await createScheduler(AuthorizationStatus[status]).getPermission()).toBe(expected);
  });

  test('is undetermined on Android API 33 before the first prompt', async () => {
    setAndroidPlatform(33);
    expect(await createScheduler(AuthorizationStatus.DENIED).getPermission()).toBe('undetermined');
  });

  test('stays denied across launches after a refused Android prompt', async () => {
    setAndroidPlatform(33);
    await createScheduler(AuthorizationStatus.DENIED).requestPermission();
    expect(await createScheduler(AuthorizationStatus.DENIED).getPermission()).toBe('denied');
  });

  test('is denied below Android API 33, which has no prompt', async () => {
    setAndroidPlatform(32);
    expect(await createScheduler(AuthorizationStatus.DENIED).getPermission()).toBe('denied');
  });

  test('is denied when the Android channel is blocked', async () => {
    setAndroidPlatform();
    jest.mocked(notifee.isChannelBlocked).mockResolvedValue(true);
    expect(await createScheduler().getPermission()).toBe('denied');
  });
});

describe('schedule', () => {
  test.each([
    [true, RepeatFrequency.DAILY],
    [false, RepeatFrequency.NONE],
  ])('repeatsDaily %s sets the repeat frequency %s', async (repeatsDaily, repeatFrequency) => {
    await createScheduler().schedule({...REMINDER, repeatsDaily});
    expect(getScheduledTrigger()).toMatchObject({timestamp: REMINDER.at, repeatFrequency});
  });

  test('uses an alarm type that needs no exact-alarm permission', async () => {
    await createScheduler().schedule(REMINDER);
    expect(getScheduledTrigger()).toMatchObject({
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    });
  });

  test('does nothing without permission', async () => {
    await createScheduler(AuthorizationStatus.DENIED).schedule(REMINDER);
    expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
  });

  test('rejects when the library fails', async () => {
    jest.mocked(notifee.createTriggerNotification).mockRejectedValueOnce(new Error('disk is full'));
    await expect(createScheduler().schedule(REMINDER)).rejects.toThrow('disk is full');
  });
});

test('cancel removes each pending reminder by id', async () => {
  await createScheduler().cancel(['daily', 'repeat']);
  expect(jest.mocked(notifee.cancelTriggerNotification).mock.calls).toEqual([
    ['daily'],
    ['repeat'],
  ]);
});
