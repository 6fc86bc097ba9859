/** An expected failure whose `message` is written for the user and shown unchanged. */
export class UserError extends Error {
  override name = 'UserError';
}

// Android, iOS, SQLite and POSIX each word a full disk differently.
const STORAGE_FULL_PATTERN = /ENOSPC|no space left|disk is full|enough space|out of space/i;

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

export function isStorageFullError(error: unknown): boolean {
  return STORAGE_FULL_PATTERN.test(getErrorMessage(error));
}

/** Returns the text that tells the user why `error` happened and what to do next. */
export function describeError(error: unknown): string {
  if (error instanceof UserError) {
    return error.message;
  }
  if (isStorageFullError(error)) {
    return 'Your phone’s storage is full. Free up some space, then try again.';
  }
  return `Something went wrong (${getErrorMessage(error)}). Please try again.`;
}
