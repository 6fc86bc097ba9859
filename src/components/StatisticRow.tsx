import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING, type ColorName} from '../theme/tokens';
import {Text} from './Text';

export interface Statistic {
  value: string | number;
  label: string;
  color?: ColorName;
}

interface StatisticRowProps {
  statistics: Statistic[];
  isCentered?: boolean;
}

export function StatisticRow({statistics, isCentered}: StatisticRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {statistics.map(({value, label, color}) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.cell}>
          <Text
            variant="headline"
            color={color}
            isCentered={isCentered}
            maxFontSizeMultiplier={1.4}
          >
            {value}
          </Text>
          <Text
            variant="caption"
            color="secondaryText"
            isCentered={isCentered}
            maxFontSizeMultiplier={1.2}
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.sm},
  cell: {flex: 1, gap: 2},
});
