import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';

import {Card} from '../../../components/Card';
import {OptionRegions} from '../../../components/OptionRegions';
import {StoredImage} from '../../../components/StoredImage';
import {ZoomableView} from '../../../components/zoom/ZoomableView';
import {clampValue} from '../../../domain/clampValue';
import {PAPER_COLORS, SPACING} from '../../../theme/tokens';
import type {QuestionWithOptions} from '../../../types/library';

/** Leaves room to zoom into a one-line question. */
const MIN_HEIGHT = 160;
const MAX_WINDOW_FRACTION = 0.55;
const IMAGE_PADDING = SPACING.sm;

interface QuestionImageCardProps {
  question: QuestionWithOptions;
  isAnswerShown: boolean;
}

export function QuestionImageCard({question, isAnswerShown}: QuestionImageCardProps): ReactElement {
  const {imageUri, imageWidth, imageHeight, options} = question;
  const window = useWindowDimensions();
  const fittedWidth = window.width - 2 * (SPACING.lg + IMAGE_PADDING);
  const fittedHeight = (fittedWidth * imageHeight) / imageWidth + 2 * IMAGE_PADDING;
  const height = clampValue(fittedHeight, MIN_HEIGHT, window.height * MAX_WINDOW_FRACTION);

  return (
    <Card padding={0}>
      <ZoomableView
        key={imageUri}
        testID="question-image"
        contentSize={{width: imageWidth, height: imageHeight}}
        padding={IMAGE_PADDING}
        zoomsOnDoubleTap
        style={[styles.viewport, {height}]}
      >
        <StoredImage
          uri={imageUri}
          label="Question"
          allowDownscaling={false}
          overlay={isAnswerShown && <OptionRegions options={options} isRevealed />}
          style={styles.image}
        />
      </ZoomableView>
    </Card>
  );
}

const styles = StyleSheet.create({
  viewport: {backgroundColor: PAPER_COLORS.card},
  image: {flex: 1},
});
