import {Image} from 'expo-image';
import {useMemo, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {Badge} from '../../../components/Badge';
import {clampValue} from '../../../domain/clampValue';
import {createStyleHook} from '../../../theme/createStyleHook';
import {PAPER_COLORS, RADIUS, SPACING} from '../../../theme/tokens';
import type {Size} from '../../../types/geometry';

export const IMAGE_PADDING = SPACING.md;

const MIN_CARD_HEIGHT = 112;
/** Leaves room below the card to scroll from, since a drag on it draws. */
const MAX_WINDOW_FRACTION = 0.42;

/** The cleaned image of the question whose answer is being entered. */
export interface AnswerImage extends Size {
  base64: string;
  /** False while the handwriting has yet to be removed. */
  isFinal: boolean;
}

interface ImageCardProps {
  image: AnswerImage;
  children: ReactNode;
}

/** A white card of the height that shows `image` at full width, within limits. */
export function ImageCard({image, children}: ImageCardProps): ReactElement {
  const styles = useStyles();
  const window = useWindowDimensions();
  const imageWidth = window.width - 2 * (SPACING.lg + IMAGE_PADDING);
  const height = clampValue(
    (imageWidth * image.height) / image.width + 2 * IMAGE_PADDING,
    MIN_CARD_HEIGHT,
    window.height * MAX_WINDOW_FRACTION,
  );
  return (
    <View style={[styles.card, {height}]}>
      {children}
      {!image.isFinal && (
        <View style={styles.status}>
          <Badge label="Still cleaning…" />
        </View>
      )}
    </View>
  );
}

/** Fills its parent at full resolution, so that it stays sharp when zoomed. */
export function CleanedImage({image}: {image: AnswerImage}): ReactElement {
  const {base64, isFinal} = image;
  const source = useMemo(() => ({uri: `data:image/jpeg;base64,${base64}`}), [base64]);
  return (
    <Image
      accessibilityLabel={isFinal ? 'Question' : 'Question, still cleaning'}
      source={source}
      allowDownscaling={false}
      cachePolicy="none"
      contentFit="fill"
      style={StyleSheet.absoluteFill}
    />
  );
}

const useStyles = createStyleHook(({colors}) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: PAPER_COLORS.card,
  },
  status: {position: 'absolute', right: SPACING.sm, bottom: SPACING.sm, pointerEvents: 'none'},
}));
