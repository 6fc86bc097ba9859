import {
  insertAttempt,
  markAttemptCorrect,
  selectQuestionAttempts,
} from '../database/attemptRepository';
import {updateQuestionProgress} from '../database/progressRepository';
import {getDay} from '../domain/days';
import type {Attempt} from '../types/entities';
import {createDeletedQuestionError} from './questions';
import type {ServiceContext} from './ServiceContext';

export interface RecordedAttempt {
  attemptId: string;
  /** The question's count, including this attempt. */
  correctCount: number;
}

export function recordAttempt(
  {database, clock}: ServiceContext,
  questionId: string,
  isCorrect: boolean,
): Promise<RecordedAttempt> {
  const at = clock.getTime();
  return database.runTransaction(async transaction => {
    const question = await updateQuestionProgress(transaction, questionId, {
      correctDelta: Number(isCorrect),
      wrongDelta: Number(!isCorrect),
      studiedAt: at,
    });
    if (question === null) {
      throw createDeletedQuestionError();
    }
    const attemptId = await insertAttempt(transaction, {
      questionId,
      noteId: question.noteId,
      correct: isCorrect,
      at,
      day: getDay(at),
    });
    return {attemptId, correctCount: question.correctCount};
  });
}

/** Turns a missed attempt into a correct one, and moves its count from wrong to correct. */
export function overrideAttempt(
  {database, clock}: ServiceContext,
  attemptId: string,
): Promise<RecordedAttempt> {
  return database.runTransaction(async transaction => {
    const questionId = await markAttemptCorrect(transaction, attemptId);
    if (questionId === null) {
      throw new Error(`attemptId ${attemptId} is not a missed attempt`);
    }
    const question = await updateQuestionProgress(transaction, questionId, {
      correctDelta: 1,
      wrongDelta: -1,
      studiedAt: clock.getTime(),
    });
    if (question === null) {
      throw createDeletedQuestionError();
    }
    return {attemptId, correctCount: question.correctCount};
  });
}

/** Newest first. */
export function listQuestionAttempts(
  {database}: ServiceContext,
  questionId: string,
): Promise<Attempt[]> {
  return selectQuestionAttempts(database, questionId);
}
