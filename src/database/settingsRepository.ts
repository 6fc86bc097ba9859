import type {SqlExecutor} from '../platform/Database';
import type {Settings} from '../types/settings';
import {selectRow} from './selectRow';

type SettingsRow = Omit<Settings, 'lastCleanUpSettings'> & {lastCleanUpSettings: string | null};

export async function selectSettings(executor: SqlExecutor): Promise<Settings> {
  const row = await selectRow<SettingsRow>(
    executor,
    `SELECT appearance, recognitionScript, noteSortOrder, lastCleanUpSettings, lastBackupAt
     FROM settings`,
  );
  return {...row, lastCleanUpSettings: JSON.parse(row.lastCleanUpSettings ?? 'null')};
}

export async function updateSettings(
  transaction: SqlExecutor,
  changes: Partial<Settings>,
): Promise<void> {
  const settings = {...(await selectSettings(transaction)), ...changes};
  await transaction.execute(
    `UPDATE settings
     SET appearance = ?, recognitionScript = ?, noteSortOrder = ?, lastCleanUpSettings = ?,
       lastBackupAt = ?`,
    [
      settings.appearance,
      settings.recognitionScript,
      settings.noteSortOrder,
      settings.lastCleanUpSettings && JSON.stringify(settings.lastCleanUpSettings),
      settings.lastBackupAt,
    ],
  );
}
