import assert from 'node:assert/strict';
import {readdirSync} from 'node:fs';
import plist from '@expo/plist';
import {readTextFile} from './project';

const EXPECTED_USAGE_KEYS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];

/** iOS reports a language to `Intl` only if the app lists it, and the default script follows it. */
const RECOGNITION_LANGUAGES = ['ja', 'ko', 'zh-Hans', 'zh-Hant'];

export function checkIosProject(): void {
  const info = plist.parse(readTextFile('ios/Redoleaf/Info.plist'));
  const usageKeys = Object.keys(info).filter(key => key.endsWith('UsageDescription'));
  assert.deepEqual(usageKeys.sort(), EXPECTED_USAGE_KEYS);
  for (const key of usageKeys) {
    assert(info[key]?.trim(), `${key} is empty in Info.plist.`);
  }
  for (const language of RECOGNITION_LANGUAGES) {
    assert(
      info.CFBundleLocalizations.includes(language),
      `CFBundleLocalizations lacks ${language}.`,
    );
  }

  const project = readTextFile('ios/Redoleaf.xcodeproj/project.pbxproj');
  for (const font of readdirSync('assets/fonts').filter(name => name.endsWith('.ttf'))) {
    assert(info.UIAppFonts.includes(font), `UIAppFonts lacks ${font}.`);
    assert(project.includes(`${font} in Resources`), `The Xcode project does not copy ${font}.`);
  }

  const privacy = plist.parse(readTextFile('ios/Redoleaf/PrivacyInfo.xcprivacy'));
  assert.equal(privacy.NSPrivacyTracking, false, 'NSPrivacyTracking must be false.');
  assert.deepEqual(privacy.NSPrivacyCollectedDataTypes, []);
}
