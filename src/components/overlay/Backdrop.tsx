import type {ReactElement} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {useTheme} from '../../theme/ThemeProvider';
import {useBackButton} from '../useBackButton';
import {useOverlay} from './OverlayHost';

/** Dims the screen. A tap on it, or Android's back button, calls `onDismiss`. */
export function Backdrop({onDismiss}: {onDismiss(): void}): ReactElement {
  const {colors} = useTheme();
  const {isOpen, progress} = useOverlay();
  const fadeStyle = useAnimatedStyle(() => ({opacity: progress.get()}));
  useBackButton(isOpen, onDismiss);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, {backgroundColor: colors.scrim}, fadeStyle]}>
      <Pressable role="button" aria-label="Dismiss" onPress={onDismiss} style={styles.touchArea} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({touchArea: {flex: 1}});
