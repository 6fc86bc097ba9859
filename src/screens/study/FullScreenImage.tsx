import type {ReactElement} from 'react';
import {StatusBar, StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Header} from '../../components/Header';
import {useOverlay} from '../../components/overlay/OverlayHost';
import {StoredImage} from '../../components/StoredImage';
import {useBackButton} from '../../components/useBackButton';
import {ZoomableView} from '../../components/zoom/ZoomableView';
import {ThemeProvider} from '../../theme/ThemeProvider';
import {COLORS} from '../../theme/tokens';
import type {Question} from '../../types/entities';

/** An overlay that gives the question's image the whole screen. */
export function FullScreenImage({question}: {question: Question}): ReactElement {
  const {isOpen, progress, close} = useOverlay();
  const {top, bottom} = useSafeAreaInsets();
  const fadeStyle = useAnimatedStyle(() => ({opacity: progress.get()}));
  useBackButton(isOpen, close);

  return (
    <ThemeProvider scheme="dark">
      <Animated.View
        role="dialog"
        aria-label="Question"
        onAccessibilityEscape={close}
        style={[styles.frame, {paddingTop: top, paddingBottom: bottom}, fadeStyle]}
      >
        <StatusBar barStyle="light-content" />
        <Header
          title="Question"
          subtitle="Pinch or double-tap to zoom"
          exitKind="close"
          onExit={close}
        />
        <ZoomableView
          contentSize={{width: question.imageWidth, height: question.imageHeight}}
          zoomsOnDoubleTap
        >
          <StoredImage
            uri={question.imageUri}
            label="Question"
            allowDownscaling={false}
            style={styles.image}
          />
        </ZoomableView>
      </Animated.View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, backgroundColor: COLORS.dark.background},
  image: {flex: 1},
});
