import type {ReactElement, ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createStyleHook} from '../../theme/createStyleHook';
import {RADIUS, SPACING} from '../../theme/tokens';
import {ButtonRow} from '../ButtonRow';
import {Text} from '../Text';
import {Backdrop} from './Backdrop';
import {useOverlay} from './OverlayHost';

interface DialogProps {
  title: string;
  message?: string;
  children?: ReactNode;
  buttons?: ReactElement[];
  onDismiss(): void;
}

export function Dialog({title, message, children, buttons, onDismiss}: DialogProps): ReactElement {
  const styles = useStyles();
  const {progress} = useOverlay();
  const paddingVertical = useSafeAreaInsets().top + SPACING.lg;
  const appearStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{scale: 0.95 + 0.05 * progress.get()}],
  }));

  return (
    <View style={[styles.frame, {paddingVertical}]}>
      <Backdrop onDismiss={onDismiss} />
      <Animated.View
        role="alertdialog"
        aria-label={title}
        onAccessibilityEscape={onDismiss}
        style={[styles.dialog, appearStyle]}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <Text role="heading" variant="header" maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
          {message !== undefined && <Text color="secondaryText">{message}</Text>}
          {children}
        </ScrollView>
        {buttons && <ButtonRow>{buttons}</ButtonRow>}
      </Animated.View>
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  frame: {flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.xl},
  dialog: {
    flexShrink: 1,
    gap: 20,
    width: '100%',
    maxWidth: 360,
    padding: 20,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  content: {gap: SPACING.sm},
}));
