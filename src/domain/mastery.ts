export const MASTERY_CORRECT_COUNT = 7;

export const MASTERY_DIVIDER_MESSAGE = 'The questions below are ones you have studied enough.';

export function isMastered(question: {correctCount: number}): boolean {
  return question.correctCount >= MASTERY_CORRECT_COUNT;
}
