import type {SqlExecutor} from '../platform/Database';
import type {Question, QuestionScope} from '../types/entities';
import type {
  OptionFields,
  QuestionAnswer,
  QuestionImageFields,
  QuestionSummary,
  QuestionWithOptions,
} from '../types/library';
import {
  deleteChoiceOptions,
  insertChoiceOptions,
  selectChoiceOptions,
} from './choiceOptionRepository';
import {getScopeCondition, JSON_LIST_SQL} from './scopeCondition';
import {updateSearchKey} from './searchRepository';
import {selectRow} from './selectRow';

type QuestionRow = Omit<Question, 'imageEdits'> & {imageEdits: string};

/** Returns the questions of `ids` that exist and are not soft-deleted, in the order of `ids`. */
export async function selectQuestions(
  executor: SqlExecutor,
  ids: readonly string[],
): Promise<QuestionWithOptions[]> {
  const rows = await executor.execute<QuestionRow>(
    `SELECT questions.* FROM json_each(?) AS ids JOIN questions ON questions.id = ids.value
     WHERE deletedAt IS NULL ORDER BY ids.key`,
    [JSON.stringify(ids)],
  );
  const questions = new Map<string, QuestionWithOptions>(
    rows.map(row => [row.id, {...row, imageEdits: JSON.parse(row.imageEdits), options: []}]),
  );
  for (const option of await selectChoiceOptions(executor, ids)) {
    questions.get(option.questionId)?.options.push(option);
  }
  return [...questions.values()];
}

/** Returns the questions of `scope` that are not soft-deleted, in no particular order. */
export async function selectQuestionSummaries(
  executor: SqlExecutor,
  scope: QuestionScope,
): Promise<QuestionSummary[]> {
  const condition = getScopeCondition(scope);
  // One JSON value crosses into JavaScript several times faster than thousands of rows.
  const {summaries} = await selectRow<{summaries: string}>(
    executor,
    `SELECT json_group_array(json_object(
       'id', id, 'noteId', noteId, 'thumbnailUri', thumbnailUri, 'correctCount', correctCount,
       'wrongCount', wrongCount, 'lastStudiedAt', lastStudiedAt, 'createdAt', createdAt
     )) AS summaries
     FROM questions WHERE ${condition.sql} AND deletedAt IS NULL`,
    condition.parameters,
  );
  return JSON.parse(summaries);
}

/** Inserts the question with its options and its search key. */
export async function insertQuestion(
  transaction: SqlExecutor,
  question: Question,
  options: readonly OptionFields[],
): Promise<void> {
  await transaction.execute(
    `INSERT INTO questions (
       id, noteId, type, shortAnswer, correctCount, wrongCount, lastStudiedAt, createdAt, deletedAt,
       imageUri, originalUri, thumbnailUri, maskUri, imageWidth, imageHeight, imageEdits, searchText
     ) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      question.id,
      question.noteId,
      question.type,
      question.shortAnswer,
      question.correctCount,
      question.wrongCount,
      question.lastStudiedAt,
      question.createdAt,
      question.deletedAt,
      ...getImageParameters(question),
      question.searchText,
    ],
  );
  await insertChoiceOptions(transaction, question.id, options);
  await updateSearchKey(transaction, question.id);
}

export async function updateAnswer(
  transaction: SqlExecutor,
  id: string,
  answer: QuestionAnswer,
): Promise<void> {
  await transaction.execute('UPDATE questions SET type = ?, shortAnswer = ? WHERE id = ?', [
    answer.type,
    answer.type === 'short' ? answer.shortAnswer : null,
    id,
  ]);
  await deleteChoiceOptions(transaction, id);
  if (answer.type === 'choice') {
    await insertChoiceOptions(transaction, id, answer.options);
  }
  await updateSearchKey(transaction, id);
}

/** Also clears `searchText`, which was recognized in the previous image. */
export async function updateImage(
  transaction: SqlExecutor,
  id: string,
  image: QuestionImageFields,
): Promise<void> {
  await transaction.execute(
    `UPDATE questions
     SET imageUri = ?, originalUri = ?, thumbnailUri = ?, maskUri = ?, imageWidth = ?,
       imageHeight = ?, imageEdits = ?, searchText = NULL
     WHERE id = ?`,
    [...getImageParameters(image), id],
  );
  await updateSearchKey(transaction, id);
}

function getImageParameters(image: QuestionImageFields) {
  return [
    image.imageUri,
    image.originalUri,
    image.thumbnailUri,
    image.maskUri,
    image.imageWidth,
    image.imageHeight,
    JSON.stringify(image.imageEdits),
  ];
}

export async function updateNoteIds(
  transaction: SqlExecutor,
  ids: readonly string[],
  noteId: string,
): Promise<void> {
  await transaction.execute(`UPDATE questions SET noteId = ? WHERE id IN ${JSON_LIST_SQL}`, [
    noteId,
    JSON.stringify(ids),
  ]);
}

/** Returns every image path of the questions of `scope`, soft-deleted ones included. */
export async function selectImageUris(
  executor: SqlExecutor,
  scope: QuestionScope,
): Promise<string[]> {
  const condition = getScopeCondition(scope);
  const {uris} = await selectRow<{uris: string | null}>(
    executor,
    `SELECT group_concat(concat_ws(char(10), imageUri, originalUri, thumbnailUri, maskUri), char(10))
       AS uris
     FROM questions WHERE ${condition.sql}`,
    condition.parameters,
  );
  return uris?.split('\n') ?? [];
}
