import type {ReactElement, ReactNode} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';

import {createStyleHook} from '../../theme/createStyleHook';
import {RADIUS, SPACING} from '../../theme/tokens';
import {Text} from '../Text';
import {useBottomInset} from '../useBottomInset';
import {Backdrop} from './Backdrop';
import {useOverlay} from './OverlayHost';

const DISMISS_DRAG_DISTANCE = 64;

interface SheetProps {
  title: string;
  /** Scrolls when it does not fit. It has no horizontal padding, so that rows reach the edges. */
  children: ReactNode;
  /** Stays visible below the content, above the keyboard. */
  footer?: ReactNode;
  /** Replaces the default of closing, for a form that asks before it discards input. */
  onDismiss?(): void;
}

export function Sheet({title, children, footer, onDismiss}: SheetProps): ReactElement {
  const styles = useStyles();
  const {progress, close} = useOverlay();
  const dismiss = onDismiss ?? close;
  const paddingTop = useSafeAreaInsets().top + SPACING.lg;
  const paddingBottom = Math.max(useBottomInset(), SPACING.md);
  const height = useSharedValue(useWindowDimensions().height);
  const dragOffset = useSharedValue(0);

  const dragGesture = Gesture.Pan()
    .onUpdate(({translationY}) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({translationY}) => {
      if (translationY > DISMISS_DRAG_DISTANCE) {
        scheduleOnRN(dismiss);
      }
      dragOffset.set(withTiming(0));
    });
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{translateY: (1 - progress.get()) * height.get() + dragOffset.get()}],
  }));

  return (
    <View style={[styles.frame, {paddingTop}]}>
      <Backdrop onDismiss={dismiss} />
      <Animated.View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={dismiss}
        onLayout={({nativeEvent}) => height.set(nativeEvent.layout.height)}
        style={[styles.sheet, {paddingBottom}, slideStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.heading}>
            <View style={styles.handle} />
            <Text role="heading" variant="header" numberOfLines={2} maxFontSizeMultiplier={1.4}>
              {title}
            </Text>
          </View>
        </GestureDetector>
        <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>
        {!!footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  frame: {flex: 1, justifyContent: 'flex-end', overflow: 'hidden'},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  heading: {gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm},
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.border,
  },
  footer: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.md},
}));
