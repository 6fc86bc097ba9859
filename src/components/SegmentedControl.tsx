import type {ReactElement} from 'react';
import {View} from 'react-native';

import {createStyleHook} from '../theme/createStyleHook';
import {RADIUS, SPACING, TOUCH_TARGET_SIZE} from '../theme/tokens';
import {Text} from './Text';
import {Touchable} from './Touchable';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{top: TRACK_PADDING, bottom: TRACK_PADDING}}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="section"
              color={isSelected ? 'primary' : 'secondaryText'}
              isCentered
              maxFontSizeMultiplier={1.5}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: RADIUS.button,
    backgroundColor: colors.border,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE - 2 * TRACK_PADDING,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.button - TRACK_PADDING,
  },
  selected: {backgroundColor: colors.card},
}));
