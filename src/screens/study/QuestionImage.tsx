import {useEffect, type ReactElement, type ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';

import {StoredImage} from '../../components/StoredImage';
import {ZoomableView} from '../../components/zoom/ZoomableView';
import {createStyleHook} from '../../theme/createStyleHook';
import {MOTION_DURATION_MS, PAPER_COLORS, RADIUS, SPACING} from '../../theme/tokens';
import type {Question} from '../../types/entities';

/** A white margin around the image, so that the card's round corners cut off no print. */
const PAPER_MARGIN = 6;

interface QuestionImageProps {
  question: Question;
  /** The least space around the card. */
  margin: number;
  zoomsOnDoubleTap: boolean;
  /** Drawn over the image, in its frame. */
  children?: ReactNode;
}

/** The question on a white card, as large as fits. It slides in when it mounts. */
export function QuestionImage({
  question,
  margin,
  zoomsOnDoubleTap,
  children,
}: QuestionImageProps): ReactElement {
  const styles = useStyles();
  const progress = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{translateX: (1 - progress.get()) * SPACING.xxl}],
  }));
  useEffect(() => progress.set(withTiming(1, {duration: MOTION_DURATION_MS})), [progress]);

  return (
    <Animated.View style={[styles.fill, slideStyle]}>
      <ZoomableView
        contentSize={{width: question.imageWidth, height: question.imageHeight}}
        padding={margin + PAPER_MARGIN}
        zoomsOnDoubleTap={zoomsOnDoubleTap}
        testID="question-viewport"
      >
        <View style={styles.paper} />
        <StoredImage
          uri={question.imageUri}
          label="Question"
          allowDownscaling={false}
          overlay={children}
          style={styles.fill}
        />
      </ZoomableView>
    </Animated.View>
  );
}

/**
 * Decodes an image into the memory cache before its turn. Android keys that cache on the view's
 * size, so the invisible view has the size of a full-width card.
 */
export function PreloadedImage({question}: {question: Question}): ReactElement {
  const styles = useStyles();
  const width = useWindowDimensions().width - 2 * (SPACING.lg + PAPER_MARGIN);
  const height = (width * question.imageHeight) / question.imageWidth;
  return (
    <View aria-hidden style={styles.invisible}>
      <StoredImage uri={question.imageUri} allowDownscaling={false} style={{width, height}} />
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  fill: {flex: 1},
  invisible: {position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0},
  paper: {
    position: 'absolute',
    inset: -PAPER_MARGIN,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: PAPER_COLORS.card,
  },
}));
