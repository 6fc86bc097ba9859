import type {SqlExecutor} from '../platform/Database';
import type {ChoiceOption} from '../types/entities';
import type {OptionFields} from '../types/library';
import {RANDOM_ID_SQL} from './generateId';
import {JSON_LIST_SQL} from './scopeCondition';

type ChoiceOptionRow = Omit<ChoiceOption, 'rect' | 'isCorrect'> & {rect: string; isCorrect: number};

export async function selectChoiceOptions(
  executor: SqlExecutor,
  questionIds: readonly string[],
): Promise<ChoiceOption[]> {
  const rows = await executor.execute<ChoiceOptionRow>(
    `SELECT * FROM choiceOptions WHERE questionId IN ${JSON_LIST_SQL} ORDER BY questionId, "index"`,
    [JSON.stringify(questionIds)],
  );
  return rows.map(row => ({...row, rect: JSON.parse(row.rect), isCorrect: row.isCorrect === 1}));
}

/** Inserts `options` under new ids, each with its array index as its `index`. */
export async function insertChoiceOptions(
  transaction: SqlExecutor,
  questionId: string,
  options: readonly OptionFields[],
): Promise<void> {
  for (const [index, {label, rect, isCorrect}] of options.entries()) {
    await transaction.execute(
      `INSERT INTO choiceOptions (id, questionId, "index", label, rect, isCorrect)
       VALUES (${RANDOM_ID_SQL}, ?, ?, ?, ?, ?)`,
      [questionId, index, label, JSON.stringify(rect), Number(isCorrect)],
    );
  }
}

export async function deleteChoiceOptions(
  transaction: SqlExecutor,
  questionId: string,
): Promise<void> {
  await transaction.execute('DELETE FROM choiceOptions WHERE questionId = ?', [questionId]);
}
