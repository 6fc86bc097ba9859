import type {ReactElement} from 'react';

import {describeError} from '../domain/UserError';
import {EmptyState} from './EmptyState';

interface ErrorStateProps {
  title: string;
  error: unknown;
  onRetry(): void;
}

export function ErrorState({title, error, onRetry}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon="priority-high"
      tone="error"
      title={title}
      message={describeError(error)}
      action={{title: 'Try again', icon: 'refresh', onPress: onRetry}}
    />
  );
}
