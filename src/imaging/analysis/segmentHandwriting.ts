import type {SkImage} from '@shopify/react-native-skia';
import type {Size} from '../../types/geometry';
import {capPixelCount, getImageSize} from '../imageSize';
import type {ImagingContext} from '../ImagingContext';
import {createImageFromPixels} from '../pixels';
import {averagePixels} from './samplePixels';

/** The mask holds three probabilities: handwriting in red, print in green and fill in blue. */
export const MASK_PRINT_CHANNEL = 1;
export const MASK_FILL_CHANNEL = 2;

const MODEL_STRIDE = 32;
/** Bounds the model's memory, whatever the shape of the crop. */
const MAX_MODEL_PIXEL_COUNT = 3_000_000;

export function getModelInputSize(pageSize: Size): Size {
  const {width, height} = capPixelCount(pageSize, MAX_MODEL_PIXEL_COUNT);
  return {width: roundToStride(width), height: roundToStride(height)};
}

/**
 * Runs the model on `page` and returns its mask, which is to be stretched over the page. `page` is
 * read before the first `await`, so the caller may dispose of it while the model runs.
 */
export async function segmentHandwriting(imaging: ImagingContext, page: SkImage): Promise<SkImage> {
  const input = averagePixels(imaging, page, getModelInputSize(getImageSize(page)));
  return createImageFromPixels(imaging, await imaging.inferenceRuntime.runCleanUpModel(input));
}

function roundToStride(length: number): number {
  return Math.max(1, Math.round(length / MODEL_STRIDE)) * MODEL_STRIDE;
}
