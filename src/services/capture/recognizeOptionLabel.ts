import {MAX_OPTION_LABEL_LENGTH} from '../../domain/inputSchemas';
import {decodeImage} from '../../imaging/codec';
import {createRegionJpeg} from '../../imaging/derivedImages';
import {consumeImage} from '../../imaging/renderImage';
import type {NormalizedRect} from '../../types/geometry';
import {getImagingContext} from '../getImagingContext';
import type {ServiceContext} from '../ServiceContext';
import {loadRecognitionScript} from '../settings';
import {createTemporaryDirectory} from '../temporaryFiles';

/** Returns the text inside `rect` as one line within the label limit, or '' on any failure. */
export async function recognizeOptionLabel(
  context: ServiceContext,
  imageBase64: string,
  rect: NormalizedRect,
): Promise<string> {
  try {
    const text = await recognizeRegion(context, imageBase64, rect);
    return Array.from(text.replace(/\s+/g, ' ').trim()).slice(0, MAX_OPTION_LABEL_LENGTH).join('');
  } catch (error) {
    console.warn('Failed to recognize an option label:', error);
    return '';
  }
}

async function recognizeRegion(context: ServiceContext, imageBase64: string, rect: NormalizedRect) {
  const imaging = getImagingContext(context);
  const script = await loadRecognitionScript(context);
  const regionBase64 = consumeImage(decodeImage(imaging, imageBase64), image =>
    createRegionJpeg(imaging, image, rect),
  );
  const directory = await createTemporaryDirectory(context);
  try {
    const path = `${directory}/option.jpg`;
    await context.fileStorage.writeBase64(path, regionBase64);
    return await context.textRecognizer.recognizeText(path, script);
  } finally {
    await context.fileStorage.deletePath(directory);
  }
}
