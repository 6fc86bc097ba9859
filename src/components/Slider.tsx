import {useMemo, type ReactElement} from 'react';
import {View, type AccessibilityActionEvent} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {clampValue} from '../domain/clampValue';
import {createStyleHook} from '../theme/createStyleHook';
import {RADIUS, TOUCH_TARGET_SIZE} from '../theme/tokens';

const THUMB_SIZE = 20;
const ACCESSIBILITY_STEP = 0.1;
const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

interface SliderProps {
  label: string;
  /** 0 to 1. A drag writes it on the UI thread, without a React render. */
  position: SharedValue<number>;
  /** The last value passed to `onCommit`, which screen readers announce. */
  value: number;
  onCommit(value: number): void;
  disabled?: boolean;
}

export function Slider({
  label,
  position,
  value,
  onCommit,
  disabled = false,
}: SliderProps): ReactElement {
  const styles = useStyles();
  const travel = useSharedValue(1);

  const gesture = useMemo(() => {
    function moveThumb({x}: {x: number}) {
      'worklet';
      position.set(clampValue((x - THUMB_SIZE / 2) / travel.get(), 0, 1));
    }
    return Gesture.Pan()
      .enabled(!disabled)
      .minDistance(0)
      .onBegin(moveThumb)
      .onUpdate(moveThumb)
      .onFinalize(() => scheduleOnRN(onCommit, position.get()));
  }, [disabled, onCommit, position, travel]);

  const fillStyle = useAnimatedStyle(() => ({
    width: position.get() * travel.get() + THUMB_SIZE / 2,
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{translateX: position.get() * travel.get()}],
  }));

  function stepValue({nativeEvent}: AccessibilityActionEvent) {
    const step = nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP;
    const steppedValue = clampValue(value + step, 0, 1);
    position.set(steppedValue);
    onCommit(steppedValue);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-disabled={disabled}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(value * 100)}
        accessibilityActions={disabled ? [] : ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={stepValue}
        onLayout={({nativeEvent}) => travel.set(Math.max(1, nativeEvent.layout.width - THUMB_SIZE))}
        style={[styles.touchTarget, disabled && styles.disabled]}
      >
        <View style={styles.track}>
          <Animated.View style={[styles.fill, fillStyle]} />
        </View>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  touchTarget: {flex: 1, height: TOUCH_TARGET_SIZE, justifyContent: 'center'},
  disabled: {opacity: 0.38},
  track: {height: 4, borderRadius: 2, backgroundColor: colors.border},
  fill: {height: 4, borderRadius: 2, backgroundColor: colors.primary},
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
}));
