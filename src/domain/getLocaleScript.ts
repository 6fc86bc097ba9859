import type {RecognitionScript} from '../types/settings';

const SCRIPT_BY_LANGUAGE: Record<string, RecognitionScript> = {
  ko: 'korean',
  zh: 'chinese',
  yue: 'chinese',
  ja: 'japanese',
};

/** `locale` is a BCP 47 tag, such as `ko-KR`. */
export function getLocaleScript(locale: string): RecognitionScript {
  const [language = ''] = locale.split('-');
  return SCRIPT_BY_LANGUAGE[language] ?? 'latin';
}
