import type {NormalizedRect} from './geometry';
import type {ImageEdits} from './imageEdits';

/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

/** A local calendar day, `YYYY-MM-DD`. */
export type Day = string;

export const SUBJECT_COLOR_KEYS = [
  'blue',
  'green',
  'orange',
  'purple',
  'red',
  'teal',
  'pink',
  'slate',
] as const;
export type SubjectColorKey = (typeof SUBJECT_COLOR_KEYS)[number];

export const SUBJECT_ICON_KEYS = [
  'book',
  'mathematics',
  'biology',
  'chemistry',
  'physics',
  'language',
  'history',
  'geography',
  'computing',
  'economics',
  'law',
  'medicine',
  'psychology',
  'art',
  'music',
  'exam',
] as const;
export type SubjectIconKey = (typeof SUBJECT_ICON_KEYS)[number];

export interface Subject {
  id: string;
  name: string;
  colorKey: SubjectColorKey;
  iconKey: SubjectIconKey;
  sortIndex: number;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface Note {
  id: string;
  subjectId: string;
  title: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export type QuestionType = 'short' | 'choice';

/**
 * The `…Uri` fields hold paths relative to `FileStorage.dataDirectory`, because iOS changes the
 * absolute path on update.
 */
export interface Question {
  id: string;
  noteId: string;
  imageUri: string;
  /** The uncleaned crop. */
  originalUri: string;
  thumbnailUri: string;
  /** The segmentation mask; null when the model did not run. */
  maskUri: string | null;
  imageWidth: number;
  imageHeight: number;
  imageEdits: ImageEdits;
  /** Recognized text of the cleaned image; null until recognition has run. */
  searchText: string | null;
  type: QuestionType;
  shortAnswer: string | null;
  correctCount: number;
  wrongCount: number;
  lastStudiedAt: Timestamp | null;
  createdAt: Timestamp;
  deletedAt: Timestamp | null;
}

export interface ChoiceOption {
  id: string;
  questionId: string;
  index: number;
  label: string;
  rect: NormalizedRect;
  isCorrect: boolean;
}

export interface Attempt {
  id: string;
  questionId: string;
  noteId: string;
  correct: boolean;
  at: Timestamp;
  day: Day;
}

export interface UndoEntry {
  id: string;
  /** Shared by the entries of one bulk action, which has one Undo. */
  batchId: string;
  kind: 'reset' | 'delete';
  questionId: string;
  previousCorrectCount: number;
  previousWrongCount: number;
  expiresAt: Timestamp;
}

export interface ReminderState {
  enabled: boolean;
  completionCount: number;
  isComplete: boolean;
  completedDay: Day | null;
  nextRepeatAt: Timestamp | null;
  scheduledIds: string[];
  hasRequestedPermission: boolean;
}

/** The questions that a study session or a workbook draws on. */
export type QuestionScope =
  | {kind: 'all'}
  | {kind: 'subject'; subjectId: string}
  | {kind: 'note'; noteId: string}
  | {kind: 'selection'; noteId: string; questionIds: string[]};

/** What a captured image becomes. */
export type CaptureTarget =
  {kind: 'newQuestion'; noteId: string} | {kind: 'replaceImage'; questionId: string};
