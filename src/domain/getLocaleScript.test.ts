import {getLocaleScript} from './getLocaleScript';

test.each([
  ['ko-KR', 'korean'],
  ['zh-Hant-TW', 'chinese'],
  ['ja', 'japanese'],
  ['en-KR', 'latin'],
])('the locale %s selects the %s script', (locale, expectedScript) => {
  expect(getLocaleScript(locale)).toBe(expectedScript);
});
