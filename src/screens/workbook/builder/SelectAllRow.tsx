import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {SPACING, TOUCH_TARGET_SIZE} from '../../../theme/tokens';
import {CheckboxIcon} from './CheckboxIcon';

interface SelectAllRowProps {
  selectedCount: number;
  visibleCount: number;
  onChange(isChecked: boolean): void;
}

export function SelectAllRow({
  selectedCount,
  visibleCount,
  onChange,
}: SelectAllRowProps): ReactElement {
  const isComplete = selectedCount === visibleCount;
  const isChecked = selectedCount > 0 && !isComplete ? 'mixed' : isComplete;
  return (
    <Touchable
      role="checkbox"
      aria-label="Select all"
      aria-checked={isChecked}
      onPress={() => onChange(!isComplete)}
      style={styles.row}
    >
      <CheckboxIcon isChecked={isChecked} />
      <Text variant="label" style={styles.label}>
        Select all
      </Text>
      <Text variant="caption" color="secondaryText" style={styles.count}>
        {selectedCount} of {visibleCount} selected
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE,
    marginTop: SPACING.xs,
    marginBottom: -SPACING.sm,
    // The extra point is the card border, so that the checkboxes line up.
    paddingHorizontal: SPACING.md + 1,
  },
  label: {flexGrow: 1},
  count: {flexShrink: 1, textAlign: 'right'},
});
