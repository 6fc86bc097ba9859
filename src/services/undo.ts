import {generateId} from '../database/generateId';
import {
  clearBatchCounts,
  deleteUndoBatch,
  insertUndoEntries,
  purgeExpiredEntries,
  restoreBatchCounts,
  selectUndoBatches,
  updateBatchDeletedAt,
} from '../database/undoRepository';
import type {UndoBatch} from '../types/library';
import type {ServiceContext} from './ServiceContext';
import {deleteStoredImages, listImageUris} from './storedImages';

export const UNDO_WINDOW_MS = 5000;

export function loadUndoBatches({database}: ServiceContext): Promise<UndoBatch[]> {
  return selectUndoBatches(database);
}

/** Sets both counts to 0, keeping the attempts. Returns the id of the undo batch. */
export function resetQuestions(
  {database, clock}: ServiceContext,
  questionIds: readonly string[],
): Promise<string> {
  return database.runTransaction(async transaction => {
    const batchId = await generateId(transaction);
    const expiresAt = clock.getTime() + UNDO_WINDOW_MS;
    await insertUndoEntries(transaction, {batchId, kind: 'reset', expiresAt}, questionIds);
    await clearBatchCounts(transaction, batchId);
    return batchId;
  });
}

/** Soft-deletes the questions until `expireUndoBatches` purges them. Returns the id of the undo batch. */
export function deleteQuestions(
  {database, clock}: ServiceContext,
  questionIds: readonly string[],
): Promise<string> {
  return database.runTransaction(async transaction => {
    const batchId = await generateId(transaction);
    const time = clock.getTime();
    const expiresAt = time + UNDO_WINDOW_MS;
    await insertUndoEntries(transaction, {batchId, kind: 'delete', expiresAt}, questionIds);
    await updateBatchDeletedAt(transaction, batchId, time);
    return batchId;
  });
}

/** Does nothing if the batch is expired, already undone, or its questions no longer exist. */
export function undoBatch({database, clock}: ServiceContext, batchId: string): Promise<void> {
  const time = clock.getTime();
  return database.runTransaction(async transaction => {
    const batch = (await selectUndoBatches(transaction)).find(other => other.batchId === batchId);
    if (!batch || time >= batch.expiresAt) {
      return;
    }
    if (batch.kind === 'reset') {
      await restoreBatchCounts(transaction, batchId);
    } else {
      await updateBatchDeletedAt(transaction, batchId, null);
    }
    await deleteUndoBatch(transaction, batchId);
  });
}

/** Removes the expired batches, and purges the rows and files of the questions that they deleted. */
export async function expireUndoBatches(context: ServiceContext): Promise<void> {
  const purgedQuestions = await context.database.runTransaction(transaction =>
    purgeExpiredEntries(transaction, context.clock.getTime()),
  );
  await deleteStoredImages(context, purgedQuestions.flatMap(listImageUris));
}
