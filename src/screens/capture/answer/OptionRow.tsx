import type {ReactElement} from 'react';
import {ActivityIndicator, TextInput, View, type FocusEvent} from 'react-native';

import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import type {OptionDraft} from '../../../domain/answerDraft';
import {getValidationMessage, optionLabelSchema} from '../../../domain/inputSchemas';
import {createStyleHook} from '../../../theme/createStyleHook';
import {useTheme} from '../../../theme/ThemeProvider';
import {SPACING, TOUCH_TARGET_SIZE, TYPOGRAPHY} from '../../../theme/tokens';

interface OptionRowProps {
  option: OptionDraft;
  number: number;
  isSelected: boolean;
  onMarkCorrect(): void;
  onChangeLabel(label: string): void;
  onFocus(event: FocusEvent): void;
  /** Gives an option without a box a default one. */
  onPlace(): void;
  onRemove(): void;
}

export function OptionRow({option, number, isSelected, ...handlers}: OptionRowProps): ReactElement {
  const styles = useStyles();
  const {colors, scheme} = useTheme();
  const {label, rect, isCorrect, labelSource} = option;
  const isRecognizing = rect !== null && labelSource === 'pending';
  const labelError = getValidationMessage(optionLabelSchema, label);

  return (
    <View style={isSelected && styles.selected}>
      <View style={styles.row}>
        <IconButton
          role="radio"
          aria-checked={isCorrect}
          label={`Option ${number} is correct`}
          icon={isCorrect ? 'check-circle' : 'radio-button-unchecked'}
          color={isCorrect ? 'success' : 'secondaryText'}
          onPress={handlers.onMarkCorrect}
        />
        <Text aria-hidden variant="caption" color="secondaryText" maxFontSizeMultiplier={1.4}>
          {number}
        </Text>
        <TextInput
          aria-label={`Option ${number} label`}
          value={label}
          placeholder={isRecognizing ? 'Reading…' : 'Label (optional)'}
          placeholderTextColor={colors.secondaryText}
          autoCapitalize="none"
          autoCorrect={false}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          returnKeyType="done"
          onChangeText={handlers.onChangeLabel}
          onFocus={handlers.onFocus}
          style={styles.input}
        />
        {isRecognizing && (
          <ActivityIndicator aria-label={`Reading option ${number}`} color={colors.primary} />
        )}
        {rect === null && (
          <IconButton
            icon="highlight-alt"
            color="primary"
            label={`Place a box for option ${number}`}
            onPress={handlers.onPlace}
          />
        )}
        <IconButton
          icon="close"
          color="secondaryText"
          label={`Remove option ${number}`}
          onPress={handlers.onRemove}
        />
      </View>
      {labelError !== null && (
        <Text role="alert" variant="caption" color="error" style={styles.error}>
          {labelError}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  selected: {backgroundColor: colors.primaryContainer},
  row: {flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
  },
  error: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm},
}));
