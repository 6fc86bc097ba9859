import type {SkImage} from '@shopify/react-native-skia';
import type {RgbaImage} from '../../platform/InferenceRuntime';
import type {Size} from '../../types/geometry';
import type {ImagingContext} from '../ImagingContext';
import {readPixels} from '../pixels';
import {consumeImage, renderImage, resizeImage} from '../renderImage';
import {FILTER_NEAREST, MIPMAP_NONE} from '../skiaConstants';

/** Reads one unfiltered pixel of `image` per cell of a `size` grid, so ink keeps its darkness. */
export function samplePixels(imaging: ImagingContext, image: SkImage, size: Size): RgbaImage {
  const samples = renderImage(imaging, size, canvas => {
    canvas.scale(size.width / image.width(), size.height / image.height());
    canvas.drawImageOptions(image, 0, 0, FILTER_NEAREST, MIPMAP_NONE);
  });
  return consumeImage(samples, readPixels);
}

/** Reads the mean color of `image` in each cell of a `size` grid. */
export function averagePixels(imaging: ImagingContext, image: SkImage, size: Size): RgbaImage {
  return consumeImage(resizeImage(imaging, image, size), readPixels);
}
