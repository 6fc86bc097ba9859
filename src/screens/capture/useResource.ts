import {useCallback, useEffect, useState} from 'react';

import {useServiceContext} from '../../context/ServiceProvider';
import type {LiveQuery} from '../../context/useLiveQuery';
import type {ServiceContext} from '../../services/ServiceContext';

/**
 * Runs the service `open` once, unlike `useLiveQuery`, so that a commit resets no editor. `dispose`
 * frees the result on unmount. Both must be module-level functions, and `id` must not change.
 */
export function useResource<Resource>(
  open: (context: ServiceContext, id: string) => Promise<Resource>,
  id: string,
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
    const opening = open(context, id);
    opening.then(setData, setError);
    return () => {
      opening.then(dispose, () => undefined);
    };
  }, [context, open, id, dispose, hasFailed]);

  return {data, error, reload};
}
