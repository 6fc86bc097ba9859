import notifee, {EventType} from '@notifee/react-native';
import {observeReminderPresses} from './observeReminderPresses';

jest.mock('@notifee/react-native', () => jest.requireActual('../../../test/native/notifee'));

const DAY_MS = 86_400_000;
const listener = jest.fn();

async function launchApp({hasInitialNotification = false} = {}) {
  jest
    .mocked(notifee.getInitialNotification)
    .mockResolvedValue(
      hasInitialNotification ? {notification: {id: 'daily'}, pressAction: {id: 'default'}} : null,
    );
  const subscribe = observeReminderPresses();
  await jest.advanceTimersByTimeAsync(0);
  return subscribe;
}

function emitEvent(handler: 'onForegroundEvent' | 'onBackgroundEvent', type = EventType.PRESS) {
  jest.mocked(notifee[handler]).mock.lastCall?.[0]({type, detail: {notification: {id: 'daily'}}});
}

beforeEach(() => {
  jest.useFakeTimers();
  listener.mockClear();
});
afterEach(() => jest.useRealTimers());

test.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
  'a press from %s reaches the listener',
  async handler => {
    (await launchApp())(listener);
    emitEvent(handler);
    expect(listener).toHaveBeenCalledTimes(1);
  },
);

test('a delivery is not a press', async () => {
  (await launchApp())(listener);
  emitEvent('onBackgroundEvent', EventType.DELIVERED);
  expect(listener).not.toHaveBeenCalled();
});

test('the press that launched the app waits for the first subscriber', async () => {
  const subscribe = await launchApp({hasInitialNotification: true});
  subscribe(listener);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a launch press that is also reported as an event arrives once', async () => {
  (await launchApp({hasInitialNotification: true}))(listener);
  jest.advanceTimersByTime(2000);
  emitEvent('onForegroundEvent');
  expect(listener).toHaveBeenCalledTimes(1);
});

test('subscribing again does not repeat the launch press', async () => {
  const subscribe = await launchApp({hasInitialNotification: true});
  const unsubscribe = subscribe(listener);
  unsubscribe();
  subscribe(listener);
  expect(listener).toHaveBeenCalledTimes(1);
});

test("the next day's press of the same reminder arrives too", async () => {
  (await launchApp({hasInitialNotification: true}))(listener);
  jest.advanceTimersByTime(DAY_MS);
  emitEvent('onBackgroundEvent');
  expect(listener).toHaveBeenCalledTimes(2);
});

test('an unsubscribed listener is not called', async () => {
  const unsubscribe = (await launchApp())(listener);
  unsubscribe();
  emitEvent('onForegroundEvent');
  expect(listener).not.toHaveBeenCalled();
});
