import {replaceAllRows} from '../../database/backupRepository';
import {updateSettings} from '../../database/settingsRepository';
import type {BackupQuestion} from '../../domain/backup/backupSchema';
import type {ServiceContext} from '../ServiceContext';
import {
  deleteStoredImages,
  generateImageUri,
  getStoredImagePath,
  listStoredImages,
} from '../storedImages';
import type {StagedBackup} from './stageBackup';

/** The share of the progress bar for copying the images; replacing the rows is the rest. */
const COPY_PROGRESS_FRACTION = 0.8;

/**
 * Replaces the library with a staged backup. The images are copied in under new names, the rows are
 * replaced in one transaction, and the old images are deleted last, so an interruption at any step
 * leaves one of the two libraries whole.
 */
export async function restoreBackup(
  context: ServiceContext,
  {backup, rootDirectory}: StagedBackup,
  reportProgress: (fraction: number) => void,
): Promise<void> {
  const previousUris = await listStoredImages(context);
  const missingUris = new Set(backup.missingImages);
  const copiedUris: string[] = [];

  async function importImage(backupUri: string): Promise<string> {
    const uri = await generateImageUri(context, backupUri.endsWith('.png') ? 'png' : 'jpg');
    if (!missingUris.has(backupUri)) {
      copiedUris.push(uri);
      const targetPath = getStoredImagePath(context, uri);
      await context.fileStorage.copyFile(`${rootDirectory}/${backupUri}`, targetPath);
    }
    return uri;
  }

  try {
    const questions: BackupQuestion[] = [];
    for (const question of backup.questions) {
      questions.push({
        ...question,
        imageUri: await importImage(question.imageUri),
        originalUri: await importImage(question.originalUri),
        thumbnailUri: await importImage(question.thumbnailUri),
        maskUri: question.maskUri && (await importImage(question.maskUri)),
      });
      reportProgress((COPY_PROGRESS_FRACTION * questions.length) / backup.questions.length);
    }
    await context.database.runTransaction(async transaction => {
      await replaceAllRows(transaction, {...backup, questions});
      await updateSettings(transaction, {lastBackupAt: backup.createdAt});
    });
  } catch (error) {
    await deleteStoredImages(context, copiedUris);
    throw error;
  }
  await deleteStoredImages(context, previousUris);
}
