import type {ReactElement} from 'react';
import {View} from 'react-native';

import {BottomBar} from '../../components/BottomBar';
import {Button} from '../../components/Button';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {createStyleHook} from '../../theme/createStyleHook';
import {RADIUS, SPACING, TOUCH_TARGET_SIZE} from '../../theme/tokens';
import type {ChoiceOption} from '../../types/entities';

interface ChoicePanelProps {
  /** The options that get a numbered button besides their region. */
  buttonOptions: ChoiceOption[];
  onSelect(option: ChoiceOption): void;
  onReveal(): void;
}

export function ChoicePanel({buttonOptions, onSelect, onReveal}: ChoicePanelProps): ReactElement {
  const styles = useStyles();
  const hasButtons = buttonOptions.length > 0;
  return (
    <BottomBar>
      <Text variant="caption" color="secondaryText" isCentered maxFontSizeMultiplier={1.4}>
        {hasButtons ? 'Tap your answer, or its number' : 'Tap your answer in the question'}
      </Text>
      {hasButtons && (
        <View style={styles.numbers}>
          {buttonOptions.map(option => (
            <Touchable
              key={option.id}
              aria-label={`Choose option ${option.index + 1}`}
              onPress={() => onSelect(option)}
              style={styles.number}
            >
              <Text variant="header" color="primary" maxFontSizeMultiplier={1.4}>
                {option.index + 1}
              </Text>
            </Touchable>
          ))}
        </View>
      )}
      <Button variant="tonal" title="Show answer" onPress={onReveal} />
    </BottomBar>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  numbers: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  number: {
    // Five to a row at most.
    flexBasis: '17%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: TOUCH_TARGET_SIZE,
    borderWidth: 1.5,
    borderColor: colors.primaryMuted,
    borderRadius: RADIUS.button,
  },
}));
