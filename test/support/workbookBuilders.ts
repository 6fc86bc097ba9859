import type {Workbook, WorkbookQuestion} from '../../src/domain/workbook/workbook';
import type {NormalizedRect} from '../../src/types/geometry';

export function buildWorkbookQuestion(fields: Partial<WorkbookQuestion> = {}): WorkbookQuestion {
  return {
    imageUri: 'images/question.jpg',
    imageWidth: 1200,
    imageHeight: 600,
    shortAnswer: 'Mitochondria',
    options: [],
    ...fields,
  };
}

/** Option `index` has the label `labels[index]`, and is a horizontal band unless `rects` has it. */
export function buildChoiceQuestion(
  labels: string[],
  correctIndex: number,
  rects: NormalizedRect[] = [],
): WorkbookQuestion {
  return buildWorkbookQuestion({
    shortAnswer: null,
    options: labels.map((label, index) => ({
      label,
      rect: rects[index] ?? {x: 0, y: index / labels.length, w: 1, h: 1 / labels.length},
      isCorrect: index === correctIndex,
    })),
  });
}

export function buildWorkbook(
  questions: WorkbookQuestion[],
  fields: Partial<Workbook> = {},
): Workbook {
  return {title: 'Biology · Midterm', questions, workingSpace: 'some', ...fields};
}
