import type {ReactElement} from 'react';
import {View} from 'react-native';

import {createStyleHook} from '../theme/createStyleHook';
import {RADIUS, SPACING, TOUCH_TARGET_SIZE} from '../theme/tokens';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  /** `radio` for one of several choices, `checkbox` for an independent option. */
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress(): void;
  icon?: IconName;
  disabled?: boolean;
}

export function Chip({label, isSelected, icon, ...touchableProps}: ChipProps): ReactElement {
  const styles = useStyles();
  const foreground = isSelected ? 'primary' : 'text';
  return (
    <Touchable
      aria-label={label}
      aria-checked={isSelected}
      style={styles.touchTarget}
      {...touchableProps}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={isSelected ? 'check' : icon} size={18} color={foreground} />}
        <Text variant="chip" color={foreground} maxFontSizeMultiplier={1.5}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  touchTarget: {minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center'},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.pill,
  },
  selected: {borderColor: colors.primaryContainer, backgroundColor: colors.primaryContainer},
}));
