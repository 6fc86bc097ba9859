import {useEffect} from 'react';

import {useServiceContext} from '../context/ServiceProvider';
import {startSearchTextRecognition} from '../services/searchTextRecognition';

export function useSearchTextRecognition(): void {
  const context = useServiceContext();
  useEffect(() => startSearchTextRecognition(context), [context]);
}
