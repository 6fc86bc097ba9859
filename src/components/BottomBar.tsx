import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';

import {createStyleHook} from '../theme/createStyleHook';
import {SPACING} from '../theme/tokens';
import {useBottomInset} from './useBottomInset';

/** A screen's footer, clear of the home indicator. Its children form a column. */
export function BottomBar({style, ...props}: ViewProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = Math.max(useBottomInset(), SPACING.md);
  return <View {...props} style={[styles.bar, {paddingBottom}, style]} />;
}

const useStyles = createStyleHook(({colors}) => ({
  bar: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
