import type {ZipEntry} from '../../platform/ZipArchiver';
import {UserError} from '../UserError';
import {createDamagedBackupError, FOREIGN_FILE_MESSAGE} from './backupErrors';
import {BACKUP_DATA_FILE_NAME} from './backupSchema';

export interface ArchiveLayout {
  /** The directory of the data file: empty, or ending in a slash if a desktop zipped it again. */
  rootPrefix: string;
  /** Every file under `rootPrefix`, relative to it. */
  relativePaths: Set<string>;
  /** The size of all entries when extracted. */
  byteCount: number;
}

function isOutsideArchive({path}: ZipEntry): boolean {
  return path.startsWith('/') || path.split(/[\\/]/).includes('..');
}

/** Finds the backup among `entries`, or throws a `UserError` that says why there is none. */
export function inspectArchive(entries: readonly ZipEntry[]): ArchiveLayout {
  const paths = entries.map(entry => entry.path);
  const [dataPath, secondDataPath] = paths.filter(
    path => path.split('/').at(-1) === BACKUP_DATA_FILE_NAME,
  );
  if (dataPath === undefined) {
    throw new UserError(FOREIGN_FILE_MESSAGE);
  }
  if (secondDataPath !== undefined) {
    throw new UserError('This ZIP file holds several backups. Choose a file with just one.');
  }
  if (entries.some(isOutsideArchive)) {
    throw createDamagedBackupError('it has a file path that points outside the backup');
  }

  const rootPrefix = dataPath.slice(0, -BACKUP_DATA_FILE_NAME.length);
  return {
    rootPrefix,
    relativePaths: new Set(
      paths.filter(path => path.startsWith(rootPrefix)).map(path => path.slice(rootPrefix.length)),
    ),
    byteCount: entries.reduce((sum, entry) => sum + entry.byteCount, 0),
  };
}
