import {useEffect, useState, type ReactElement} from 'react';

import {EmptyState} from '../../components/EmptyState';
import {Header} from '../../components/Header';
import {QueryResult} from '../../components/QueryResult';
import {Screen} from '../../components/Screen';
import {useServiceContext} from '../../context/ServiceProvider';
import type {ScreenProps} from '../../navigation/types';
import {loadStudyStart, type StudyStart} from '../../services/study';
import {SessionView} from './SessionView';

export function StudyScreen({navigation, route}: ScreenProps<'Study'>): ReactElement {
  const context = useServiceContext();
  const {scope} = route.params;
  // Not a live query: the order is fixed when the session starts.
  const [start, setStart] = useState<StudyStart>();
  const [error, setError] = useState<unknown>(null);
  const shouldLoad = start === undefined && error === null;

  useEffect(() => {
    if (shouldLoad) {
      loadStudyStart(context, scope).then(setStart, setError);
    }
  }, [context, scope, shouldLoad]);

  if (start && start.plan.unmasteredIds.length + start.plan.masteredIds.length > 0) {
    return <SessionView {...start} onExit={() => navigation.goBack()} />;
  }
  return (
    <Screen header={<Header title="Study" exitKind="close" />}>
      <QueryResult query={{data: start, error, reload: () => setError(null)}}>
        {() => (
          <EmptyState
            icon="photo-camera"
            title="Nothing to study yet"
            message="Add a question that you missed to a note, and it will be waiting here."
            action={{title: 'Go back', onPress: () => navigation.goBack()}}
          />
        )}
      </QueryResult>
    </Screen>
  );
}
