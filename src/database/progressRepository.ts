import {MASTERY_CORRECT_COUNT} from '../domain/mastery';
import type {MasteryCounts} from '../domain/reminders';
import type {SqlExecutor} from '../platform/Database';
import type {Question, Timestamp} from '../types/entities';
import {selectRow} from './selectRow';

interface ProgressChange {
  correctDelta: number;
  wrongDelta: number;
  studiedAt: Timestamp;
}

export type QuestionProgress = Pick<Question, 'noteId' | 'correctCount'>;

/** Returns the updated question, or null if it is deleted. */
export async function updateQuestionProgress(
  transaction: SqlExecutor,
  questionId: string,
  {correctDelta, wrongDelta, studiedAt}: ProgressChange,
): Promise<QuestionProgress | null> {
  const [row] = await transaction.execute<QuestionProgress>(
    `UPDATE questions
     SET correctCount = correctCount + ?, wrongCount = max(wrongCount + ?, 0), lastStudiedAt = ?
     WHERE id = ? AND deletedAt IS NULL
     RETURNING noteId, correctCount`,
    [correctDelta, wrongDelta, studiedAt, questionId],
  );
  return row ?? null;
}

export function selectMasteryCounts(executor: SqlExecutor): Promise<MasteryCounts> {
  return selectRow<MasteryCounts>(
    executor,
    `SELECT count(*) AS questionCount, count(*) FILTER (WHERE correctCount < ?) AS unmasteredCount
     FROM questions WHERE deletedAt IS NULL`,
    [MASTERY_CORRECT_COUNT],
  );
}
