import type {AttemptCounts} from '../types/studyRecord';

export function sumAttemptCounts(totals: readonly AttemptCounts[]): AttemptCounts {
  return {
    correctCount: totals.reduce((sum, total) => sum + total.correctCount, 0),
    missedCount: totals.reduce((sum, total) => sum + total.missedCount, 0),
  };
}

export function getSolvedCount({correctCount, missedCount}: AttemptCounts): number {
  return correctCount + missedCount;
}

/** Rounds down, so that "100%" means no miss. `counts` must hold at least one attempt. */
export function formatAccuracy(counts: AttemptCounts): string {
  return `${Math.floor((100 * counts.correctCount) / getSolvedCount(counts))}%`;
}

/** Returns "8 correct, 2 missed". */
export function formatAttemptCounts({correctCount, missedCount}: AttemptCounts): string {
  return `${correctCount} correct, ${missedCount} missed`;
}
