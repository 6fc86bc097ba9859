import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';

import {BACKUP_DATA_FILE_NAME, type Backup} from '../../src/domain/backup/backupSchema';
import {recordAttempt} from '../../src/services/attempts';
import {loadBackup, writeBackupArchive} from '../../src/services/backup/createBackup';
import {restoreBackup} from '../../src/services/backup/restoreBackup';
import {stageBackup} from '../../src/services/backup/stageBackup';
import {saveSettings} from '../../src/services/settings';
import {readStoredImage} from '../../src/services/storedImages';
import {createTemporaryDirectory} from '../../src/services/temporaryFiles';
import {createTestContext, type TestContext} from './createTestContext';
import {addNote, addQuestion, buildChoiceAnswer} from './libraryBuilders';

export type ArchiveFiles = Record<string, Uint8Array>;

/** One subject and note, a short-answer and a multiple-choice question, and two attempts. */
export async function createLibraryContext(): Promise<TestContext> {
  const context = await createTestContext();
  const noteId = await addNote(context);
  const shortQuestionId = await addQuestion(context, noteId, {
    image: {imageBase64: btoa('first image'), maskBase64: btoa('first mask')},
  });
  const choiceQuestionId = await addQuestion(context, noteId, {
    answer: buildChoiceAnswer(['Ribosome', '', '미토콘드리아'], 2),
    image: {imageBase64: btoa('second image')},
  });
  await recordAttempt(context, shortQuestionId, true);
  await recordAttempt(context, choiceQuestionId, false);
  await saveSettings(context, {appearance: 'dark'});
  return context;
}

export async function createArchiveBytes(context: TestContext): Promise<Uint8Array> {
  const {path} = await writeBackupArchive(context, () => {});
  return context.fileStorage.readBytes(path);
}

export async function restoreArchiveBytes(context: TestContext, bytes: Uint8Array): Promise<void> {
  const archivePath = `${await createTemporaryDirectory(context)}/backup.zip`;
  await context.fileStorage.writeBytes(archivePath, bytes);
  await restoreBackup(context, await stageBackup(context, archivePath), () => {});
}

export function editArchive(
  bytes: Uint8Array,
  edit: (files: ArchiveFiles) => ArchiveFiles,
): Uint8Array {
  return zipSync(edit(unzipSync(bytes)));
}

export function editArchiveData(bytes: Uint8Array, edit: (backup: Backup) => object): Uint8Array {
  return editArchive(bytes, files => {
    const backup = JSON.parse(strFromU8(files[BACKUP_DATA_FILE_NAME]!));
    return {...files, [BACKUP_DATA_FILE_NAME]: strToU8(JSON.stringify(edit(backup)))};
  });
}

/** Returns the whole library with each image path replaced by the file's content. */
export async function readLibraryContent(context: TestContext): Promise<object> {
  const {createdAt, questions, ...tables} = await loadBackup(context);
  const questionsWithImages = questions.map(async question => ({
    ...question,
    imageUri: await readStoredImage(context, question.imageUri),
    originalUri: await readStoredImage(context, question.originalUri),
    thumbnailUri: await readStoredImage(context, question.thumbnailUri),
    maskUri: question.maskUri && (await readStoredImage(context, question.maskUri)),
  }));
  return {...tables, questions: await Promise.all(questionsWithImages)};
}
