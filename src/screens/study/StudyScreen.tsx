import type {ReactElement} from 'react';

import {EmptyState} from '../../components/EmptyState';
import {Header} from '../../components/Header';
import {QueryResult} from '../../components/QueryResult';
import {Screen} from '../../components/Screen';
import {useResource} from '../../context/useResource';
import type {ScreenProps} from '../../navigation/types';
import {loadStudyStart} from '../../services/study';
import {SessionView} from './SessionView';

export function StudyScreen({navigation, route}: ScreenProps<'Study'>): ReactElement {
  // Not a live query: the order is fixed when the session starts.
  const query = useResource(loadStudyStart, route.params.scope);
  const start = query.data;

  if (start && start.plan.unmasteredIds.length + start.plan.masteredIds.length > 0) {
    return <SessionView {...start} onExit={() => navigation.goBack()} />;
  }
  return (
    <Screen header={<Header title="Study" exitKind="close" />}>
      <QueryResult query={query}>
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
