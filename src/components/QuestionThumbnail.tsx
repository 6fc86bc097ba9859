import {useId, type ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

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
      <BottomFade />
    </View>
  );
}

/** Softens the edge at which a tall question is cut off. */
function BottomFade(): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.fade}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={PAPER_COLORS.card} stopOpacity={0} />
            <Stop offset={1} stopColor={PAPER_COLORS.card} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  margin: {padding: SPACING.xs, backgroundColor: PAPER_COLORS.card},
  image: {width: '100%', aspectRatio: THUMBNAIL_ASPECT_RATIO},
  fade: {position: 'absolute', left: 0, right: 0, bottom: SPACING.xs - 1, height: '14%'},
});
