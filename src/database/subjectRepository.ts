import {MASTERY_CORRECT_COUNT} from '../domain/mastery';
import type {SqlExecutor} from '../platform/Database';
import type {Subject, Timestamp} from '../types/entities';
import type {SubjectFields, SubjectSummary} from '../types/library';
import {selectRow} from './selectRow';

export function selectSubjects(executor: SqlExecutor): Promise<Subject[]> {
  return executor.execute<Subject>('SELECT * FROM subjects ORDER BY sortIndex, createdAt');
}

export async function selectSubject(executor: SqlExecutor, id: string): Promise<Subject | null> {
  const [subject] = await executor.execute<Subject>('SELECT * FROM subjects WHERE id = ?', [id]);
  return subject ?? null;
}

export function selectSubjectSummaries(executor: SqlExecutor): Promise<SubjectSummary[]> {
  const countQuestionsSql = `SELECT count(*) FROM notes JOIN questions ON noteId = notes.id
    WHERE subjectId = subjects.id AND deletedAt IS NULL`;
  return executor.execute<SubjectSummary>(
    `SELECT *,
       (SELECT count(*) FROM notes WHERE subjectId = subjects.id) AS noteCount,
       (${countQuestionsSql}) AS questionCount,
       (${countQuestionsSql} AND correctCount >= ${MASTERY_CORRECT_COUNT}) AS masteredCount
     FROM subjects ORDER BY sortIndex, createdAt`,
  );
}

export async function selectNextSortIndex(executor: SqlExecutor): Promise<number> {
  const {sortIndex} = await selectRow<{sortIndex: number}>(
    executor,
    'SELECT coalesce(max(sortIndex) + 1, 0) AS sortIndex FROM subjects',
  );
  return sortIndex;
}

export async function insertSubject(transaction: SqlExecutor, subject: Subject): Promise<void> {
  const {id, name, colorKey, iconKey, sortIndex, createdAt, updatedAt} = subject;
  await transaction.execute(
    `INSERT INTO subjects (id, name, colorKey, iconKey, sortIndex, createdAt, updatedAt)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [id, name, colorKey, iconKey, sortIndex, createdAt, updatedAt],
  );
}

export async function updateSubjectFields(
  transaction: SqlExecutor,
  id: string,
  {name, colorKey, iconKey}: SubjectFields,
  updatedAt: Timestamp,
): Promise<void> {
  await transaction.execute(
    'UPDATE subjects SET name = ?, colorKey = ?, iconKey = ?, updatedAt = ? WHERE id = ?',
    [name, colorKey, iconKey, updatedAt, id],
  );
}

/** Sets each subject's `sortIndex` to the index of its id in `orderedIds`. */
export async function updateSortIndexes(
  transaction: SqlExecutor,
  orderedIds: readonly string[],
): Promise<void> {
  await transaction.execute(
    `UPDATE subjects SET sortIndex = ordered.key
     FROM json_each(?) AS ordered WHERE ordered.value = subjects.id`,
    [JSON.stringify(orderedIds)],
  );
}

/** Cascades to the subject's notes and their questions. */
export async function deleteSubjectRow(transaction: SqlExecutor, id: string): Promise<void> {
  await transaction.execute('DELETE FROM subjects WHERE id = ?', [id]);
}
