import type {SkCanvas, SkImage} from '@shopify/react-native-skia';
import type {Size} from '../types/geometry';
import {getImageSize} from './imageSize';
import type {ImagingContext} from './ImagingContext';
import {FILTER_LINEAR, MIPMAP_LINEAR} from './skiaConstants';

/**
 * Runs `draw` on a white offscreen canvas. The result is a CPU image, because a GPU image is valid
 * only on the thread that created it.
 */
export function renderImage(
  {skia, surfaceFactory}: ImagingContext,
  size: Size,
  draw: (canvas: SkCanvas) => void,
): SkImage {
  const surface = surfaceFactory.createSurface(size.width, size.height);
  try {
    const canvas = surface.getCanvas();
    canvas.clear(skia.Color('white'));
    draw(canvas);
    surface.flush();
    const image = consumeImage(surface.makeImageSnapshot(), snapshot =>
      snapshot.makeNonTextureImage(),
    );
    if (image === null) {
      throw new Error(`Cannot read back a ${size.width}×${size.height} surface`);
    }
    return image;
  } finally {
    surface.dispose();
  }
}

/** Returns `read(image)` and disposes of `image`. */
export function consumeImage<Result>(image: SkImage, read: (image: SkImage) => Result): Result {
  try {
    return read(image);
  } finally {
    image.dispose();
  }
}

/** Draws `image` at the origin, stretched to `size`. Mipmaps keep thin lines from aliasing. */
export function drawScaledImage(canvas: SkCanvas, image: SkImage, size: Size): void {
  const {width, height} = getImageSize(image);
  canvas.save();
  canvas.scale(size.width / width, size.height / height);
  canvas.drawImageOptions(image, 0, 0, FILTER_LINEAR, MIPMAP_LINEAR);
  canvas.restore();
}

export function resizeImage(imaging: ImagingContext, image: SkImage, size: Size): SkImage {
  return renderImage(imaging, size, canvas => drawScaledImage(canvas, image, size));
}
