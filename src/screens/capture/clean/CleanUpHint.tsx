import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {Icon} from '../../../components/Icon';
import {showErrorDialog} from '../../../components/overlay/dialogs';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import type {CleanUpState} from '../../../imaging/startCleanUp';
import {useTheme} from '../../../theme/ThemeProvider';
import {SPACING} from '../../../theme/tokens';
import type {Tool} from './strokes';

const TOOL_HINTS: Record<Tool, string> = {
  erase: 'Rub out any mark. Pinch to zoom.',
  eraseArea: 'Drag a box around what should go.',
  restore: 'Brush over anything to bring it back.',
};

const FAILURE_TITLE = 'Handwriting removal failed';

interface CleanUpHintProps {
  state: CleanUpState;
  tool: Tool;
  removesHandwriting: boolean;
  showsOriginal: boolean;
}

function getHint({state, tool, removesHandwriting, showsOriginal}: CleanUpHintProps): string {
  if (showsOriginal) {
    return 'Original photo';
  }
  if (state.status === 'segmenting') {
    return removesHandwriting ? 'Finding handwriting…' : 'Finding creases…';
  }
  return removesHandwriting && tool === 'erase'
    ? 'Tinted marks will be removed. Pinch to zoom.'
    : TOOL_HINTS[tool];
}

/** The line under the page: the model's progress or failure, or what the tool does. */
export function CleanUpHint(props: CleanUpHintProps): ReactElement {
  const {colors} = useTheme();
  const {state, showsOriginal} = props;

  if (state.status === 'failed' && !showsOriginal) {
    return (
      <Touchable
        aria-live="polite"
        accessibilityHint="Shows the cause"
        onPress={() => showErrorDialog(FAILURE_TITLE, state.error)}
        style={styles.row}
      >
        <Icon name="error-outline" size={18} color="error" />
        <Text variant="caption" color="error" maxFontSizeMultiplier={1.3} style={styles.text}>
          {FAILURE_TITLE}. Use Erase instead.
        </Text>
      </Touchable>
    );
  }
  return (
    <View aria-live="polite" style={styles.row}>
      {state.status === 'segmenting' && !showsOriginal && (
        <ActivityIndicator aria-label="Cleaning" size="small" color={colors.primary} />
      )}
      <Text
        variant="caption"
        color="secondaryText"
        isCentered
        maxFontSizeMultiplier={1.3}
        style={styles.text}
      >
        {getHint(props)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // A fixed height, so that a change of hint never moves the page under the finger.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    height: 48,
    paddingHorizontal: SPACING.lg,
  },
  text: {flexShrink: 1},
});
