import type {SkImage} from '@shopify/react-native-skia';

import {UserError} from '../../domain/UserError';
import type {ImageElement} from '../../domain/workbook/pageElements';
import {decodeImage} from '../../imaging/codec';
import type {ImagingContext} from '../../imaging/ImagingContext';
import type {ServiceContext} from '../ServiceContext';
import {readStoredImage} from '../storedImages';

/** Returns the image of `element` at no more than `pixelsPerMillimeter`. The caller disposes of it. */
export async function loadPrintImage(
  context: ServiceContext,
  imaging: ImagingContext,
  {imageUri, questionNumber, frame}: ImageElement,
  pixelsPerMillimeter: number,
): Promise<SkImage> {
  const base64 = await readStoredImage(context, imageUri).catch(cause => {
    throw createImageError(questionNumber, 'missing', cause);
  });
  try {
    return decodeImage(imaging, base64, Math.max(frame.width, frame.height) * pixelsPerMillimeter);
  } catch (error) {
    // The decoder's own message is written for a photo that the user has just picked.
    throw error instanceof UserError ? createImageError(questionNumber, 'damaged', error) : error;
  }
}

function createImageError(questionNumber: number, fault: 'missing' | 'damaged', cause: unknown) {
  return new UserError(
    `The image of question ${questionNumber} is ${fault}. Go back and leave that question out, or open it in its note and replace the image.`,
    {cause},
  );
}
