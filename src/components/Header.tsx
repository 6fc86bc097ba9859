import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../theme/tokens';
import {IconButton} from './IconButton';
import {Text} from './Text';

export const HEADER_HEIGHT = 56;

const EXIT_BUTTONS = {
  back: {icon: 'arrow-back', label: 'Back'},
  close: {icon: 'close', label: 'Close'},
} as const;

interface HeaderProps {
  title: string;
  subtitle?: string;
  exitKind?: keyof typeof EXIT_BUTTONS;
  /** Replaces the default of going back one screen. */
  onExit?(): void;
  /** Controls at the right end. */
  children?: ReactNode;
}

export function Header({
  title,
  subtitle,
  exitKind = 'back',
  onExit,
  children,
}: HeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton {...EXIT_BUTTONS[exitKind]} onPress={onExit ?? (() => navigation.goBack())} />
      <View style={styles.titles}>
        <Text role="heading" variant="header" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text
            variant="caption"
            color="secondaryText"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: HEADER_HEIGHT,
    paddingHorizontal: SPACING.xs,
    marginBottom: SPACING.xs,
  },
  titles: {flex: 1, paddingHorizontal: SPACING.xs},
});
