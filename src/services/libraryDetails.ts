import {selectNoteSummaries} from '../database/noteRepository';
import {selectSettings} from '../database/settingsRepository';
import {selectSubject} from '../database/subjectRepository';
import {sumQuestionCounts} from '../domain/questionCounts';
import {sortNotes} from '../domain/sortNotes';
import type {Attempt} from '../types/entities';
import type {
  NoteSummary,
  NoteWithSubject,
  QuestionSummary,
  QuestionWithOptions,
  SubjectSummary,
} from '../types/library';
import type {NoteSortOrder} from '../types/settings';
import {listQuestionAttempts} from './attempts';
import {loadNote} from './notes';
import {loadQuestion, loadScopeQuestions} from './questions';
import type {ServiceContext} from './ServiceContext';

export interface SubjectDetail {
  subject: SubjectSummary;
  /** In `sortOrder`. */
  notes: NoteSummary[];
  sortOrder: NoteSortOrder;
}

export interface NoteDetail extends NoteWithSubject {
  /** In study order. */
  questions: QuestionSummary[];
}

export interface QuestionDetail extends NoteWithSubject {
  question: QuestionWithOptions;
  /** Newest first. */
  attempts: Attempt[];
}

/** Returns null if the subject is deleted. */
export async function loadSubjectDetail(
  {database}: ServiceContext,
  subjectId: string,
): Promise<SubjectDetail | null> {
  const subject = await selectSubject(database, subjectId);
  const {noteSortOrder: sortOrder} = await selectSettings(database);
  const notes = sortNotes(await selectNoteSummaries(database, subjectId), sortOrder);
  const counts = {noteCount: notes.length, ...sumQuestionCounts(notes)};
  return subject && {subject: {...subject, ...counts}, notes, sortOrder};
}

/** Returns null if the note is deleted. */
export async function loadNoteDetail(
  context: ServiceContext,
  noteId: string,
): Promise<NoteDetail | null> {
  const parents = await loadNote(context, noteId);
  const questions = await loadScopeQuestions(context, {kind: 'note', noteId});
  return parents && {...parents, questions};
}

/** Returns null if the question is deleted. */
export async function loadQuestionDetail(
  context: ServiceContext,
  questionId: string,
): Promise<QuestionDetail | null> {
  const question = await loadQuestion(context, questionId);
  const parents = question && (await loadNote(context, question.noteId));
  const attempts = await listQuestionAttempts(context, questionId);
  return question && parents && {...parents, question, attempts};
}
