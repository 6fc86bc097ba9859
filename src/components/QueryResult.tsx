import type {ReactNode} from 'react';

import type {LiveQuery} from '../context/useLiveQuery';
import {ErrorState} from './ErrorState';
import {LoadingState} from './LoadingState';

interface QueryResultProps<Data> {
  query: LiveQuery<Data>;
  children(data: Data): ReactNode;
}

/** Renders the loading and error states of `query`, and `children` once it has data. */
export function QueryResult<Data>({query, children}: QueryResultProps<Data>): ReactNode {
  if (query.error !== null) {
    return <ErrorState title="Couldn’t load this" error={query.error} onRetry={query.reload} />;
  }
  return query.data === undefined ? <LoadingState /> : children(query.data);
}
