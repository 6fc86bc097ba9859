import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../theme/ThemeProvider';
import {RADIUS, SPACING} from '../theme/tokens';
import {Text} from './Text';

interface BadgeProps {
  label: string;
  tone?: 'primary' | 'success' | 'error';
}

export function Badge({label, tone = 'primary'}: BadgeProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={[styles.badge, {backgroundColor: colors[`${tone}Container`]}]}>
      <Text variant="badge" color={tone} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {paddingHorizontal: 10, paddingVertical: SPACING.xs, borderRadius: RADIUS.pill},
});
