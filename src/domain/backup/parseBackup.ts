import {z} from 'zod';

import {questionAnswerSchema} from '../inputSchemas';
import {UserError} from '../UserError';
import {createDamagedBackupError, FOREIGN_FILE_MESSAGE} from './backupErrors';
import {BACKUP_FORMAT_VERSION, backupHeaderSchema, backupSchema, type Backup} from './backupSchema';
import {groupOptionsByQuestion} from './groupOptionsByQuestion';

/** Returns the backup in the JSON `text`, or throws a `UserError` that names its first fault. */
export function parseBackup(text: string): Backup {
  const json = parseJson(text);
  const header = backupHeaderSchema.safeParse(json);
  if (!header.success) {
    throw new UserError(FOREIGN_FILE_MESSAGE);
  }
  if (header.data.formatVersion > BACKUP_FORMAT_VERSION) {
    throw new UserError(
      'This backup was made by a newer version of Redoleaf. Update the app, then try again.',
    );
  }

  const backup = parseValue(backupSchema, json, []);
  assertReferences(backup);
  assertAnswers(backup);
  return backup;
}

function parseJson(text: string): unknown {
  try {
    // `trim` also removes the byte order mark that a Windows editor adds.
    return JSON.parse(text.trim());
  } catch {
    throw createDamagedBackupError('its data file is not valid JSON');
  }
}

/** `path` is the location of `value` in the backup, for the error message. */
function parseValue<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
  path: PropertyKey[],
): Output {
  const result = schema.safeParse(value);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  const location = z.core.toDotPath([...path, ...(issue?.path ?? [])]);
  throw createDamagedBackupError(`${location} is invalid (${issue?.message})`);
}

function collectUniqueIds(rows: readonly {id: string}[], tableName: string): Set<string> {
  const ids = new Set(rows.map(row => row.id));
  if (ids.size < rows.length) {
    throw createDamagedBackupError(`two of its ${tableName} have the same id`);
  }
  return ids;
}

function assertReferences({subjects, notes, questions, choiceOptions, attempts}: Backup): void {
  const subjectIds = collectUniqueIds(subjects, 'subjects');
  const noteIds = collectUniqueIds(notes, 'notes');
  collectUniqueIds(questions, 'questions');
  collectUniqueIds(attempts, 'attempts');
  const choiceQuestionIds = new Set(
    questions.filter(question => question.type === 'choice').map(question => question.id),
  );

  if (!notes.every(note => subjectIds.has(note.subjectId))) {
    throw createDamagedBackupError('a note has no subject');
  }
  if (!questions.every(question => noteIds.has(question.noteId))) {
    throw createDamagedBackupError('a question has no note');
  }
  if (!choiceOptions.every(option => choiceQuestionIds.has(option.questionId))) {
    throw createDamagedBackupError('an option has no multiple-choice question');
  }
}

function assertAnswers({questions, choiceOptions}: Backup): void {
  const optionsByQuestion = groupOptionsByQuestion(choiceOptions);
  questions.forEach(({id, type, shortAnswer}, index) => {
    const answer = {type, shortAnswer, options: optionsByQuestion.get(id) ?? []};
    parseValue(questionAnswerSchema, answer, ['questions', index]);
  });
}
