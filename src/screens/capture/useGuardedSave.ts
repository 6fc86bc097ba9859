import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';

import {confirmDiscard} from '../../components/overlay/dialogs';
import {useAsyncAction, type AsyncAction} from '../../components/useAsyncAction';

interface GuardedSave<Parameters extends unknown[]> {
  errorTitle: string;
  /** Whether leaving the screen would lose something, and so must ask first. */
  hasChanges: boolean;
  save(): Promise<void>;
  /** Leaves the screen after `save` has succeeded. */
  onSaved(...parameters: Parameters): void;
}

/** A save that runs at most once successfully, and that the screen cannot be left during. */
export function useGuardedSave<Parameters extends unknown[]>({
  errorTitle,
  hasChanges,
  save,
  onSaved,
}: GuardedSave<Parameters>): AsyncAction<Parameters> {
  const navigation = useNavigation();
  const isSavedRef = useRef(false);

  const action = useAsyncAction(errorTitle, async (...parameters: Parameters) => {
    if (!isSavedRef.current) {
      await save();
      isSavedRef.current = true;
      onSaved(...parameters);
    }
  });

  usePreventRemove(hasChanges || action.isRunning, async ({data}) => {
    if (isSavedRef.current || (!action.isRunning && (await confirmDiscardingChanges()))) {
      navigation.dispatch(data.action);
    }
  });

  return action;
}

function confirmDiscardingChanges(): Promise<boolean> {
  return confirmDiscard('Discard your changes?', 'The question stays as it was last saved.');
}
