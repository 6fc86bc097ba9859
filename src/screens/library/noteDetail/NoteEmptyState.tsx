import type {ReactElement} from 'react';

import {EmptyState} from '../../../components/EmptyState';
import {MASTERY_CORRECT_COUNT} from '../../../domain/mastery';
import type {QuestionFilter} from './QuestionFilterChips';

interface NoteEmptyStateProps {
  /** The filter that leaves no question; `all` for an empty note. */
  filter: QuestionFilter;
  onAddQuestion(): void;
  onShowAll(): void;
}

export function NoteEmptyState({
  filter,
  onAddQuestion,
  onShowAll,
}: NoteEmptyStateProps): ReactElement {
  const showAllAction = {title: 'Show all', variant: 'tonal', onPress: onShowAll} as const;
  switch (filter) {
    case 'all':
      return (
        <EmptyState
          icon="photo-camera"
          title="No questions yet"
          message="Photograph a question you missed, and Redoleaf cleans it up for another try."
          action={{title: 'Add Question', icon: 'add-a-photo', onPress: onAddQuestion}}
        />
      );
    case 'toReview':
      return (
        <EmptyState
          icon="check"
          tone="success"
          title="Nothing left to review"
          message="You have mastered every question in this note."
          action={showAllAction}
        />
      );
    case 'mastered':
      return (
        <EmptyState
          icon="verified"
          title="None mastered yet"
          message={`Answer a question correctly ${MASTERY_CORRECT_COUNT} times to master it.`}
          action={showAllAction}
        />
      );
  }
}
