import type {ReactElement} from 'react';

import {formatCount} from '../../../domain/formatCount';
import {getReviewCount} from '../../../domain/questionCounts';
import type {SubjectSummary} from '../../../types/library';
import {SummaryCard} from '../shared/SummaryCard';

interface SubjectCardProps {
  subject: SubjectSummary;
  onPress(): void;
  onLongPress(): void;
}

export function SubjectCard({subject, ...pressHandlers}: SubjectCardProps): ReactElement {
  const {noteCount, questionCount} = subject;
  const reviewCount = getReviewCount(subject);
  const badge =
    reviewCount > 0
      ? ({label: `${reviewCount.toLocaleString('en-GB')} to review`, tone: 'primary'} as const)
      : ({label: 'All mastered', tone: 'success'} as const);

  return (
    <SummaryCard
      subject={subject}
      title={subject.name}
      captions={[`${formatCount(noteCount, 'note')} · ${formatCount(questionCount, 'question')}`]}
      counts={subject}
      badge={questionCount > 0 ? badge : undefined}
      {...pressHandlers}
    />
  );
}
