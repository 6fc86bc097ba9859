import type {ReactElement} from 'react';

import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';

export function SubjectsScreen(): ReactElement {
  return (
    <Screen header={null}>
      <EmptyState
        icon="add"
        title="Add your first subject"
        message="Photograph the questions you missed and redo them until they stick."
      />
    </Screen>
  );
}
