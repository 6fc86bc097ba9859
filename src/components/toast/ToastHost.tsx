import {useEffect, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {dismissToast, useToastStore, type ToastMessage} from '../../stores/toastStore';
import {SPACING} from '../../theme/tokens';
import {Toast} from './Toast';

const TOAST_DURATION_MS = 5000;

/** Stacks the store's toasts, and those in `children`, above the focused screen's footer. */
export function ToastHost({children}: {children?: ReactNode}): ReactElement {
  const {toasts, footerHeight} = useToastStore();
  return (
    <View style={[styles.stack, {bottom: footerHeight + SPACING.md}]}>
      {toasts.map(toast => (
        <TimedToast key={toast.id} {...toast} />
      ))}
      {children}
    </View>
  );
}

function TimedToast({id, message, action}: ToastMessage): ReactElement {
  useEffect(() => {
    const timer = setTimeout(() => dismissToast(id), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [id]);

  function runAction() {
    dismissToast(id);
    action?.onPress();
  }

  return <Toast message={message} action={action && {label: action.label, onPress: runAction}} />;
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
