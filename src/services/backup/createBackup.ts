import {selectBackupTables} from '../../database/backupRepository';
import {
  BACKUP_DATA_FILE_NAME,
  BACKUP_FORMAT,
  BACKUP_FORMAT_VERSION,
  type Backup,
} from '../../domain/backup/backupSchema';
import {getDay} from '../../domain/days';
import type {SharedFile} from '../../platform/ShareService';
import type {ServiceContext} from '../ServiceContext';
import {
  getStoredImagePath,
  IMAGE_DIRECTORY,
  listImageUris,
  listStoredImages,
} from '../storedImages';
import {createTemporaryDirectory} from '../temporaryFiles';

/** The share of the progress bar for copying the images; archiving them is the rest. */
const COPY_PROGRESS_FRACTION = 0.8;

export interface BackupArchive extends SharedFile {
  missingImageCount: number;
}

export async function loadBackup(context: ServiceContext): Promise<Backup> {
  // One transaction makes the tables a consistent snapshot.
  const tables = await context.database.runTransaction(selectBackupTables);
  const storedUris = new Set(await listStoredImages(context));
  return {
    format: BACKUP_FORMAT,
    formatVersion: BACKUP_FORMAT_VERSION,
    createdAt: context.clock.getTime(),
    ...tables,
    missingImages: tables.questions.flatMap(listImageUris).filter(uri => !storedUris.has(uri)),
  };
}

/** Returns the images that an archive of `backup` holds. */
export function listArchivedImages(backup: Backup): string[] {
  const missingUris = new Set(backup.missingImages);
  return backup.questions.flatMap(listImageUris).filter(uri => !missingUris.has(uri));
}

/** Writes the tables, with image paths but no images, to a temporary JSON file. */
export async function writeDataExport(context: ServiceContext): Promise<SharedFile> {
  const backup = await loadBackup(context);
  const directory = await createTemporaryDirectory(context);
  const path = `${directory}/Redoleaf data ${getDay(backup.createdAt)}.json`;
  await context.fileStorage.writeText(path, JSON.stringify(backup));
  return {path, mimeType: 'application/json'};
}

/** Writes the tables and the images to a temporary ZIP file. No image passes through memory. */
export async function writeBackupArchive(
  context: ServiceContext,
  reportProgress: (fraction: number) => void,
): Promise<BackupArchive> {
  const {fileStorage, zipArchiver} = context;
  const backup = await loadBackup(context);
  const outputDirectory = await createTemporaryDirectory(context);
  const stagingDirectory = `${outputDirectory}/staging`;
  const path = `${outputDirectory}/Redoleaf backup ${getDay(backup.createdAt)}.zip`;

  try {
    await fileStorage.createDirectory(`${stagingDirectory}/${IMAGE_DIRECTORY}`);
    await fileStorage.writeText(
      `${stagingDirectory}/${BACKUP_DATA_FILE_NAME}`,
      JSON.stringify(backup),
    );
    const uris = [...new Set(listArchivedImages(backup))];
    for (const [index, uri] of uris.entries()) {
      await fileStorage.copyFile(getStoredImagePath(context, uri), `${stagingDirectory}/${uri}`);
      reportProgress((COPY_PROGRESS_FRACTION * (index + 1)) / uris.length);
    }
    await zipArchiver.createArchive(stagingDirectory, path);
  } catch (error) {
    await fileStorage.deletePath(outputDirectory);
    throw error;
  }
  await fileStorage.deletePath(stagingDirectory);
  return {path, mimeType: 'application/zip', missingImageCount: backup.missingImages.length};
}
