import {useMemo, useState} from 'react';
import {Gesture, type SimultaneousGesture} from 'react-native-gesture-handler';
import {useAnimatedReaction, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {MOTION_DURATION_MS} from '../../theme/tokens';
import type {Size} from '../../types/geometry';
import {useZoomTransform, type Zoom} from './useZoomTransform';
import {clampTransform, IDENTITY_TRANSFORM, pinchTransform} from './zoomGeometry';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 16;

interface ViewerOptions {
  padding?: number;
  maxScale?: number;
  zoomsOnDoubleTap?: boolean;
}

export interface ViewerZoom extends Omit<Zoom, 'gesture'> {
  gesture: SimultaneousGesture;
  isZoomed: boolean;
}

/** `useZoomTransform` for content that is not drawn on: one finger pans it while it is zoomed. */
export function useViewerZoom(
  contentSize: Size,
  {zoomsOnDoubleTap = false, ...zoomOptions}: ViewerOptions = {},
): ViewerZoom {
  const zoom = useZoomTransform(contentSize, zoomOptions);
  const {layout, transform, gesture: pinch} = zoom;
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
  const gesture = useMemo(() => {
    const pan = Gesture.Pan()
      .enabled(isZoomed)
      .onChange(({changeX, changeY, numberOfPointers}) => {
        'worklet';
        // The pinch pans by itself. With `maxPointers(1)`, iOS would go on following one finger too.
        if (numberOfPointers > 1) {
          return;
        }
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
    return Gesture.Simultaneous(pinch, pan, doubleTap);
  }, [pinch, isZoomed, layout, transform, zoomsOnDoubleTap]);

  return {...zoom, gesture, isZoomed};
}
