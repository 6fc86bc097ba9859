import type {SkImage, SkRuntimeEffect, SkShader} from '@shopify/react-native-skia';
import type {Size} from '../types/geometry';
import {getImageSize} from './imageSize';
import type {ImagingContext, SkiaApi} from './ImagingContext';
import {renderImage} from './renderImage';
import {
  FILTER_LINEAR,
  FILTER_NEAREST,
  MIPMAP_LINEAR,
  MIPMAP_NONE,
  TILE_CLAMP,
} from './skiaConstants';

export type Sampling = 'nearest' | 'linear' | 'mipmap';

const effectsBySource = new Map<string, SkRuntimeEffect>();

/** Compiles SkSL once for the life of the app. */
export function compileEffect(skia: SkiaApi, source: string): SkRuntimeEffect {
  const effect = effectsBySource.get(source) ?? skia.RuntimeEffect.Make(source);
  if (effect === null) {
    throw new Error(`Cannot compile this shader:\n${source}`);
  }
  effectsBySource.set(source, effect);
  return effect;
}

/** Returns a shader that stretches `image` over `size`. The caller disposes of it. */
export function createImageShader(
  skia: SkiaApi,
  image: SkImage,
  size: Size,
  sampling: Sampling,
): SkShader {
  const matrix = skia.Matrix().scale(size.width / image.width(), size.height / image.height());
  const filter = sampling === 'nearest' ? FILTER_NEAREST : FILTER_LINEAR;
  const mipmap = sampling === 'mipmap' ? MIPMAP_LINEAR : MIPMAP_NONE;
  const shader = image.makeShaderOptions(TILE_CLAMP, TILE_CLAMP, filter, mipmap, matrix);
  matrix.dispose();
  return shader;
}

/** Runs the SkSL `source`, whose one child shader is `image`, over every pixel of `image`. */
export function filterImage(
  imaging: ImagingContext,
  image: SkImage,
  source: string,
  uniforms: number[] = [],
): SkImage {
  const {skia} = imaging;
  const size = getImageSize(image);
  const input = createImageShader(skia, image, size, 'nearest');
  const shader = compileEffect(skia, source).makeShaderWithChildren(uniforms, [input]);
  const paint = skia.Paint();
  try {
    paint.setShader(shader);
    return renderImage(imaging, size, canvas => canvas.drawPaint(paint));
  } finally {
    paint.dispose();
    shader.dispose();
    input.dispose();
  }
}
