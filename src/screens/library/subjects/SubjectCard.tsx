import type {ReactElement} from 'react';

import {Badge} from '../../../components/Badge';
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
  const status =
    reviewCount > 0 ? `${reviewCount.toLocaleString('en-GB')} to review` : 'All mastered';
  const badgeProps = questionCount > 0 && {
    trailing: <Badge label={status} tone={reviewCount > 0 ? 'primary' : 'success'} />,
    trailingLabel: status,
  };

  return (
    <SummaryCard
      subject={subject}
      title={subject.name}
      captions={[`${formatCount(noteCount, 'note')} · ${formatCount(questionCount, 'question')}`]}
      counts={subject}
      {...badgeProps}
      {...pressHandlers}
    />
  );
}
