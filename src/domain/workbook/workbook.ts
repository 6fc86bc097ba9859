import type {ChoiceOption, Question} from '../../types/entities';

export const MAX_WORKBOOK_QUESTION_COUNT = 200;

/** How much blank paper follows each question. */
export type WorkingSpace = 'none' | 'some' | 'more';

export interface WorkbookQuestion extends Pick<
  Question,
  'imageUri' | 'imageWidth' | 'imageHeight' | 'shortAnswer'
> {
  /** In the order of their numbers. Empty for a short-answer question. */
  options: readonly Pick<ChoiceOption, 'label' | 'rect' | 'isCorrect'>[];
}

export interface Workbook {
  title: string;
  /** In print order. */
  questions: WorkbookQuestion[];
  workingSpace: WorkingSpace;
}

/** Returns at least two digits, which sets the number apart from the one printed in the image. */
export function formatQuestionNumber(questionNumber: number): string {
  return String(questionNumber).padStart(2, '0');
}
