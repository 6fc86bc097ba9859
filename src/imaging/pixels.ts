import type {ImageInfo, SkImage} from '@shopify/react-native-skia';
import type {RgbaImage} from '../platform/InferenceRuntime';
import type {Size} from '../types/geometry';
import {getImageSize} from './imageSize';
import type {ImagingContext} from './ImagingContext';
import {ALPHA_TYPE_UNPREMULTIPLIED, COLOR_TYPE_RGBA} from './skiaConstants';

export const CHANNEL_COUNT = 4;

/** Skia's default channel order depends on the platform, so every transfer names this one. */
export function getRgbaInfo({width, height}: Size): ImageInfo {
  return {width, height, colorType: COLOR_TYPE_RGBA, alphaType: ALPHA_TYPE_UNPREMULTIPLIED};
}

export function readPixels(image: SkImage): RgbaImage {
  const size = getImageSize(image);
  const pixels = image.readPixels(0, 0, getRgbaInfo(size));
  if (pixels === null) {
    throw new Error(`Cannot read the pixels of a ${size.width}×${size.height} image`);
  }
  return {...size, pixels: pixels as Uint8Array};
}

export function createImageFromPixels({skia}: ImagingContext, source: RgbaImage): SkImage {
  const data = skia.Data.fromBytes(source.pixels);
  const image = skia.Image.MakeImage(getRgbaInfo(source), data, source.width * CHANNEL_COUNT);
  data.dispose();
  if (image === null) {
    throw new Error(
      `Cannot create a ${source.width}×${source.height} image from ${source.pixels.length} bytes`,
    );
  }
  return image;
}

/** Returns the Rec. 601 luminance (0–255) of the pixel at `pixelIndex`. */
export function getLuminance(pixels: ArrayLike<number>, pixelIndex: number): number {
  const offset = pixelIndex * CHANNEL_COUNT;
  return 0.299 * pixels[offset]! + 0.587 * pixels[offset + 1]! + 0.114 * pixels[offset + 2]!;
}
