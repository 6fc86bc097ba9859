import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, type DerivedValue} from 'react-native-reanimated';

import {Text} from '../../../components/Text';
import {toViewportPoint} from '../../../components/zoom/zoomGeometry';
import {PAPER_COLORS, RADIUS} from '../../../theme/tokens';
import type {Frame, NormalizedRect} from '../../../types/geometry';

const TAG_SIZE = 16;
const HANDLE_SIZE = 12;
const HANDLE_OFFSET = -HANDLE_SIZE / 2 - 1;
const HANDLE_POSITIONS = [
  {top: HANDLE_OFFSET, left: HANDLE_OFFSET},
  {top: HANDLE_OFFSET, right: HANDLE_OFFSET},
  {bottom: HANDLE_OFFSET, right: HANDLE_OFFSET},
  {bottom: HANDLE_OFFSET, left: HANDLE_OFFSET},
];

/** The box under the finger. Its `key` is null while a new box is drawn. */
export interface DraggedBox {
  key: number | null;
  rect: NormalizedRect;
}

interface OptionOutlineProps {
  optionKey: number | null;
  /** Null shows the outline only while it is dragged. */
  rect: NormalizedRect | null;
  draggedBox: DerivedValue<DraggedBox | null>;
  frame: DerivedValue<Frame>;
  number?: number;
  isCorrect?: boolean;
  isSelected?: boolean;
}

/** One option's box. It is positioned rather than scaled, so its border stays thin when zoomed. */
export function OptionOutline({
  optionKey,
  rect,
  draggedBox,
  frame,
  number,
  isCorrect = false,
  isSelected = false,
}: OptionOutlineProps): ReactElement {
  const positionStyle = useAnimatedStyle(() => {
    const dragged = draggedBox.get();
    const shownRect = dragged !== null && dragged.key === optionKey ? dragged.rect : rect;
    if (shownRect === null) {
      return {opacity: 0};
    }
    const imageFrame = frame.get();
    const {x, y} = toViewportPoint(imageFrame, shownRect);
    const width = shownRect.w * imageFrame.width;
    return {opacity: 1, left: x, top: y, width, height: shownRect.h * imageFrame.height};
  });
  const color = isCorrect ? PAPER_COLORS.success : PAPER_COLORS.primary;

  return (
    <Animated.View style={[styles.outline, {borderColor: color}, positionStyle]}>
      <View style={[styles.tint, {backgroundColor: color}]} />
      {number !== undefined && !isSelected && (
        <View style={[styles.tag, {backgroundColor: color}]}>
          <Text variant="badge" allowFontScaling={false} style={styles.number}>
            {number}
          </Text>
        </View>
      )}
      {isSelected &&
        HANDLE_POSITIONS.map((position, index) => (
          <View key={index} style={[styles.handle, {borderColor: color}, position]} />
        ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  outline: {position: 'absolute', justifyContent: 'center', borderWidth: 1.5, borderRadius: 4},
  tint: {position: 'absolute', inset: 0, opacity: 0.08},
  tag: {
    position: 'absolute',
    right: -TAG_SIZE / 2,
    width: TAG_SIZE,
    height: TAG_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  number: {fontSize: 10, color: PAPER_COLORS.onPrimary},
  handle: {
    position: 'absolute',
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderWidth: 2.5,
    borderRadius: RADIUS.pill,
    backgroundColor: PAPER_COLORS.card,
  },
});
