import {Canvas, type SkImage} from '@shopify/react-native-skia';
import {useEffect, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {useZoomTransform} from '../../../components/zoom/useZoomTransform';
import {IDENTITY_TRANSFORM, toContentPoint} from '../../../components/zoom/zoomGeometry';
import {formatCount} from '../../../domain/formatCount';
import {setCropCorners, useCaptureStore} from '../../../stores/captureStore';
import type {Point} from '../../../types/geometry';
import {useDragGesture} from '../useDragGesture';
import {beginCropDrag, computeDraggedCorners, getMagnifiedPoint, type CropDrag} from './cropDrag';
import {CropHandles} from './CropHandles';
import {CropScene} from './CropScene';
import {Magnifier} from './Magnifier';
import {SavedRegions} from './SavedRegions';
import {usePhotoPicture} from './usePhotoPicture';

/** Leaves room for the handles, and keeps them clear of Android's edge gesture. */
const PHOTO_PADDING = 20;

/** A tap does nothing here, so a handle follows the finger from its first point of movement. */
const TAP_DISTANCE = 1;

/** The photo with its crop. A drag runs on the UI thread, and reaches the store when it ends. */
export function CropEditor({photo}: {photo: SkImage}): ReactElement {
  const {crop, cropMode, savedRegions} = useCaptureStore();
  const {quarterTurns} = crop;
  const zoom = useZoomTransform(
    quarterTurns % 2 === 0
      ? {width: photo.width(), height: photo.height()}
      : {width: photo.height(), height: photo.width()},
    {padding: PHOTO_PADDING},
  );
  const {frame, transform} = zoom;
  const picture = usePhotoPicture(photo);
  const corners = useSharedValue(crop.corners);
  const drag = useSharedValue<CropDrag | null>(null);
  const magnifiedPoint = useSharedValue<Point | null>(null);

  useEffect(() => corners.set(crop.corners), [corners, crop.corners]);
  useEffect(() => transform.set(IDENTITY_TRANSFORM), [transform, quarterTurns]);

  const dragGesture = useDragGesture(
    {
      onBegin(start) {
        'worklet';
        drag.set(beginCropDrag(cropMode, corners.get(), frame.get(), start));
      },
      onMove(start, position) {
        'worklet';
        const currentDrag = drag.get();
        if (currentDrag !== null) {
          const photoFrame = frame.get();
          const finger = toContentPoint(photoFrame, position);
          corners.set(
            computeDraggedCorners(currentDrag, photoFrame, start, position) ?? corners.get(),
          );
          magnifiedPoint.set(getMagnifiedPoint(currentDrag.handle, corners.get(), finger));
        }
      },
      onFinish(outcome) {
        'worklet';
        magnifiedPoint.set(null);
        if (outcome === 'dragged') {
          scheduleOnRN(setCropCorners, corners.get());
        } else {
          corners.set(drag.get()?.startCorners ?? corners.get());
        }
      },
    },
    TAP_DISTANCE,
  ).withTestId('crop-drag');

  const sceneProps = {picture, quarterTurns, frame, corners};
  return (
    <GestureDetector gesture={Gesture.Simultaneous(zoom.gesture, dragGesture)}>
      <View
        accessible
        role="img"
        aria-label={`Photo to crop, ${formatCount(savedRegions.length, 'question')} saved from it`}
        onLayout={zoom.onLayout}
        style={styles.viewport}
      >
        {zoom.isMeasured && (
          <Canvas style={styles.viewport}>
            <CropScene {...sceneProps} />
            {savedRegions.length > 0 && <SavedRegions regions={savedRegions} frame={frame} />}
            <CropHandles frame={frame} corners={corners} />
            <Magnifier
              {...sceneProps}
              point={magnifiedPoint}
              viewportWidth={zoom.layout.viewportSize.width}
            />
          </Canvas>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({viewport: {flex: 1}});
