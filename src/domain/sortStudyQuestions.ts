import type {Question} from '../types/entities';
import {isMastered} from './mastery';

type SortableQuestion = Pick<
  Question,
  'id' | 'correctCount' | 'wrongCount' | 'lastStudiedAt' | 'createdAt'
>;

/**
 * Returns `questions` in study order: the unmastered ones by fewest correct answers, most wrong
 * answers and age, then the mastered ones from the least recently studied. `id` breaks ties.
 */
export function sortStudyQuestions<Item extends SortableQuestion>(
  questions: readonly Item[],
): Item[] {
  const unmastered = questions.filter(question => !isMastered(question)).sort(compareUnmastered);
  const mastered = questions.filter(isMastered).sort(compareMastered);
  return unmastered.concat(mastered);
}

function compareUnmastered(first: SortableQuestion, second: SortableQuestion): number {
  return (
    first.correctCount - second.correctCount ||
    second.wrongCount - first.wrongCount ||
    first.createdAt - second.createdAt ||
    compareIds(first, second)
  );
}

function compareMastered(first: SortableQuestion, second: SortableQuestion): number {
  return (first.lastStudiedAt ?? 0) - (second.lastStudiedAt ?? 0) || compareIds(first, second);
}

function compareIds(first: SortableQuestion, second: SortableQuestion): number {
  return first.id < second.id ? -1 : 1;
}
