import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {isMastered, MASTERY_CORRECT_COUNT} from '../domain/mastery';
import {createStyleHook} from '../theme/createStyleHook';
import {useTheme} from '../theme/ThemeProvider';
import {SPACING} from '../theme/tokens';
import {Badge} from './Badge';

const SEGMENT_WIDTH = 12;
const SEGMENT_FILL_DURATION_MS = 350;

interface MasteryProps {
  correctCount: number;
}

export function CorrectCountBadge({correctCount}: MasteryProps): ReactElement {
  const tone = isMastered({correctCount}) ? 'success' : 'primary';
  return <Badge label={`${correctCount} correct`} tone={tone} />;
}

/** The "N correct" badge beside one segment for each correct answer that mastery needs. */
export function MasteryProgress({correctCount}: MasteryProps): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const fill = {backgroundColor: isMastered({correctCount}) ? colors.success : colors.primary};
  return (
    <View style={styles.row}>
      <CorrectCountBadge correctCount={correctCount} />
      <View aria-hidden style={styles.segments}>
        {Array.from({length: MASTERY_CORRECT_COUNT}, (_, index) => (
          <View key={index} style={[styles.segment, index < correctCount - 1 && fill]}>
            {(index === correctCount - 1 || index === correctCount) && (
              <SegmentFill isFilled={index < correctCount} color={fill.backgroundColor} />
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

/** Only the last filled and the first empty segment can change by one answer, so only they animate. */
function SegmentFill({isFilled, color}: {isFilled: boolean; color: string}): ReactElement {
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(isFilled ? SEGMENT_WIDTH : 0, {duration: SEGMENT_FILL_DURATION_MS}),
  }));
  return <Animated.View style={[{flex: 1, backgroundColor: color}, widthStyle]} />;
}

const useStyles = createStyleHook(({colors}) => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  segments: {flexDirection: 'row', gap: 3},
  segment: {
    width: SEGMENT_WIDTH,
    height: 6,
    borderRadius: 3,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
}));
