import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

import {useTheme} from '../theme/ThemeProvider';
import {RADIUS, SPACING, TOUCH_TARGET_SIZE, type ColorName} from '../theme/tokens';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const VARIANTS = {
  filled: {background: 'primary', foreground: 'onPrimary'},
  tonal: {background: 'primaryContainer', foreground: 'primary'},
  text: {background: null, foreground: 'primary'},
  inverse: {background: 'onPrimary', foreground: 'primary'},
  card: {background: 'card', foreground: 'text'},
  cardDanger: {background: 'card', foreground: 'error'},
  success: {background: 'success', foreground: 'card'},
  danger: {background: 'error', foreground: 'card'},
} satisfies Record<string, {background: ColorName | null; foreground: ColorName}>;

export type ButtonVariant = keyof typeof VARIANTS;

export interface ButtonProps {
  title: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner in place of the content, at an unchanged width, and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  title,
  onPress,
  variant = 'filled',
  icon,
  disabled,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const {colors} = useTheme();
  const {background, foreground} = VARIANTS[variant];
  return (
    <Touchable
      aria-label={title}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={() => !isBusy && onPress()}
      style={[styles.button, background && {backgroundColor: colors[background]}, style]}
    >
      <View style={[styles.content, isBusy && styles.invisible]}>
        {icon && <Icon name={icon} size={20} color={foreground} />}
        <Text variant="label" color={foreground} isCentered style={styles.title}>
          {title}
        </Text>
      </View>
      {isBusy && <ActivityIndicator color={colors[foreground]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  content: {flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  invisible: {opacity: 0},
  title: {flexShrink: 1},
});
