import {useCallback, useEffect, useState} from 'react';

import type {ServiceContext} from '../services/ServiceContext';
import {useServiceContext} from './ServiceProvider';
import type {LiveQuery} from './useLiveQuery';

/**
 * Runs the service `open` once, unlike `useLiveQuery`, so that a commit changes nothing on screen.
 * `dispose` frees the result on unmount. Both must be module-level functions, and `parameter` must
 * keep its identity.
 */
export function useResource<Resource, Parameter>(
  open: (context: ServiceContext, parameter: Parameter) => Promise<Resource>,
  parameter: Parameter,
  dispose?: (resource: Resource) => void,
): LiveQuery<Resource> {
  const context = useServiceContext();
  const [data, setData] = useState<Resource>();
  const [error, setError] = useState<unknown>(null);
  const reload = useCallback(() => setError(null), []);
  const hasFailed = error !== null;

  useEffect(() => {
    if (hasFailed) {
      return undefined;
    }
    const opening = open(context, parameter);
    opening.then(setData, setError);
    return () => {
      opening.then(dispose, () => undefined);
    };
  }, [context, open, parameter, dispose, hasFailed]);

  return {data, error, reload};
}
