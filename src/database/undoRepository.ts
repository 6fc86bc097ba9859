import type {SqlExecutor} from '../platform/Database';
import type {Timestamp} from '../types/entities';
import type {QuestionImageUris, UndoBatch} from '../types/library';
import {RANDOM_ID_SQL} from './generateId';
import {JSON_LIST_SQL} from './scopeCondition';

const BATCH_QUESTIONS_SQL = '(SELECT questionId FROM undoEntries WHERE batchId = ?)';

/** Returns every stored batch, the expired ones that await their purge included, oldest first. */
export function selectUndoBatches(executor: SqlExecutor): Promise<UndoBatch[]> {
  return executor.execute<UndoBatch>(
    `SELECT batchId, kind, expiresAt, count(*) AS questionCount
     FROM undoEntries GROUP BY batchId ORDER BY min(rowid)`,
  );
}

/** Returns whether a reset or a deletion can still be undone at `now`. */
export async function hasOpenUndoEntry(executor: SqlExecutor, now: Timestamp): Promise<boolean> {
  const rows = await executor.execute('SELECT 1 FROM undoEntries WHERE expiresAt > ? LIMIT 1', [
    now,
  ]);
  return rows.length > 0;
}

/** Records the current counts of those `questionIds` that are not soft-deleted. */
export async function insertUndoEntries(
  transaction: SqlExecutor,
  {batchId, kind, expiresAt}: Omit<UndoBatch, 'questionCount'>,
  questionIds: readonly string[],
): Promise<void> {
  await transaction.execute(
    `INSERT INTO undoEntries
       (id, batchId, kind, questionId, previousCorrectCount, previousWrongCount, expiresAt)
     SELECT ${RANDOM_ID_SQL}, ?, ?, id, correctCount, wrongCount, ?
     FROM questions WHERE id IN ${JSON_LIST_SQL} AND deletedAt IS NULL`,
    [batchId, kind, expiresAt, JSON.stringify(questionIds)],
  );
}

export async function clearBatchCounts(transaction: SqlExecutor, batchId: string): Promise<void> {
  await transaction.execute(
    `UPDATE questions SET correctCount = 0, wrongCount = 0 WHERE id IN ${BATCH_QUESTIONS_SQL}`,
    [batchId],
  );
}

/** Adds the recorded counts instead of assigning them, so that answers since the reset are kept. */
export async function restoreBatchCounts(transaction: SqlExecutor, batchId: string): Promise<void> {
  await transaction.execute(
    `UPDATE questions
     SET correctCount = correctCount + previousCorrectCount,
       wrongCount = wrongCount + previousWrongCount
     FROM undoEntries WHERE questionId = questions.id AND batchId = ?`,
    [batchId],
  );
}

export async function updateBatchDeletedAt(
  transaction: SqlExecutor,
  batchId: string,
  deletedAt: Timestamp | null,
): Promise<void> {
  await transaction.execute(
    `UPDATE questions SET deletedAt = ? WHERE id IN ${BATCH_QUESTIONS_SQL}`,
    [deletedAt, batchId],
  );
}

export async function deleteUndoBatch(transaction: SqlExecutor, batchId: string): Promise<void> {
  await transaction.execute('DELETE FROM undoEntries WHERE batchId = ?', [batchId]);
}

/** Deletes the entries that are expired at `time` and their soft-deleted questions, which it returns. */
export async function purgeExpiredEntries(
  transaction: SqlExecutor,
  time: Timestamp,
): Promise<QuestionImageUris[]> {
  const purgedQuestions = await transaction.execute<QuestionImageUris>(
    `DELETE FROM questions
     WHERE id IN (SELECT questionId FROM undoEntries WHERE kind = 'delete' AND expiresAt <= ?)
     RETURNING imageUri, originalUri, thumbnailUri, maskUri`,
    [time],
  );
  await transaction.execute('DELETE FROM undoEntries WHERE expiresAt <= ?', [time]);
  return purgedQuestions;
}
