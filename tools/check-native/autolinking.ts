import {runCommand, type NativePlatform} from './project';

function runAutolinking(command: string, platform: string) {
  const parameters = ['expo-modules-autolinking', command, '--json', '--platform', platform];
  return JSON.parse(runCommand('npx', parameters));
}

/** The names of the React Native packages that Gradle or CocoaPods links. */
function listReactNativePackages(platform: NativePlatform): string[] {
  return Object.keys(runAutolinking('react-native-config', platform).dependencies);
}

/** The names of the Expo modules that Gradle or CocoaPods links. */
function listExpoModules(platform: NativePlatform): string[] {
  const modules: {packageName: string}[] = runAutolinking(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  ).modules;
  return modules.map(({packageName}) => packageName);
}

export function listLinkedPackages(platform: NativePlatform): string[] {
  return [...listReactNativePackages(platform), ...listExpoModules(platform)];
}
