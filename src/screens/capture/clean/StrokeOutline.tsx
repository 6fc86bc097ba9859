import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import {toViewportPoint} from '../../../components/zoom/zoomGeometry';
import {PAPER_COLORS} from '../../../theme/tokens';
import type {Frame} from '../../../types/geometry';
import type {Stroke} from '../../../types/imageEdits';

interface StrokeOutlineProps {
  stroke: SharedValue<Stroke | null>;
  frame: DerivedValue<Frame>;
}

function getOutline(stroke: Stroke | null, frame: Frame): Frame & {borderRadius: number} {
  'worklet';
  if (stroke === null) {
    return {x: 0, y: 0, width: 0, height: 0, borderRadius: 0};
  }
  if (stroke.tool === 'eraseArea') {
    const {x, y} = toViewportPoint(frame, stroke.rect);
    const {w, h} = stroke.rect;
    return {x, y, width: w * frame.width, height: h * frame.height, borderRadius: 0};
  }
  const radius = (stroke.width * frame.width) / 2;
  const {x, y} = toViewportPoint(frame, stroke.points[stroke.points.length - 1]!);
  return {
    x: x - radius,
    y: y - radius,
    width: 2 * radius,
    height: 2 * radius,
    borderRadius: radius,
  };
}

/** The brush's ring or the area's box under the finger. White on white would show nothing. */
export function StrokeOutline({stroke, frame}: StrokeOutlineProps): ReactElement {
  const placement = useAnimatedStyle(() => {
    const {x, y, width, height, borderRadius} = getOutline(stroke.get(), frame.get());
    const opacity = width > 0 ? 1 : 0;
    return {width, height, borderRadius, opacity, transform: [{translateX: x}, {translateY: y}]};
  });
  return <Animated.View style={[styles.outline, placement]} />;
}

const styles = StyleSheet.create({
  outline: {
    position: 'absolute',
    left: 0,
    top: 0,
    borderWidth: 1.5,
    borderColor: PAPER_COLORS.primary,
    pointerEvents: 'none',
  },
});
