import type {SkImage} from '@shopify/react-native-skia';

import {UserError} from '../../domain/UserError';
import type {ImageElement} from '../../domain/workbook/pageElements';
import {decodeImage} from '../../imaging/codec';
import {getImageSize, shrinkSize} from '../../imaging/imageSize';
import type {ImagingContext} from '../../imaging/ImagingContext';
import {consumeImage, resizeImage} from '../../imaging/renderImage';
import type {ServiceContext} from '../ServiceContext';
import {readStoredImage} from '../storedImages';

/** Returns the image of `element` at no more than `pixelsPerMillimeter`. The caller disposes of it. */
export async function loadPrintImage(
  context: ServiceContext,
  imaging: ImagingContext,
  {imageUri, questionNumber, frame}: ImageElement,
  pixelsPerMillimeter: number,
): Promise<SkImage> {
  let storedImage: SkImage;
  try {
    storedImage = decodeImage(imaging, await readStoredImage(context, imageUri));
  } catch (cause) {
    throw new UserError(
      `The image of question ${questionNumber} is missing or damaged. Go back and leave that question out, or open it and replace its image.`,
      {cause},
    );
  }
  return consumeImage(storedImage, image => {
    const scale = (frame.width * pixelsPerMillimeter) / image.width();
    return resizeImage(imaging, image, shrinkSize(getImageSize(image), scale));
  });
}
