import type {QuestionCounts} from '../types/library';

export function getReviewCount({questionCount, masteredCount}: QuestionCounts): number {
  return questionCount - masteredCount;
}

export function sumQuestionCounts(items: readonly QuestionCounts[]): QuestionCounts {
  return {
    questionCount: items.reduce((sum, item) => sum + item.questionCount, 0),
    masteredCount: items.reduce((sum, item) => sum + item.masteredCount, 0),
  };
}
