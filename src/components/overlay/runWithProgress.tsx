import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {createStore, useStore, type StoreApi} from 'zustand';

import {closeOverlay, openOverlay} from '../../stores/overlayStore';
import {SPACING} from '../../theme/tokens';
import {ProgressBar} from '../ProgressBar';
import {Dialog} from './Dialog';

/** Blocks the screen with a progress dialog until `task` settles. `task` reports 0 to 1. */
export async function runWithProgress<Result>(
  title: string,
  task: (reportProgress: (fraction: number) => void) => Promise<Result>,
): Promise<Result> {
  const percentStore = createStore(() => 0);
  const overlayId = openOverlay(<ProgressDialog title={title} percentStore={percentStore} />);
  try {
    return await task(fraction => percentStore.setState(Math.round(fraction * 100)));
  } finally {
    closeOverlay(overlayId);
  }
}

interface ProgressDialogProps {
  title: string;
  percentStore: StoreApi<number>;
}

function ProgressDialog({title, percentStore}: ProgressDialogProps): ReactElement {
  const percent = useStore(percentStore);
  return (
    <Dialog title={title} message={`${percent}% · Keep Redoleaf open`} onDismiss={() => undefined}>
      <View style={styles.bar}>
        <ProgressBar label={title} fraction={percent / 100} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({bar: {paddingVertical: SPACING.sm}});
