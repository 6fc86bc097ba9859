import {MASTERY_CORRECT_COUNT} from './mastery';

export interface Grade {
  attemptId: string;
  isCorrect: boolean;
  /** The question's count after this attempt. */
  correctCount: number;
  typedAnswer?: string;
  selectedOptionId?: string;
}

/** The order of a session, fixed when it starts. The divider stands between the two lists. */
export interface StudyPlan {
  unmasteredIds: readonly string[];
  masteredIds: readonly string[];
}

export interface StudySession extends StudyPlan {
  dividerChoice: 'continue' | 'finish' | null;
  revealedIds: readonly string[];
  grades: Readonly<Record<string, Grade>>;
  /** The questions that the user has moved past, answered or not. */
  finishedIds: readonly string[];
  /** They keep their position in the plan, because a deletion can be undone. */
  deletedIds: readonly string[];
}

export type StudyStep =
  | {kind: 'question'; questionId: string}
  | {kind: 'divider'; masteredCount: number}
  | {kind: 'summary'};

export interface StudySummary {
  correctCount: number;
  missedIds: string[];
  newlyMasteredCount: number;
}

export function createStudySession(plan: StudyPlan): StudySession {
  return {
    ...plan,
    dividerChoice: null,
    revealedIds: [],
    grades: {},
    finishedIds: [],
    deletedIds: [],
  };
}

function excludeIds(ids: readonly string[], excludedIds: readonly string[]): string[] {
  const excluded = new Set(excludedIds);
  return ids.filter(id => !excluded.has(id));
}

function listPlannedIds({unmasteredIds, masteredIds}: StudyPlan): string[] {
  return [...unmasteredIds, ...masteredIds];
}

/** Returns the current question and those after it. */
export function listRemainingIds(session: StudySession): string[] {
  return excludeIds(listPlannedIds(session), [...session.finishedIds, ...session.deletedIds]);
}

export function getCurrentStep(session: StudySession): StudyStep {
  const remainingIds = listRemainingIds(session);
  const [questionId] = remainingIds;
  if (questionId === undefined) {
    return {kind: 'summary'};
  }
  if (session.dividerChoice === 'continue' || session.unmasteredIds.includes(questionId)) {
    return {kind: 'question', questionId};
  }
  return session.dividerChoice === 'finish'
    ? {kind: 'summary'}
    : {kind: 'divider', masteredCount: remainingIds.length};
}

/** Deleted questions count in neither figure. */
export function getProgress(session: StudySession): {finishedCount: number; totalCount: number} {
  const totalCount = excludeIds(listPlannedIds(session), session.deletedIds).length;
  return {finishedCount: totalCount - listRemainingIds(session).length, totalCount};
}

export function isNewlyMastered({isCorrect, correctCount}: Grade): boolean {
  return isCorrect && correctCount === MASTERY_CORRECT_COUNT;
}

/** Deleted questions are left out. */
export function summarizeSession(session: StudySession): StudySummary {
  const ids = excludeIds(listPlannedIds(session), session.deletedIds);
  const grades = ids.flatMap(id => session.grades[id] ?? []);
  return {
    correctCount: grades.filter(grade => grade.isCorrect).length,
    missedIds: ids.filter(id => session.grades[id]?.isCorrect === false),
    newlyMasteredCount: grades.filter(isNewlyMastered).length,
  };
}

/** The missed questions again, without a divider. A deleted question joins them if it is restored. */
export function createRetrySession(session: StudySession): StudySession {
  const {deletedIds} = session;
  const unmasteredIds = [...summarizeSession(session).missedIds, ...deletedIds];
  return {...createStudySession({unmasteredIds, masteredIds: []}), deletedIds};
}
