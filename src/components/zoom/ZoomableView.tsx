import {useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedReaction, useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {MOTION_DURATION_MS} from '../../theme/tokens';
import type {Size} from '../../types/geometry';
import {useZoomTransform} from './useZoomTransform';
import {clampTransform, getFittedFrame, IDENTITY_TRANSFORM, pinchTransform} from './zoomGeometry';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 16;

interface ZoomableViewProps {
  /** Only its aspect ratio matters. */
  contentSize: Size;
  /** Laid out in a box of the fitted content's size. */
  children: ReactNode;
  zoomsOnDoubleTap?: boolean;
  padding?: number;
  /** The viewport's style. It fills its parent by default. */
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** Fits and centers its children. Two fingers zoom them, and one finger pans while zoomed. */
export function ZoomableView({
  contentSize,
  children,
  zoomsOnDoubleTap = false,
  padding,
  style,
  testID,
}: ZoomableViewProps): ReactElement {
  const {layout, isMeasured, onLayout, transform, gesture} = useZoomTransform(contentSize, {
    padding,
  });
  const [isZoomed, setIsZoomed] = useState(false);
  useAnimatedReaction(
    () => transform.get().scale > 1,
    (current, previous) => {
      if (current !== (previous ?? false)) {
        scheduleOnRN(setIsZoomed, current);
      }
    },
  );

  // The one-finger pan is off at the fitted size, so that an enclosing scroll view still scrolls.
  const gestures = useMemo(() => {
    const pan = Gesture.Pan()
      .enabled(isZoomed)
      .maxPointers(1)
      .onChange(({changeX, changeY}) => {
        'worklet';
        const {scale, x, y} = transform.get();
        transform.set(clampTransform(layout, {scale, x: x + changeX, y: y + changeY}));
      });
    const doubleTap = Gesture.Tap()
      .enabled(zoomsOnDoubleTap)
      .numberOfTaps(2)
      .maxDistance(MAX_TAP_DISTANCE)
      .onStart(point => {
        'worklet';
        const target = isZoomed
          ? IDENTITY_TRANSFORM
          : pinchTransform(layout, transform.get(), point, point, DOUBLE_TAP_SCALE);
        transform.set(withTiming({...target}, {duration: MOTION_DURATION_MS}));
      });
    return Gesture.Simultaneous(gesture, pan, doubleTap);
  }, [gesture, isZoomed, layout, transform, zoomsOnDoubleTap]);

  const zoomStyle = useAnimatedStyle(() => {
    const {scale, x, y} = transform.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });
  const {x, y, width, height} = getFittedFrame(layout);

  return (
    <GestureDetector gesture={gestures} touchAction={isZoomed ? 'none' : 'pan-y'}>
      <View
        collapsable={false}
        testID={testID}
        onLayout={onLayout}
        style={[styles.viewport, style]}
      >
        <Animated.View
          style={[
            styles.content,
            {left: x, top: y, width, height},
            !isMeasured && styles.unmeasured,
            zoomStyle,
          ]}
        >
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: {flexGrow: 1, overflow: 'hidden'},
  content: {position: 'absolute'},
  unmeasured: {overflow: 'hidden'},
});
