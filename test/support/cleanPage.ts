import type {SkImage} from '@shopify/react-native-skia';

import {DEFAULT_CLEAN_UP_SETTINGS} from '../../src/imaging/defaultSettings';
import {renderCleanImage} from '../../src/imaging/renderCleanImage';
import {startCleanUp} from '../../src/imaging/startCleanUp';
import type {CleanUpSettings, Stroke} from '../../src/types/imageEdits';
import {createTestImaging} from './createTestImaging';

interface CleanOptions extends Partial<CleanUpSettings> {
  strokes?: Stroke[];
  /** A drawn mask, or `model` to run the real model. By default the shader works alone. */
  mask?: SkImage | 'model';
}

/** Returns the image that saving `crop` would store. It consumes `crop` and `mask`. */
export async function cleanPage(
  crop: SkImage,
  {strokes = [], mask, ...settings}: CleanOptions = {},
): Promise<SkImage> {
  const imaging = createTestImaging({failsInference: mask !== 'model'});
  const job = startCleanUp(imaging, crop, mask === 'model' ? null : mask);
  const layers = await job.waitForLayers();
  if (mask === 'model' && layers.mask === null) {
    throw job.getState().error;
  }
  const edits = {settings: {...DEFAULT_CLEAN_UP_SETTINGS, ...settings}, strokes};
  const image = renderCleanImage(imaging, layers, edits);
  job.dispose();
  return image;
}
