import {MASTERY_CORRECT_COUNT} from '../mastery';

/** Inclusive. The highest step stands for that count and every count above it. */
export interface CorrectCountRange {
  min: number;
  max: number;
}

export const HIGHEST_STEP = MASTERY_CORRECT_COUNT;

export const FULL_RANGE: CorrectCountRange = {min: 0, max: HIGHEST_STEP};

export function filterByCorrectCount<Item extends {correctCount: number}>(
  questions: readonly Item[],
  {min, max}: CorrectCountRange,
): Item[] {
  return questions.filter(({correctCount}) => {
    const step = Math.min(correctCount, HIGHEST_STEP);
    return step >= min && step <= max;
  });
}

/**
 * Returns the range after a tap on `step`. A step outside extends the range, a step inside becomes
 * its maximum, and a tap on either end selects that step alone.
 */
export function selectStep({min, max}: CorrectCountRange, step: number): CorrectCountRange {
  if (step === min || step === max) {
    return {min: step, max: step};
  }
  return step < min ? {min: step, max} : {min, max: step};
}

/** Returns the end of the range that stays fixed in a drag from `step`: the farther one. */
export function getAnchorStep({min, max}: CorrectCountRange, step: number): number {
  return Math.abs(step - min) < Math.abs(step - max) ? max : min;
}

export function createRange(anchorStep: number, step: number): CorrectCountRange {
  return {min: Math.min(anchorStep, step), max: Math.max(anchorStep, step)};
}

export function formatStep(step: number): string {
  return step === HIGHEST_STEP ? `${step}+` : String(step);
}

export function formatRange({min, max}: CorrectCountRange): string {
  return min === max ? `Only ${formatStep(min)}` : `${formatStep(min)} to ${formatStep(max)}`;
}
