import {selectMatchingQuestions} from '../database/searchRepository';
import {matchesSearchTerms, parseSearchTerms} from '../domain/searchKeys';
import type {Subject} from '../types/entities';
import type {NoteWithSubject, QuestionSummary} from '../types/library';
import {loadNotesBySubject} from './notes';
import type {ServiceContext} from './ServiceContext';

export const MAX_QUESTION_RESULT_COUNT = 100;

export interface QuestionResult extends NoteWithSubject {
  question: QuestionSummary;
}

export interface SearchResults {
  query: string;
  subjects: Subject[];
  notes: NoteWithSubject[];
  questions: QuestionResult[];
  /** True if more than `MAX_QUESTION_RESULT_COUNT` questions match. */
  hasMoreQuestions: boolean;
}

/** Finds the subjects, notes and questions that contain every word of `query`; null if it has none. */
export async function searchLibrary(
  context: ServiceContext,
  query: string,
): Promise<SearchResults | null> {
  const terms = parseSearchTerms(query);
  if (terms.length === 0) {
    return null;
  }
  const groups = await loadNotesBySubject(context);
  const allNotes = groups.flatMap(({subject, notes}) => notes.map(note => ({note, subject})));
  const notesById = new Map(allNotes.map(item => [item.note.id, item]));
  const questions = await selectMatchingQuestions(
    context.database,
    terms,
    MAX_QUESTION_RESULT_COUNT + 1,
  );

  return {
    query,
    subjects: groups
      .map(group => group.subject)
      .filter(subject => matchesSearchTerms(subject.name, terms)),
    notes: allNotes.filter(({note}) => matchesSearchTerms(note.title, terms)),
    questions: questions.slice(0, MAX_QUESTION_RESULT_COUNT).flatMap(question => {
      const parents = notesById.get(question.noteId);
      return parents ? {...parents, question} : [];
    }),
    hasMoreQuestions: questions.length > MAX_QUESTION_RESULT_COUNT,
  };
}
