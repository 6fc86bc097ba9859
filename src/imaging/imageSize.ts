import type {SkImage} from '@shopify/react-native-skia';
import type {Size} from '../types/geometry';

export function getImageSize(image: SkImage): Size {
  return {width: image.width(), height: image.height()};
}

/** Multiplies `size` by `scale`, but by no more than 1, and rounds to whole pixels. */
export function shrinkSize(size: Size, scale: number): Size {
  const cappedScale = Math.min(1, scale);
  return {
    width: Math.max(1, Math.round(size.width * cappedScale)),
    height: Math.max(1, Math.round(size.height * cappedScale)),
  };
}

export function capLongEdge(size: Size, maxLongEdge: number): Size {
  return shrinkSize(size, maxLongEdge / Math.max(size.width, size.height));
}

export function capPixelCount(size: Size, maxPixelCount: number): Size {
  return shrinkSize(size, Math.sqrt(maxPixelCount / (size.width * size.height)));
}
