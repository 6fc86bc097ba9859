import type {SkImage} from '@shopify/react-native-skia';
import {capPixelCount, getImageSize, shrinkSize} from '../imageSize';
import type {ImagingContext} from '../ImagingContext';
import {consumeImage, resizeImage} from '../renderImage';
import {filterImage} from '../shaders';
import {measureStrokeWidth} from './measureStrokeWidth';
import {samplePixels} from './samplePixels';

const MAX_PIXEL_COUNT = 130_000;
/** In background pixels. A mark thinner than twice this is removed. */
const CLOSING_RADIUS = 3;
/** The closing must span this many stroke widths to remove a dense glyph. */
const WINDOW_STROKE_COUNT = 7;
const SCANLINE_COUNT = 16;

function createMorphologyShader(operation: 'max' | 'min'): string {
  return `
uniform shader image;
uniform vec2 direction;

vec4 main(vec2 position) {
  vec4 color = image.eval(position);
  for (int offset = 1; offset <= ${CLOSING_RADIUS}; offset++) {
    vec2 shift = direction * float(offset);
    color = ${operation}(color, ${operation}(image.eval(position - shift), image.eval(position + shift)));
  }
  return color;
}`;
}

const DILATE_SHADER = createMorphologyShader('max');
const ERODE_SHADER = createMorphologyShader('min');

const CLOSING_PASSES = [
  {source: DILATE_SHADER, direction: [1, 0]},
  {source: DILATE_SHADER, direction: [0, 1]},
  {source: ERODE_SHADER, direction: [1, 0]},
  {source: ERODE_SHADER, direction: [0, 1]},
];

/**
 * Returns a small image of `page` without its strokes: a morphological closing, which unlike a blur
 * keeps the edges of shadows where they are. Fills and photographs remain in it.
 */
export function estimateBackground(imaging: ImagingContext, page: SkImage): SkImage {
  const scanlines = samplePixels(imaging, page, {width: page.width(), height: SCANLINE_COUNT});
  const windowEdge = WINDOW_STROKE_COUNT * measureStrokeWidth(scanlines);
  const scale = Math.min(1 / 2, (2 * CLOSING_RADIUS + 1) / windowEdge);
  const size = capPixelCount(shrinkSize(getImageSize(page), scale), MAX_PIXEL_COUNT);
  let background = resizeImage(imaging, page, size);
  for (const {source, direction} of CLOSING_PASSES) {
    background = consumeImage(background, image => filterImage(imaging, image, source, direction));
  }
  return background;
}
