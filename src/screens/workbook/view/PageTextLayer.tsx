import type {ReactElement} from 'react';
import {StyleSheet, View, type TextStyle, type ViewStyle} from 'react-native';
import Animated, {useAnimatedStyle, type DerivedValue} from 'react-native-reanimated';

import {Text} from '../../../components/Text';
import {
  INK_COLORS,
  type ImageElement,
  type PageElement,
  type TextElement,
} from '../../../domain/workbook/pageElements';
import {PAGE_SIZE} from '../../../domain/workbook/pageGeometry';
import {PAPER_COLORS, RADIUS, SPACING} from '../../../theme/tokens';
import type {Frame} from '../../../types/geometry';

/** About twice the fitted size: iOS scales text as a bitmap, and tiny font sizes round badly. */
const POINTS_PER_MILLIMETER = 4;
const LAYER_WIDTH = PAGE_SIZE.width * POINTS_PER_MILLIMETER;
const LAYER_HEIGHT = PAGE_SIZE.height * POINTS_PER_MILLIMETER;

interface PageTextLayerProps {
  elements: PageElement[];
  /** The images that failed to load; each gets a notice in its frame. */
  failedImages: ImageElement[];
  /** Where the zoomed page lies in the parent. */
  pageFrame: DerivedValue<Frame>;
}

/** Lays native text over the canvas, for the system's fallback fonts and for screen readers. */
export function PageTextLayer({
  elements,
  failedImages,
  pageFrame,
}: PageTextLayerProps): ReactElement {
  const zoomStyle = useAnimatedStyle(() => {
    const {x, y, width} = pageFrame.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale: width / LAYER_WIDTH}]};
  });

  return (
    <Animated.View style={[styles.layer, zoomStyle]}>
      {elements.map(
        (element, index) =>
          element.kind === 'text' && (
            <Text
              key={index}
              allowFontScaling={false}
              numberOfLines={1}
              style={[getFrameStyle(element.frame), getTextStyle(element)]}
            >
              {element.text}
            </Text>
          ),
      )}
      {failedImages.map(({questionNumber, frame}) => (
        <View key={questionNumber} style={[getFrameStyle(frame), styles.notice]}>
          <Text variant="header" allowFontScaling={false} isCentered style={styles.noticeText}>
            Image missing or damaged
          </Text>
        </View>
      ))}
    </Animated.View>
  );
}

function getFrameStyle({x, y, width, height}: Frame): ViewStyle & TextStyle {
  return {
    position: 'absolute',
    left: x * POINTS_PER_MILLIMETER,
    top: y * POINTS_PER_MILLIMETER,
    width: width * POINTS_PER_MILLIMETER,
    height: height * POINTS_PER_MILLIMETER,
  };
}

function getTextStyle({frame, fontSize, color, isBold, align = 'left'}: TextElement): TextStyle {
  return {
    fontSize: fontSize * POINTS_PER_MILLIMETER,
    lineHeight: frame.height * POINTS_PER_MILLIMETER,
    fontWeight: isBold ? '700' : '400',
    color: INK_COLORS[color],
    textAlign: align,
  };
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    width: LAYER_WIDTH,
    height: LAYER_HEIGHT,
    transformOrigin: 'left top',
    pointerEvents: 'none',
  },
  notice: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.button,
    backgroundColor: PAPER_COLORS.errorContainer,
  },
  noticeText: {color: PAPER_COLORS.error},
});
