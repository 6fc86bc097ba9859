import {useState, type ReactElement, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';

import {createStyleHook} from '../theme/createStyleHook';
import {useTheme} from '../theme/ThemeProvider';
import {RADIUS, SPACING, TOUCH_TARGET_SIZE, TYPOGRAPHY} from '../theme/tokens';
import {Text} from './Text';
import {useAnnouncement} from './useAnnouncement';

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string | null;
  /** Shown at the right end of the label, such as a character count. */
  hint?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const {colors, scheme} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Text aria-hidden variant="chip" color="secondaryText">
          {label}
        </Text>
        <Text variant="caption" color="secondaryText">
          {hint}
        </Text>
      </View>
      <TextInput
        aria-label={label}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.secondaryText}
        {...props}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, isFocused && styles.focused, !!error && styles.invalid, style]}
      />
      {!!error && (
        <Text role="alert" variant="caption" color="error">
          {error}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  field: {gap: 6},
  labelRow: {flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.sm},
  input: {
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: 16,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: RADIUS.button,
    color: colors.text,
    backgroundColor: colors.card,
  },
  focused: {borderColor: colors.primary},
  invalid: {borderColor: colors.error},
}));
