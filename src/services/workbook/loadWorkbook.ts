import type {Workbook, WorkingSpace} from '../../domain/workbook/workbook';
import type {QuestionScope} from '../../types/entities';
import {loadNote} from '../notes';
import {loadQuestions, loadScopeTitle} from '../questions';
import type {ServiceContext} from '../ServiceContext';

/** What the user chose in the builder. */
export interface WorkbookRequest {
  scope: QuestionScope;
  /** In print order. */
  questionIds: string[];
  workingSpace: WorkingSpace;
}

/** A note's title follows its subject's name, since a printed page has no other context. */
export async function loadWorkbookTitle(
  context: ServiceContext,
  scope: QuestionScope,
): Promise<string> {
  const found = 'noteId' in scope ? await loadNote(context, scope.noteId) : null;
  return found ? `${found.subject.name} · ${found.note.title}` : loadScopeTitle(context, scope);
}

export async function loadWorkbook(
  context: ServiceContext,
  {scope, questionIds, workingSpace}: WorkbookRequest,
): Promise<Workbook> {
  return {
    title: await loadWorkbookTitle(context, scope),
    questions: await loadQuestions(context, questionIds),
    workingSpace,
  };
}
