import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';

import {createStyleHook} from '../theme/createStyleHook';
import {RADIUS, SPACING, TOUCH_TARGET_SIZE} from '../theme/tokens';
import {Text} from './Text';
import {Touchable} from './Touchable';

const SYMBOL_NAMES = {
  '√': 'Square root',
  π: 'Pi',
  '²': 'Squared',
  '³': 'Cubed',
  '°': 'Degree',
  '±': 'Plus or minus',
  '×': 'Times',
  '÷': 'Divided by',
  '≤': 'Less than or equal to',
  '≥': 'Greater than or equal to',
};

/** Keys for the symbols that phone keyboards hide. Pressing one leaves the keyboard open. */
export function SymbolRow({onInsert}: {onInsert(symbol: string): void}): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      {Object.entries(SYMBOL_NAMES).map(([symbol, name]) => (
        <Touchable
          key={symbol}
          aria-label={name}
          onPress={() => onInsert(symbol)}
          style={styles.key}
        >
          <Text variant="header" maxFontSizeMultiplier={1.4} style={styles.symbol}>
            {symbol}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  scrollView: {flexGrow: 0},
  row: {gap: SPACING.sm},
  key: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.button,
    backgroundColor: colors.card,
  },
  symbol: {fontWeight: '500'},
}));
