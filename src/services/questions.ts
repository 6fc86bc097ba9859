import {selectNote} from '../database/noteRepository';
import {selectQuestions, selectQuestionSummaries} from '../database/questionRepository';
import {selectSubject} from '../database/subjectRepository';
import {sortStudyQuestions} from '../domain/sortStudyQuestions';
import {UserError} from '../domain/UserError';
import type {SqlExecutor} from '../platform/Database';
import type {QuestionScope} from '../types/entities';
import type {QuestionSummary, QuestionWithOptions} from '../types/library';
import type {ServiceContext} from './ServiceContext';

export function createDeletedQuestionError(): UserError {
  return new UserError('This question has been deleted.');
}

/** Throws a `UserError` if the question is deleted. */
export async function requireQuestion(
  executor: SqlExecutor,
  questionId: string,
): Promise<QuestionWithOptions> {
  const [question] = await selectQuestions(executor, [questionId]);
  if (question === undefined) {
    throw createDeletedQuestionError();
  }
  return question;
}

/** Returns null if the question is deleted, even while that can still be undone. */
export async function loadQuestion(
  {database}: ServiceContext,
  questionId: string,
): Promise<QuestionWithOptions | null> {
  const [question] = await selectQuestions(database, [questionId]);
  return question ?? null;
}

/** Returns the questions in the order of `questionIds`, without the deleted ones. */
export function loadQuestions(
  {database}: ServiceContext,
  questionIds: readonly string[],
): Promise<QuestionWithOptions[]> {
  return selectQuestions(database, questionIds);
}

/** Returns the questions of `scope` in study order. */
export async function loadScopeQuestions(
  {database}: ServiceContext,
  scope: QuestionScope,
): Promise<QuestionSummary[]> {
  return sortStudyQuestions(await selectQuestionSummaries(database, scope));
}

/** Returns the name of the scope's subject or note, which is empty if that is deleted. */
export async function loadScopeTitle(
  {database}: ServiceContext,
  scope: QuestionScope,
): Promise<string> {
  switch (scope.kind) {
    case 'all':
      return 'All subjects';
    case 'subject':
      return (await selectSubject(database, scope.subjectId))?.name ?? '';
    case 'note':
    case 'selection':
      return (await selectNote(database, scope.noteId))?.title ?? '';
  }
}
