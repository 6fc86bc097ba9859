import {isMastered} from '../domain/mastery';
import type {StudyPlan} from '../domain/studySession';
import type {QuestionScope} from '../types/entities';
import type {QuestionWithOptions} from '../types/library';
import {loadQuestions, loadScopeQuestions, loadScopeTitle} from './questions';
import type {ServiceContext} from './ServiceContext';

export interface StudyStart {
  title: string;
  plan: StudyPlan;
}

export interface StudyQuestions {
  questions: QuestionWithOptions[];
  /** The requested ids whose questions are deleted. */
  deletedIds: string[];
}

export async function loadStudyStart(
  context: ServiceContext,
  scope: QuestionScope,
): Promise<StudyStart> {
  const questions = await loadScopeQuestions(context, scope);
  return {
    title: await loadScopeTitle(context, scope),
    plan: {
      unmasteredIds: questions.filter(question => !isMastered(question)).map(({id}) => id),
      masteredIds: questions.filter(isMastered).map(({id}) => id),
    },
  };
}

export async function loadStudyQuestions(
  context: ServiceContext,
  ids: string[],
): Promise<StudyQuestions> {
  const questions = await loadQuestions(context, ids);
  return {questions, deletedIds: ids.filter(id => !questions.some(question => question.id === id))};
}
