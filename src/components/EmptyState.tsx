import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';

import {SPACING} from '../theme/tokens';
import {Button, type ButtonProps} from './Button';
import {PaperIllustration, type PaperIllustrationProps} from './PaperIllustration';
import {Text} from './Text';

const COMPACT_WINDOW_HEIGHT = 680;

interface EmptyStateProps extends Omit<PaperIllustrationProps, 'size'> {
  title: string;
  message: string;
  action?: ButtonProps;
  /** Further content between the message and the action. */
  children?: ReactNode;
}

/** Fills a screen's body when it has nothing to list, or cannot continue. */
export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <PaperIllustration icon={icon} tone={tone} size={isCompact ? 128 : 180} />
      <View style={styles.texts}>
        <Text role="heading" variant="headline" isCentered maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        <Text color="secondaryText" isCentered>
          {message}
        </Text>
      </View>
      {children}
      {action && <Button {...action} style={styles.action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.lg,
    paddingBottom: 2 * SPACING.xxl,
  },
  texts: {gap: SPACING.sm, width: '100%', maxWidth: 320},
  action: {paddingHorizontal: SPACING.xl},
});
