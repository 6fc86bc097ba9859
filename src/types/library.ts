import type {ChoiceOption, Note, Question, Subject, Timestamp, UndoEntry} from './entities';
import type {ImageEdits} from './imageEdits';

export type SubjectFields = Pick<Subject, 'name' | 'colorKey' | 'iconKey'>;

/** Counts of the questions that are not soft-deleted. */
export interface QuestionCounts {
  questionCount: number;
  masteredCount: number;
}

export interface SubjectSummary extends Subject, QuestionCounts {
  noteCount: number;
}

export interface NoteSummary extends Note, QuestionCounts {
  lastStudiedAt: Timestamp | null;
}

export interface NoteWithSubject {
  note: Note;
  subject: Subject;
}

/** The columns that a list needs to show and sort a question. */
export type QuestionSummary = Pick<
  Question,
  'id' | 'noteId' | 'thumbnailUri' | 'correctCount' | 'wrongCount' | 'lastStudiedAt' | 'createdAt'
>;

export interface QuestionWithOptions extends Question {
  /** Ordered by `index`; empty for a short-answer question. */
  options: ChoiceOption[];
}

export type OptionFields = Pick<ChoiceOption, 'label' | 'rect' | 'isCorrect'>;

export type QuestionAnswer =
  {type: 'short'; shortAnswer: string} | {type: 'choice'; options: OptionFields[]};

/** The content of a question's image files. The mask is a PNG and the others are JPEGs. */
export interface EncodedQuestionImage {
  imageBase64: string;
  originalBase64: string;
  thumbnailBase64: string;
  maskBase64: string | null;
  width: number;
  height: number;
  edits: ImageEdits;
}

export type QuestionImageUris = Pick<
  Question,
  'imageUri' | 'originalUri' | 'thumbnailUri' | 'maskUri'
>;

export type QuestionImageFields = QuestionImageUris &
  Pick<Question, 'imageWidth' | 'imageHeight' | 'imageEdits'>;

/** The undo entries of one user action. */
export interface UndoBatch extends Pick<UndoEntry, 'batchId' | 'kind' | 'expiresAt'> {
  questionCount: number;
}
