import {UserError} from '../UserError';

export const FOREIGN_FILE_MESSAGE =
  'This file isn’t a Redoleaf backup. Choose a ZIP file made with “Back up everything”.';

export function createDamagedBackupError(cause: string): UserError {
  return new UserError(`This backup is damaged: ${cause}.`);
}
