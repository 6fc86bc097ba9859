import type {NoteSummary} from '../types/library';
import type {NoteSortOrder} from '../types/settings';
import {getReviewCount} from './questionCounts';

type NoteComparator = (first: NoteSummary, second: NoteSummary) => number;

// `numeric` puts "Chapter 2" before "Chapter 10".
const TITLE_COLLATOR = new Intl.Collator(undefined, {numeric: true});

const COMPARATORS: Record<NoteSortOrder, NoteComparator> = {
  recent: (first, second) => getLastActivityTime(second) - getLastActivityTime(first),
  name: (first, second) => TITLE_COLLATOR.compare(first.title, second.title),
  mostToReview: (first, second) => getReviewCount(second) - getReviewCount(first),
};

function getLastActivityTime(note: NoteSummary): number {
  return Math.max(note.updatedAt, note.lastStudiedAt ?? 0);
}

/** Notes that are equal in `order` are sorted by name. */
export function sortNotes(notes: readonly NoteSummary[], order: NoteSortOrder): NoteSummary[] {
  return [...notes].sort(
    (first, second) => COMPARATORS[order](first, second) || COMPARATORS.name(first, second),
  );
}
