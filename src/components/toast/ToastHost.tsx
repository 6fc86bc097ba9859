import {useEffect, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {dismissToast, useToastStore} from '../../stores/toastStore';
import {SPACING} from '../../theme/tokens';
import {Toast} from './Toast';

const TOAST_DURATION_MS = 5000;

/** Stacks the store's toast, and those in `children`, above the focused screen's footer. */
export function ToastHost({children}: {children?: ReactNode}): ReactElement {
  const {toast, footerHeight} = useToastStore();
  return (
    <View style={[styles.stack, {bottom: footerHeight + SPACING.md}]}>
      {toast && <TimedToast key={toast.id} message={toast.message} />}
      {children}
    </View>
  );
}

function TimedToast({message}: {message: string}): ReactElement {
  useEffect(() => {
    const timer = setTimeout(dismissToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return <Toast message={message} />;
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
