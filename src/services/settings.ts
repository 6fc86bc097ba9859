import {selectSettings, updateSettings} from '../database/settingsRepository';
import {getLocaleScript} from '../domain/getLocaleScript';
import type {RecognitionScript, Settings} from '../types/settings';
import type {ServiceContext} from './ServiceContext';

export function loadSettings({database}: ServiceContext): Promise<Settings> {
  return selectSettings(database);
}

export function saveSettings(
  {database}: ServiceContext,
  changes: Partial<Settings>,
): Promise<void> {
  return database.runTransaction(transaction => updateSettings(transaction, changes));
}

/** Returns the script that the user chose, or else the script of the phone's locale. */
export function getRecognitionScript({recognitionScript}: Settings): RecognitionScript {
  return recognitionScript ?? getLocaleScript(Intl.DateTimeFormat().resolvedOptions().locale);
}

export async function loadRecognitionScript(context: ServiceContext): Promise<RecognitionScript> {
  return getRecognitionScript(await loadSettings(context));
}
