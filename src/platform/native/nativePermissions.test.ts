import {check, request} from 'react-native-permissions';
import {setAndroidPlatform} from '../../../test/native/setPlatform';
import {nativePermissions} from './nativePermissions';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

afterEach(() => jest.restoreAllMocks());

test.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
] as const)('the iOS camera status %s is reported as %s', async (libraryStatus, expected) => {
  jest.mocked(check).mockResolvedValue(libraryStatus);
  expect(await nativePermissions.getCameraPermission()).toBe(expected);
});

test('a refused iOS prompt is reported as denied', async () => {
  jest.mocked(request).mockResolvedValue('blocked');
  expect(await nativePermissions.requestCameraPermission()).toBe('denied');
});

test('Android needs no camera permission', async () => {
  setAndroidPlatform();
  jest.mocked(request).mockResolvedValue('blocked');
  expect(await nativePermissions.requestCameraPermission()).toBe('granted');
});
