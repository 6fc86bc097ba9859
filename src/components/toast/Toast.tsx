import {useEffect, type ReactElement} from 'react';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';

import {createStyleHook} from '../../theme/createStyleHook';
import {
  FLOATING_SHADOW,
  MOTION_DURATION_MS,
  RADIUS,
  SPACING,
  TOUCH_TARGET_SIZE,
} from '../../theme/tokens';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {useAnnouncement} from '../useAnnouncement';

interface ToastProps {
  message: string;
  action?: {label: string; onPress(): void};
}

export function Toast({message, action}: ToastProps): ReactElement {
  const styles = useStyles();
  const progress = useSharedValue(0);
  const appearStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{translateY: (1 - progress.get()) * SPACING.lg}],
  }));

  useEffect(() => progress.set(withTiming(1, {duration: MOTION_DURATION_MS})), [progress]);
  useAnnouncement(message);

  return (
    <Animated.View role="status" style={[styles.toast, appearStyle]}>
      <Text color="inverseText" maxFontSizeMultiplier={1.5} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label" color="inversePrimary" maxFontSizeMultiplier={1.5}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.button,
    backgroundColor: colors.inverseSurface,
    boxShadow: FLOATING_SHADOW,
  },
  message: {flex: 1, paddingHorizontal: SPACING.lg, paddingVertical: 14},
  action: {justifyContent: 'center', minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: SPACING.lg},
}));
