import {useEffect, type ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import {createStyleHook} from '../theme/createStyleHook';
import {RADIUS, SPACING} from '../theme/tokens';
import {Card} from './Card';

/** A load shorter than this shows no skeleton, which would only flicker. */
const APPEARANCE_DELAY_MS = 150;
const LINE_WIDTHS = ['70%', '52%', '62%'] as const;

export function LoadingState(): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  useEffect(() => opacity.set(withDelay(APPEARANCE_DELAY_MS, withTiming(1))), [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.list, fadeStyle]}
    >
      {LINE_WIDTHS.map(width => (
        <Card key={width}>
          <View style={styles.row}>
            <View style={styles.tile} />
            <View style={styles.lines}>
              <View style={[styles.line, {width}]} />
              <View style={styles.line} />
            </View>
          </View>
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  list: {gap: SPACING.md, paddingHorizontal: SPACING.lg},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  tile: {width: 44, height: 44, borderRadius: RADIUS.button, backgroundColor: colors.border},
  lines: {flex: 1, gap: SPACING.sm},
  line: {width: '36%', height: 12, borderRadius: 6, backgroundColor: colors.border},
}));
