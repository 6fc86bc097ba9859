import type {ReactElement} from 'react';

import {createStyleHook} from '../theme/createStyleHook';
import {RADIUS, SPACING, TOUCH_TARGET_SIZE, type ColorName} from '../theme/tokens';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

interface ToolButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  /** Set for a tool that is one of several modes; leave out for an action. */
  isSelected?: boolean;
  color?: ColorName;
}

/** An icon above its label, for toolbars. */
export function ToolButton({
  icon,
  label,
  isSelected,
  color = 'secondaryText',
  style,
  ...props
}: ToolButtonProps): ReactElement {
  const styles = useStyles();
  const foreground = isSelected ? 'primary' : color;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      {...props}
      style={[styles.button, isSelected && styles.selected, style]}
    >
      <Icon name={icon} color={foreground} />
      <Text variant="badge" color={foreground} isCentered maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 6,
    borderRadius: RADIUS.button,
  },
  selected: {backgroundColor: colors.primaryContainer},
}));
