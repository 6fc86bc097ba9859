import type {BackupTables} from '../domain/backup/backupSchema';
import {groupOptionsByQuestion} from '../domain/backup/groupOptionsByQuestion';
import type {SqlExecutor} from '../platform/Database';
import type {Attempt} from '../types/entities';
import {insertNote, selectNotes} from './noteRepository';
import {insertQuestion, selectQuestions} from './questionRepository';
import {selectReminderState, updateReminderState} from './reminderStateRepository';
import {selectRow} from './selectRow';
import {selectSettings, updateSettings} from './settingsRepository';
import {insertSubject, selectSubjects} from './subjectRepository';

/** Leaves out soft-deleted questions, undo entries and whatever describes only this phone. */
export async function selectBackupTables(transaction: SqlExecutor): Promise<BackupTables> {
  const idRows = await transaction.execute<{id: string}>('SELECT id FROM questions ORDER BY rowid');
  const questions = await selectQuestions(
    transaction,
    idRows.map(row => row.id),
  );
  const {lastBackupAt, ...settings} = await selectSettings(transaction);
  const {nextRepeatAt, scheduledIds, hasRequestedPermission, ...reminderState} =
    await selectReminderState(transaction);

  return {
    subjects: await selectSubjects(transaction),
    notes: await selectNotes(transaction),
    questions: questions.map(({options, deletedAt, ...question}) => question),
    choiceOptions: questions.flatMap(({options}) => options.map(({id, ...option}) => option)),
    attempts: await selectAllAttempts(transaction),
    reminderState,
    settings,
  };
}

export async function replaceAllRows(
  transaction: SqlExecutor,
  tables: BackupTables,
): Promise<void> {
  // Deleting the subjects cascades to every table but the attempts.
  await transaction.execute('DELETE FROM subjects');
  await transaction.execute('DELETE FROM attempts');

  for (const subject of tables.subjects) {
    await insertSubject(transaction, subject);
  }
  for (const note of tables.notes) {
    await insertNote(transaction, note);
  }
  const optionsByQuestion = groupOptionsByQuestion(tables.choiceOptions);
  for (const question of tables.questions) {
    const options = optionsByQuestion.get(question.id) ?? [];
    await insertQuestion(transaction, {...question, deletedAt: null}, options);
  }
  await insertAllAttempts(transaction, tables.attempts);
  await updateReminderState(transaction, tables.reminderState);
  await updateSettings(transaction, tables.settings);
}

// Attempts are by far the largest table, so they cross to and from SQLite as one JSON value.

async function selectAllAttempts(transaction: SqlExecutor): Promise<Attempt[]> {
  const {attempts} = await selectRow<{attempts: string}>(
    transaction,
    `SELECT json_group_array(json_object(
       'id', id, 'questionId', questionId, 'noteId', noteId,
       'correct', json(iif(correct, 'true', 'false')), 'at', at, 'day', day
     ) ORDER BY rowid) AS attempts
     FROM attempts`,
  );
  return JSON.parse(attempts);
}

async function insertAllAttempts(transaction: SqlExecutor, attempts: Attempt[]): Promise<void> {
  await transaction.execute(
    `INSERT INTO attempts (id, questionId, noteId, correct, at, day)
     SELECT value ->> 'id', value ->> 'questionId', value ->> 'noteId', value ->> 'correct',
       value ->> 'at', value ->> 'day'
     FROM json_each(?)`,
    [JSON.stringify(attempts)],
  );
}
