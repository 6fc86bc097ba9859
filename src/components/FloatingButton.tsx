import {FAB} from '@rneui/themed';
import type {ReactElement} from 'react';

import {createStyleHook} from '../theme/createStyleHook';
import {useTheme} from '../theme/ThemeProvider';
import {FLOATING_SHADOW, SPACING, TYPOGRAPHY} from '../theme/tokens';
import {Icon} from './Icon';
import {useBottomInset} from './useBottomInset';

const BUTTON_HEIGHT = 56;

/** The height that a floating button takes above the bottom inset, with its margins. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_HEIGHT + 2 * SPACING.lg;

export interface FloatingButtonProps {
  title: string;
  /** The accessible name, such as "Add subject". */
  label: string;
  onPress(): void;
}

export function FloatingButton({title, label, onPress}: FloatingButtonProps): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const bottom = useBottomInset();
  return (
    <FAB
      aria-label={label}
      title={title}
      icon={<Icon name="add" size={20} color="onPrimary" />}
      color={colors.primary}
      placement="right"
      onPress={onPress}
      style={[styles.frame, {bottom}]}
      buttonStyle={styles.button}
      titleStyle={styles.title}
      titleProps={{maxFontSizeMultiplier: 1.5}}
    />
  );
}

const useStyles = createStyleHook(({colors}) => ({
  frame: {boxShadow: FLOATING_SHADOW},
  button: {height: BUTTON_HEIGHT, paddingLeft: 18, paddingRight: 14},
  title: {...TYPOGRAPHY.label, color: colors.onPrimary},
}));
