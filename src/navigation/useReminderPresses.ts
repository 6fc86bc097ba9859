import {CommonActions, type NavigationContainerRef} from '@react-navigation/native';
import {useEffect} from 'react';

import {useServiceContext} from '../context/ServiceProvider';
import {closeOverlay, useOverlayStore} from '../stores/overlayStore';
import type {RootStackParamList} from './types';

type Navigation = NavigationContainerRef<RootStackParamList>;

/** Replaces any open Study screen. Other screens stay mounted beneath, with their unsaved work. */
function openStudyAll(navigation: Navigation): void {
  if (navigation.getCurrentRoute()?.name === 'Study') {
    // An open menu would act on a question that is no longer shown.
    useOverlayStore.getState().overlays.forEach(overlay => closeOverlay(overlay.id));
  }
  navigation.dispatch(state => {
    const keptRoutes = state.routes.filter(route => route.name !== 'Study');
    return CommonActions.reset({
      index: keptRoutes.length,
      routes: [
        ...keptRoutes.map(({key, name, params}) => ({key, name, params})),
        {name: 'Study', params: {scope: {kind: 'all'}}},
      ],
    });
  });
}

/** Opens "Study all" when a reminder is tapped. `navigation` is null until the navigator is ready. */
export function useReminderPresses(navigation: Navigation | null): void {
  const {reminderScheduler} = useServiceContext();
  useEffect(() => {
    if (navigation === null) {
      return undefined;
    }
    return reminderScheduler.subscribeToPresses(() => openStudyAll(navigation));
  }, [navigation, reminderScheduler]);
}
