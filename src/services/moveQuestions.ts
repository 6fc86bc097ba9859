import {moveAttempts} from '../database/attemptRepository';
import {updateNoteIds} from '../database/questionRepository';
import {changeNote} from './notes';
import type {ServiceContext} from './ServiceContext';

/** Moves the questions to the note `noteId`, with their progress and attempts. */
export function moveQuestions(
  {database, clock}: ServiceContext,
  questionIds: readonly string[],
  noteId: string,
): Promise<void> {
  return database.runTransaction(async transaction => {
    await changeNote(transaction, noteId, {updatedAt: clock.getTime()});
    await updateNoteIds(transaction, questionIds, noteId);
    await moveAttempts(transaction, questionIds, noteId);
  });
}
