import {createStore, type StoreApi} from 'zustand';

import {
  createRetrySession,
  createStudySession,
  type Grade,
  type StudyPlan,
  type StudySession,
} from '../domain/studySession';

export interface StudySessionState extends StudySession {
  revealAnswer(questionId: string): void;
  setGrade(questionId: string, grade: Grade): void;
  finishQuestion(questionId: string): void;
  setDeletedIds(deletedIds: readonly string[]): void;
  setDividerChoice(dividerChoice: StudySession['dividerChoice']): void;
  retryMissed(): void;
}

/** Each Study screen has its own store, because two are mounted while one replaces the other. */
export function createStudySessionStore(plan: StudyPlan): StoreApi<StudySessionState> {
  return createStore<StudySessionState>(set => ({
    ...createStudySession(plan),
    revealAnswer: questionId =>
      set(({revealedIds}) => ({revealedIds: [...revealedIds, questionId]})),
    setGrade: (questionId, grade) =>
      set(({grades}) => ({grades: {...grades, [questionId]: grade}})),
    finishQuestion: questionId =>
      set(({finishedIds}) => ({finishedIds: [...finishedIds, questionId]})),
    setDeletedIds: deletedIds => set({deletedIds}),
    setDividerChoice: dividerChoice => set({dividerChoice}),
    retryMissed: () => set(createRetrySession),
  }));
}
