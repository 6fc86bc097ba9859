import type {CleanUpLayers} from '../../imaging/analysis/analyzeCrop';
import {encodeJpeg, encodeMask} from '../../imaging/codec';
import {createThumbnailJpeg} from '../../imaging/derivedImages';
import {getImageSize} from '../../imaging/imageSize';
import {renderCleanImage} from '../../imaging/renderCleanImage';
import {consumeImage} from '../../imaging/renderImage';
import type {CleanUpJob} from '../../imaging/startCleanUp';
import type {ImageEdits} from '../../types/imageEdits';
import type {EncodedQuestionImage} from '../../types/library';
import {getImagingContext} from '../getImagingContext';
import type {ServiceContext} from '../ServiceContext';

/** Returns the cleaned image as a base64 JPEG. */
export function renderCleanJpeg(
  context: ServiceContext,
  layers: CleanUpLayers,
  edits: ImageEdits,
): string {
  return consumeImage(renderCleanImage(getImagingContext(context), layers, edits), encodeJpeg);
}

/**
 * Waits for the mask, so that a quick Save leaves no handwriting in the image. A reopened question
 * passes its `storedOriginalBase64`, which another JPEG generation would degrade.
 */
export async function encodeQuestionImage(
  context: ServiceContext,
  job: CleanUpJob,
  edits: ImageEdits,
  storedOriginalBase64?: string,
): Promise<EncodedQuestionImage> {
  const imaging = getImagingContext(context);
  const layers = await job.waitForLayers();
  return consumeImage(renderCleanImage(imaging, layers, edits), image => ({
    imageBase64: encodeJpeg(image),
    originalBase64: storedOriginalBase64 ?? encodeJpeg(job.crop),
    thumbnailBase64: createThumbnailJpeg(imaging, image),
    maskBase64: layers.mask && encodeMask(layers.mask),
    ...getImageSize(image),
    edits,
  }));
}
