import {Skia, type SkPicture} from '@shopify/react-native-skia';
import {useEffect, useMemo} from 'react';
import {useDerivedValue, type DerivedValue} from 'react-native-reanimated';
import {scheduleOnUI} from 'react-native-worklets';

import type {CleanUpLayers} from '../../../imaging/analysis/analyzeCrop';
import {createCleanScene, disposeCleanScene, drawCleanImage} from '../../../imaging/drawCleanImage';
import type {ImageEdits} from '../../../types/imageEdits';

/** Records the cleaned page, in pixels of the crop, on the UI thread whenever `edits` change. */
export function useCleanPicture(
  layers: CleanUpLayers,
  edits: DerivedValue<ImageEdits>,
): DerivedValue<SkPicture> {
  const scene = useMemo(() => createCleanScene(Skia, layers, 'screen'), [layers]);

  const picture = useDerivedValue(() => {
    const recorder = Skia.PictureRecorder();
    const canvas = recorder.beginRecording({x: 0, y: 0, ...scene.size});
    drawCleanImage(Skia, canvas, scene, edits.get());
    const recordedPicture = recorder.finishRecordingAsPicture();
    recorder.dispose();
    return recordedPicture;
  }, [scene, edits]);

  // Declared after `picture`, so that the UI thread stops drawing the scene before it is disposed.
  useEffect(() => () => scheduleOnUI(disposeCleanScene, scene), [scene]);

  return picture;
}
