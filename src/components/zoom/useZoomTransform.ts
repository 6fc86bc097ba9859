import {useEffect, useMemo, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {Gesture, type PanGesture, type TouchData} from 'react-native-gesture-handler';
import {
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import type {Frame, Point, Size} from '../../types/geometry';
import {
  clampTransform,
  getZoomedFrame,
  IDENTITY_TRANSFORM,
  pinchTransform,
  type ZoomLayout,
  type ZoomTransform,
} from './zoomGeometry';

const DEFAULT_MAX_SCALE = 6;

export interface Zoom {
  layout: ZoomLayout;
  /** False until `onLayout` has reported the viewport's size. */
  isMeasured: boolean;
  onLayout(event: LayoutChangeEvent): void;
  transform: SharedValue<ZoomTransform>;
  /** Where the content is in the viewport, with the zoom applied. */
  frame: DerivedValue<Frame>;
  /** Two-finger pinch and pan. Attach it to the viewport, which must not be transformed. */
  gesture: PanGesture;
}

interface TouchSpan {
  center: Point;
  distance: number;
}

function measureSpan([first, second]: TouchData[]): TouchSpan | null {
  'worklet';
  if (first === undefined || second === undefined) {
    return null;
  }
  return {
    center: {x: (first.x + second.x) / 2, y: (first.y + second.y) / 2},
    distance: Math.max(1, Math.hypot(first.x - second.x, first.y - second.y)),
  };
}

/** Fits content into a viewport and zooms it on the UI thread, without a React render. */
export function useZoomTransform(
  {width, height}: Size,
  {padding = 0, maxScale = DEFAULT_MAX_SCALE}: {padding?: number; maxScale?: number} = {},
): Zoom {
  const [viewportSize, setViewportSize] = useState<Size>({width: 0, height: 0});
  const layout = useMemo(
    () => ({viewportSize, contentSize: {width, height}, padding, maxScale}),
    [viewportSize, width, height, padding, maxScale],
  );
  const transform = useSharedValue(IDENTITY_TRANSFORM);
  const previousSpan = useSharedValue<TouchSpan | null>(null);
  const frame = useDerivedValue(() => getZoomedFrame(layout, transform.get()), [layout, transform]);

  useEffect(() => transform.set(clampTransform(layout, transform.get())), [layout, transform]);

  // Raw touches give the scale and the translation in one step, so neither lags the other.
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .minPointers(2)
        .minDistance(0)
        .onTouchesDown(({allTouches}) => {
          'worklet';
          previousSpan.set(measureSpan(allTouches));
        })
        .onTouchesUp(() => {
          'worklet';
          previousSpan.set(null);
        })
        .onTouchesMove(({allTouches}) => {
          'worklet';
          const from = previousSpan.get();
          const to = measureSpan(allTouches);
          if (from !== null && to !== null) {
            const factor = to.distance / from.distance;
            transform.set(pinchTransform(layout, transform.get(), from.center, to.center, factor));
          }
          previousSpan.set(to);
        }),
    [layout, previousSpan, transform],
  );

  return {
    layout,
    isMeasured: viewportSize.width > 0,
    onLayout: ({nativeEvent}) =>
      setViewportSize({width: nativeEvent.layout.width, height: nativeEvent.layout.height}),
    transform,
    frame,
    gesture,
  };
}
