import {createStore, type StoreApi} from 'zustand';

import {
  getAnswerError,
  listPendingRects,
  toQuestionAnswer,
  type AnswerDraft,
} from '../domain/answerDraft';
import {UserError} from '../domain/UserError';
import type {QuestionAnswer} from '../types/library';

/** The answer of one question. It outlives the form, so going back a step keeps it. */
export type AnswerStore = StoreApi<AnswerDraft>;

export function createAnswerStore(draft: AnswerDraft): AnswerStore {
  return createStore(() => draft);
}

function isRecognizing(draft: AnswerDraft): boolean {
  return draft.type === 'choice' && listPendingRects(draft).length > 0;
}

/** Resolves with the answer once no label awaits recognition. Rejects if it is invalid by then. */
export async function waitForAnswer(store: AnswerStore): Promise<QuestionAnswer> {
  while (isRecognizing(store.getState())) {
    await new Promise<void>(resolve => {
      const unsubscribe = store.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }
  const error = getAnswerError(store.getState());
  if (error !== null) {
    throw new UserError(error);
  }
  return toQuestionAnswer(store.getState());
}
