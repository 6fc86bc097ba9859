import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Text} from '../../../components/Text';
import {SPACING} from '../../../theme/tokens';

export function ControlRow({children}: {children: ReactNode}): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

/** The caption at one end of a slider, which carries the accessible name itself. */
export function SliderCaption({children}: {children: string}): ReactElement {
  return (
    <Text aria-hidden variant="caption" color="secondaryText" maxFontSizeMultiplier={1.3}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
});
