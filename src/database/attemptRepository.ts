import type {SqlExecutor} from '../platform/Database';
import type {Attempt} from '../types/entities';
import {RANDOM_ID_SQL} from './generateId';
import {JSON_LIST_SQL} from './scopeCondition';
import {selectRow} from './selectRow';

type AttemptRow = Omit<Attempt, 'correct'> & {correct: number};

/** Returns the new attempt's id. */
export async function insertAttempt(
  transaction: SqlExecutor,
  {questionId, noteId, correct, at, day}: Omit<Attempt, 'id'>,
): Promise<string> {
  const {id} = await selectRow<{id: string}>(
    transaction,
    `INSERT INTO attempts (id, questionId, noteId, correct, at, day)
     VALUES (${RANDOM_ID_SQL}, ?, ?, ?, ?, ?) RETURNING id`,
    [questionId, noteId, Number(correct), at, day],
  );
  return id;
}

/** Returns the attempt's `questionId`, or null if the attempt is missing or already correct. */
export async function markAttemptCorrect(
  transaction: SqlExecutor,
  attemptId: string,
): Promise<string | null> {
  const [row] = await transaction.execute<{questionId: string}>(
    'UPDATE attempts SET correct = 1 WHERE id = ? AND correct = 0 RETURNING questionId',
    [attemptId],
  );
  return row?.questionId ?? null;
}

/** Newest first. */
export async function selectQuestionAttempts(
  executor: SqlExecutor,
  questionId: string,
): Promise<Attempt[]> {
  const rows = await executor.execute<AttemptRow>(
    `SELECT id, questionId, noteId, correct, at, day FROM attempts
     WHERE questionId = ? ORDER BY at DESC, rowid DESC`,
    [questionId],
  );
  return rows.map(row => ({...row, correct: row.correct === 1}));
}

export async function moveAttempts(
  transaction: SqlExecutor,
  questionIds: readonly string[],
  noteId: string,
): Promise<void> {
  await transaction.execute(`UPDATE attempts SET noteId = ? WHERE questionId IN ${JSON_LIST_SQL}`, [
    noteId,
    JSON.stringify(questionIds),
  ]);
}
