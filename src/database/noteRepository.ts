import {MASTERY_CORRECT_COUNT} from '../domain/mastery';
import type {SqlExecutor} from '../platform/Database';
import type {Note} from '../types/entities';
import type {NoteSummary} from '../types/library';

export function selectNotes(executor: SqlExecutor): Promise<Note[]> {
  return executor.execute<Note>('SELECT * FROM notes ORDER BY updatedAt DESC, id');
}

export async function selectNote(executor: SqlExecutor, id: string): Promise<Note | null> {
  const [note] = await executor.execute<Note>('SELECT * FROM notes WHERE id = ?', [id]);
  return note ?? null;
}

export function selectNoteSummaries(
  executor: SqlExecutor,
  subjectId: string,
): Promise<NoteSummary[]> {
  return executor.execute<NoteSummary>(
    `SELECT notes.*,
       count(noteId) AS questionCount,
       count(*) FILTER (WHERE correctCount >= ${MASTERY_CORRECT_COUNT}) AS masteredCount,
       max(lastStudiedAt) AS lastStudiedAt
     FROM notes LEFT JOIN questions ON noteId = notes.id AND deletedAt IS NULL
     WHERE subjectId = ? GROUP BY notes.rowid`,
    [subjectId],
  );
}

export async function insertNote(transaction: SqlExecutor, note: Note): Promise<void> {
  await transaction.execute(
    'INSERT INTO notes (id, subjectId, title, createdAt, updatedAt) VALUES (?, ?, ?, ?, ?)',
    [note.id, note.subjectId, note.title, note.createdAt, note.updatedAt],
  );
}

export async function updateNote(transaction: SqlExecutor, note: Note): Promise<void> {
  await transaction.execute(
    'UPDATE notes SET subjectId = ?, title = ?, updatedAt = ? WHERE id = ?',
    [note.subjectId, note.title, note.updatedAt, note.id],
  );
}

/** Cascades to the note's questions. */
export async function deleteNoteRow(transaction: SqlExecutor, id: string): Promise<void> {
  await transaction.execute('DELETE FROM notes WHERE id = ?', [id]);
}
