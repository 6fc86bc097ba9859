import {format} from 'date-fns/format';
import {useState, type ReactElement} from 'react';

import {Icon} from '../../../components/Icon';
import {ListCard} from '../../../components/ListCard';
import {ListRow} from '../../../components/ListRow';
import {useServiceContext} from '../../../context/ServiceProvider';
import {capitalize} from '../../../domain/capitalize';
import {formatRelativeDay, getDay} from '../../../domain/days';
import type {Attempt, Day, Timestamp} from '../../../types/entities';

const COLLAPSED_ATTEMPT_COUNT = 5;

interface AttemptHistoryProps {
  /** Newest first. */
  attempts: Attempt[];
  createdAt: Timestamp;
}

export function AttemptHistory({attempts, createdAt}: AttemptHistoryProps): ReactElement {
  const today = getDay(useServiceContext().clock.getTime());
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleAttempts = isExpanded ? attempts : attempts.slice(0, COLLAPSED_ATTEMPT_COUNT);

  function formatTime(day: Day, time: Timestamp) {
    return `${capitalize(formatRelativeDay(day, today))}, ${format(time, 'HH:mm')}`;
  }

  return (
    <ListCard>
      {visibleAttempts.map(({id, correct, day, at}) => (
        <ListRow
          key={id}
          title={correct ? 'Correct' : 'Missed'}
          leading={
            <Icon
              name={correct ? 'check-circle' : 'cancel'}
              color={correct ? 'success' : 'error'}
            />
          }
          subtitle={formatTime(day, at)}
        />
      ))}
      {visibleAttempts.length < attempts.length && (
        <ListRow
          title={`Show all ${attempts.length} attempts`}
          titleColor="primary"
          leading={<Icon name="expand-more" color="primary" />}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <ListRow
        title="Added"
        leading={<Icon name="add-circle-outline" color="secondaryText" />}
        subtitle={formatTime(getDay(createdAt), createdAt)}
      />
    </ListCard>
  );
}
