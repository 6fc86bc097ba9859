import type {SkImage} from '@shopify/react-native-skia';
import type {NormalizedRect} from '../types/geometry';
import {encodeJpeg} from './codec';
import {getImageSize, shrinkSize} from './imageSize';
import type {ImagingContext} from './ImagingContext';
import {consumeImage, drawScaledImage, renderImage} from './renderImage';
import {CLIP_INTERSECT} from './skiaConstants';

export const THUMBNAIL_ASPECT_RATIO = 3;
const MAX_THUMBNAIL_WIDTH = 900;

/** Recognizers miss glyphs that touch the edge, and ML Kit needs 32 px a side. */
const REGION_MARGIN = 16;

/** Returns a base64 JPEG of the top of `image` at full width. A short image is centered on white. */
export function createThumbnailJpeg(imaging: ImagingContext, image: SkImage): string {
  const contentSize = shrinkSize(getImageSize(image), MAX_THUMBNAIL_WIDTH / image.width());
  const size = {
    width: contentSize.width,
    height: Math.ceil(contentSize.width / THUMBNAIL_ASPECT_RATIO),
  };
  const thumbnail = renderImage(imaging, size, canvas => {
    canvas.translate(0, Math.max(0, Math.floor((size.height - contentSize.height) / 2)));
    drawScaledImage(canvas, image, contentSize);
  });
  return consumeImage(thumbnail, encodeJpeg);
}

/** Returns a base64 JPEG of `rect` inside a white margin, for text recognition. */
export function createRegionJpeg(
  imaging: ImagingContext,
  image: SkImage,
  rect: NormalizedRect,
): string {
  const width = Math.round(rect.w * image.width());
  const height = Math.round(rect.h * image.height());
  const size = {width: width + 2 * REGION_MARGIN, height: height + 2 * REGION_MARGIN};
  const region = renderImage(imaging, size, canvas => {
    canvas.translate(REGION_MARGIN, REGION_MARGIN);
    canvas.clipRect({x: 0, y: 0, width, height}, CLIP_INTERSECT, false);
    canvas.drawImage(
      image,
      -Math.round(rect.x * image.width()),
      -Math.round(rect.y * image.height()),
    );
  });
  return consumeImage(region, encodeJpeg);
}
