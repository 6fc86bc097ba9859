import {createDamagedBackupError} from '../../domain/backup/backupErrors';
import {BACKUP_DATA_FILE_NAME, type Backup} from '../../domain/backup/backupSchema';
import {inspectArchive} from '../../domain/backup/inspectArchive';
import {parseBackup} from '../../domain/backup/parseBackup';
import {formatCount} from '../../domain/formatCount';
import {isStorageFullError, UserError} from '../../domain/UserError';
import type {ServiceContext} from '../ServiceContext';
import {listArchivedImages} from './createBackup';

const BYTES_PER_MEGABYTE = 1_000_000;

const UNREADABLE_ARCHIVE_MESSAGE =
  'This file isn’t a complete ZIP file. If it is a Redoleaf backup, it was cut short or damaged: copy it to this phone again.';

/** A validated backup whose images lie under `rootDirectory`. */
export interface StagedBackup {
  backup: Backup;
  rootDirectory: string;
}

/**
 * Extracts the temporary file `archivePath` into a sibling directory, deletes it, and validates the
 * content. It changes nothing in the library, and throws a `UserError` for a file it cannot restore.
 */
export async function stageBackup(
  {fileStorage, zipArchiver}: ServiceContext,
  archivePath: string,
): Promise<StagedBackup> {
  const entries = await zipArchiver.listEntries(archivePath).catch(rethrowArchiveError);
  const {rootPrefix, relativePaths, byteCount} = inspectArchive(entries);
  assertFreeSpace(byteCount, await fileStorage.getFreeByteCount());

  const stagingDirectory = `${archivePath}.contents`;
  await fileStorage.createDirectory(stagingDirectory);
  await zipArchiver.extractArchive(archivePath, stagingDirectory).catch(rethrowArchiveError);
  // This frees the space that the copies of the images will take.
  await fileStorage.deletePath(archivePath);

  const rootDirectory = `${stagingDirectory}/${rootPrefix}`.slice(0, -1);
  const backup = parseBackup(
    await fileStorage.readText(`${rootDirectory}/${BACKUP_DATA_FILE_NAME}`),
  );
  const absentUris = listArchivedImages(backup).filter(uri => !relativePaths.has(uri));
  if (absentUris.length > 0) {
    const absentCount = formatCount(absentUris.length, 'image is', 'images are');
    throw createDamagedBackupError(`${absentCount} missing from the ZIP file`);
  }
  return {backup, rootDirectory};
}

function rethrowArchiveError(error: unknown): never {
  throw isStorageFullError(error) ? error : new UserError(UNREADABLE_ARCHIVE_MESSAGE);
}

function assertFreeSpace(requiredByteCount: number, freeByteCount: number): void {
  if (requiredByteCount > freeByteCount) {
    const requiredMegabytes = Math.ceil(requiredByteCount / BYTES_PER_MEGABYTE);
    const freeMegabytes = Math.floor(freeByteCount / BYTES_PER_MEGABYTE);
    throw new UserError(
      `This backup needs ${requiredMegabytes} MB of storage, and your phone has ${freeMegabytes} MB free. Free up some space, then try again.`,
    );
  }
}
