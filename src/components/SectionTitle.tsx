import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../theme/tokens';
import {Text} from './Text';

interface SectionTitleProps {
  title: string;
  /** A control at the right end. */
  children?: ReactNode;
}

export function SectionTitle({title, children}: SectionTitleProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="section" color="secondaryText" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', marginTop: SPACING.xs, paddingLeft: 2},
  title: {flex: 1},
});
