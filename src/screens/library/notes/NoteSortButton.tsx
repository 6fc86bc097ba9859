import type {ReactElement} from 'react';

import {showChoiceMenu} from '../../../components/overlay/menus';
import {useAsyncAction} from '../../../components/useAsyncAction';
import {useServiceContext} from '../../../context/ServiceProvider';
import {saveSettings} from '../../../services/settings';
import {NOTE_SORT_ORDERS, type NoteSortOrder} from '../../../types/settings';
import {SectionAction} from '../shared/SectionAction';

const SORT_LABELS: Record<NoteSortOrder, string> = {
  recent: 'Recent',
  name: 'Name',
  mostToReview: 'Most to review',
};

export function NoteSortButton({sortOrder}: {sortOrder: NoteSortOrder}): ReactElement {
  const context = useServiceContext();
  const saveSortOrder = useAsyncAction('Couldn’t sort', (noteSortOrder: NoteSortOrder) =>
    saveSettings(context, {noteSortOrder}),
  );
  return (
    <SectionAction
      icon="sort"
      title={SORT_LABELS[sortOrder]}
      label={`Sort notes: ${SORT_LABELS[sortOrder]}`}
      onPress={() =>
        showChoiceMenu({
          title: 'Sort notes by',
          options: NOTE_SORT_ORDERS.map(value => ({value, label: SORT_LABELS[value]})),
          selectedValue: sortOrder,
          onSelect: saveSortOrder.run,
        })
      }
    />
  );
}
