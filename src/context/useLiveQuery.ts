import {useCallback, useEffect, useState} from 'react';

import type {ServiceContext} from '../services/ServiceContext';
import {useServiceContext} from './ServiceProvider';
import {subscribeToForeground} from './subscribeToForeground';

interface QueryState<Data> {
  /** Undefined until the first load; afterwards the last loaded value. */
  data: Data | undefined;
  /** The failure of the last load, or null. */
  error: unknown;
}

export interface LiveQuery<Data> extends QueryState<Data> {
  reload(): void;
}

/**
 * Runs the service `load`, and again after each commit and each return to the foreground.
 * `load` must be a module-level function, and `parameters` must be JSON values.
 */
export function useLiveQuery<Data, Parameters extends unknown[]>(
  load: (context: ServiceContext, ...parameters: Parameters) => Promise<Data>,
  ...parameters: Parameters
): LiveQuery<Data> {
  const context = useServiceContext();
  const [state, setState] = useState<QueryState<Data>>({data: undefined, error: null});
  const [reloadCount, setReloadCount] = useState(0);
  const reload = useCallback(() => setReloadCount(count => count + 1), []);
  const serializedParameters = JSON.stringify(parameters);

  useEffect(() => context.database.subscribeToCommits(reload), [context, reload]);
  useEffect(() => subscribeToForeground(reload), [reload]);

  useEffect(() => {
    let isCurrent = true;
    load(context, ...(JSON.parse(serializedParameters) as Parameters)).then(
      data => isCurrent && setState({data, error: null}),
      error => isCurrent && setState(({data}) => ({data, error})),
    );
    return () => {
      isCurrent = false;
    };
  }, [context, load, serializedParameters, reloadCount]);

  return {...state, reload};
}
