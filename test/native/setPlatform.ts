import {Platform} from 'react-native';

/** Lasts until `jest.restoreAllMocks`. React Native's Jest preset starts as iOS. */
export function setAndroidPlatform(apiLevel = 36): void {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}
