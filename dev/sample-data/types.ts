import type {SubjectFields} from '../../src/types/library';

export type FigureName = 'triangle' | 'enzymeGraph';

export interface SampleQuestion {
  /** The number printed on the exam paper. */
  number: number;
  text: string;
  /** With `options`, the text of the correct option. */
  answer: string;
  options?: string[];
  figure?: FigureName;
}

export interface SampleNote {
  title: string;
  /** The age of the note's latest attempt. */
  daysSinceStudied: number;
  /** One for each question. */
  correctCounts: number[];
  questions: SampleQuestion[];
}

export interface SampleSubject extends SubjectFields {
  notes: SampleNote[];
}
