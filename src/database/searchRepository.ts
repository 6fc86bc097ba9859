import {createSearchKey} from '../domain/searchKeys';
import type {SqlExecutor} from '../platform/Database';
import type {Question} from '../types/entities';
import type {QuestionSummary} from '../types/library';
import {JSON_LIST_SQL} from './scopeCondition';

/** Recomputes the search key of a question. Every write of its answer or `searchText` calls this. */
export async function updateSearchKey(transaction: SqlExecutor, questionId: string): Promise<void> {
  const fields = await transaction.execute<{text: string | null}>(
    `SELECT searchText AS text FROM questions WHERE id = ?
     UNION ALL SELECT shortAnswer FROM questions WHERE id = ?
     UNION ALL SELECT label FROM choiceOptions WHERE questionId = ?`,
    [questionId, questionId, questionId],
  );
  await transaction.execute(
    `INSERT INTO searchKeys (questionId, searchKey) VALUES (?, ?)
     ON CONFLICT DO UPDATE SET searchKey = excluded.searchKey`,
    [questionId, createSearchKey(fields.flatMap(({text}) => text ?? []))],
  );
}

/** Returns the last added `limit` questions whose search key contains all of the non-empty `terms`. */
export function selectMatchingQuestions(
  executor: SqlExecutor,
  terms: readonly string[],
  limit: number,
): Promise<QuestionSummary[]> {
  return executor.execute<QuestionSummary>(
    `SELECT id, noteId, thumbnailUri, correctCount, wrongCount, lastStudiedAt, createdAt
     FROM searchKeys JOIN questions ON id = questionId
     WHERE deletedAt IS NULL AND ${terms.map(() => 'instr(searchKey, ?)').join(' AND ')}
     ORDER BY searchKeys.rowid DESC LIMIT ?`,
    [...terms, limit],
  );
}

type QuestionImage = Pick<Question, 'id' | 'imageUri'>;

/** Returns the newest question without `searchText` whose image is not in `skippedImageUris`. */
export async function selectUnrecognizedQuestion(
  executor: SqlExecutor,
  skippedImageUris: readonly string[],
): Promise<QuestionImage | null> {
  const [question] = await executor.execute<QuestionImage>(
    `SELECT id, imageUri FROM questions
     WHERE searchText IS NULL AND imageUri NOT IN ${JSON_LIST_SQL}
     ORDER BY createdAt DESC LIMIT 1`,
    [JSON.stringify(skippedImageUris)],
  );
  return question ?? null;
}

/** Does nothing if the question's image has changed since `imageUri` was read. */
export async function updateSearchText(
  transaction: SqlExecutor,
  {id, imageUri}: QuestionImage,
  searchText: string,
): Promise<void> {
  const updatedRows = await transaction.execute(
    'UPDATE questions SET searchText = ? WHERE id = ? AND imageUri = ? RETURNING id',
    [searchText, id, imageUri],
  );
  if (updatedRows.length > 0) {
    await updateSearchKey(transaction, id);
  }
}
