import type {SkImage} from '@shopify/react-native-skia';
import type {ImageEdits} from '../types/imageEdits';
import type {CleanUpLayers} from './analysis/analyzeCrop';
import {createCleanScene, disposeCleanScene, drawCleanImage} from './drawCleanImage';
import type {ImagingContext} from './ImagingContext';
import {renderImage} from './renderImage';

/** Returns the image to save: what the editor shows for `edits`, without the tint. */
export function renderCleanImage(
  imaging: ImagingContext,
  layers: CleanUpLayers,
  edits: ImageEdits,
): SkImage {
  const scene = createCleanScene(imaging.skia, layers, 'file');
  try {
    return renderImage(imaging, layers.size, canvas =>
      drawCleanImage(imaging.skia, canvas, scene, edits),
    );
  } finally {
    disposeCleanScene(scene);
  }
}
