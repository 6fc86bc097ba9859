import {useEffect, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import {Icon} from '../../components/Icon';
import {SUBJECT_COLORS} from '../../theme/subjectStyles';
import {useTheme} from '../../theme/ThemeProvider';
import {RADIUS} from '../../theme/tokens';

const BURST_DURATION_MS = 1100;
const PARTICLE_COUNT = 18;
// The trophy is at the left edge of the footer, so the leaves fan up and to the right.
const FIRST_ANGLE_DEGREES = -98;
const FAN_DEGREES = 76;
const PARTICLE_COLOR_KEYS = ['green', 'orange', 'blue', 'pink'] as const;

/** A trophy that pops in and scatters small leaves. With reduced motion it only appears. */
export function MasteryBurst({size}: {size: number}): ReactElement {
  const {colors} = useTheme();
  const progress = useSharedValue(0);
  const popStyle = useAnimatedStyle(() => ({
    transform: [{scale: interpolate(progress.get(), [0, 0.5, 1], [0.4, 1.3, 1])}],
  }));
  useEffect(() => {
    progress.set(withTiming(1, {duration: BURST_DURATION_MS, easing: Easing.out(Easing.cubic)}));
  }, [progress]);

  return (
    <View aria-hidden style={styles.centered}>
      {Array.from({length: PARTICLE_COUNT}, (_, index) => (
        <Particle key={index} index={index} progress={progress} />
      ))}
      <Animated.View
        style={[
          styles.centered,
          {width: size, height: size, borderRadius: RADIUS.pill, backgroundColor: colors.success},
          popStyle,
        ]}
      >
        <Icon name="emoji-events" size={size * 0.62} color="card" />
      </Animated.View>
    </View>
  );
}

function Particle({index, progress}: {index: number; progress: SharedValue<number>}): ReactElement {
  const {scheme} = useTheme();
  const colorKey = PARTICLE_COLOR_KEYS[index % PARTICLE_COLOR_KEYS.length] ?? 'green';
  const angle = FIRST_ANGLE_DEGREES + (index / (PARTICLE_COUNT - 1)) * FAN_DEGREES;
  const distance = 80 + (index % 3) * 55;
  const flightStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.85, 1], [1, 1, 0]),
    transform: [{rotate: `${angle}deg`}, {translateX: progress.get() * distance}],
  }));
  return (
    <Animated.View
      style={[styles.particle, {backgroundColor: SUBJECT_COLORS[colorKey][scheme]}, flightStyle]}
    />
  );
}

const styles = StyleSheet.create({
  centered: {alignItems: 'center', justifyContent: 'center', pointerEvents: 'none'},
  particle: {
    position: 'absolute',
    width: 10,
    height: 10,
    borderTopLeftRadius: 10,
    borderBottomRightRadius: 10,
  },
});
