import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {BottomBar} from '../../../components/BottomBar';
import {SPACING} from '../../../theme/tokens';

/** A screen's footer of `ToolButton`s in one row. */
export function Toolbar({children}: {children: ReactNode}): ReactElement {
  return <BottomBar style={styles.bar}>{children}</BottomBar>;
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', gap: 0, paddingHorizontal: SPACING.sm, paddingTop: SPACING.sm},
});
