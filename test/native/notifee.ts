/** Stands in for @notifee/react-native, with the library's own enums. */
export {AuthorizationStatus, EventType} from '@notifee/react-native/dist/types/Notification';
export {AlarmType, RepeatFrequency, TriggerType} from '@notifee/react-native/dist/types/Trigger';

export default {
  cancelTriggerNotification: jest.fn(),
  createChannel: jest.fn(),
  createTriggerNotification: jest.fn(),
  getInitialNotification: jest.fn(),
  getNotificationSettings: jest.fn(),
  isChannelBlocked: jest.fn(),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
  requestPermission: jest.fn(),
};
