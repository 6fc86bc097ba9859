import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {createStore, useStore, type StoreApi} from 'zustand';

import {closeOverlay, openOverlay} from '../../stores/overlayStore';
import {useTheme} from '../../theme/ThemeProvider';
import {SPACING} from '../../theme/tokens';
import {ProgressBar} from '../ProgressBar';
import {Dialog} from './Dialog';

/**
 * Blocks the screen with a progress dialog until `task` settles. It shows a spinner until `task`
 * reports a fraction from 0 to 1.
 */
export async function runWithProgress<Result>(
  title: string,
  task: (reportProgress: (fraction: number) => void) => Promise<Result>,
): Promise<Result> {
  const percentStore = createStore<number | null>(() => null);
  const overlayId = openOverlay(<ProgressDialog title={title} percentStore={percentStore} />);
  try {
    return await task(fraction => percentStore.setState(Math.round(fraction * 100)));
  } finally {
    closeOverlay(overlayId);
  }
}

interface ProgressDialogProps {
  title: string;
  percentStore: StoreApi<number | null>;
}

function ProgressDialog({title, percentStore}: ProgressDialogProps): ReactElement {
  const percent = useStore(percentStore);
  const {colors} = useTheme();
  const message = percent === null ? 'Keep Redoleaf open' : `${percent}% · Keep Redoleaf open`;
  return (
    <Dialog title={title} message={message} onDismiss={() => undefined}>
      <View style={styles.bar}>
        {percent === null ? (
          <ActivityIndicator color={colors.primary} />
        ) : (
          <ProgressBar label={title} fraction={percent / 100} />
        )}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({bar: {height: SPACING.xl, justifyContent: 'center'}});
