import type {ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

import {THUMBNAIL_ASPECT_RATIO} from '../imaging/derivedImages';
import {PAPER_COLORS, SPACING} from '../theme/tokens';
import {StoredImage} from './StoredImage';

interface QuestionThumbnailProps {
  /** The question's `thumbnailUri`. */
  uri: string;
  style?: StyleProp<ViewStyle>;
}

/** The top of a question, as wide as its parent and of a fixed aspect ratio. */
export function QuestionThumbnail({uri, style}: QuestionThumbnailProps): ReactElement {
  return (
    <View testID="question-thumbnail" style={[styles.margin, style]}>
      <StoredImage uri={uri} style={styles.image} />
    </View>
  );
}

const styles = StyleSheet.create({
  margin: {padding: SPACING.xs, backgroundColor: PAPER_COLORS.card},
  image: {width: '100%', aspectRatio: THUMBNAIL_ASPECT_RATIO},
});
