import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import {useLiveQuery, type LiveQuery} from '../../../context/useLiveQuery';
import type {ServiceContext} from '../../../services/ServiceContext';

/**
 * The live query of a screen about one entity, for which `load` returns null once it is deleted.
 * The screen then closes, and keeps the last data during its exit animation.
 */
export function useEntityQuery<Data>(
  load: (context: ServiceContext, id: string) => Promise<Data | null>,
  id: string,
): LiveQuery<Data> {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const query = useLiveQuery(load, id);
  const [lastData, setLastData] = useState<Data>();
  if (query.data && query.data !== lastData) {
    setLastData(query.data);
  }

  const isDeleted = query.data === null;
  useEffect(() => {
    if (isDeleted && isFocused) {
      navigation.goBack();
    }
  }, [isDeleted, isFocused, navigation]);

  return {...query, data: query.data ?? lastData};
}
