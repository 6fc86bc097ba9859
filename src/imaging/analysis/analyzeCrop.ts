import type {SkImage} from '@shopify/react-native-skia';
import type {RgbaImage} from '../../platform/InferenceRuntime';
import type {Size} from '../../types/geometry';
import {capPixelCount, getImageSize, shrinkSize} from '../imageSize';
import type {ImagingContext} from '../ImagingContext';
import {createImageFromPixels} from '../pixels';
import {consumeImage, drawScaledImage, renderImage} from '../renderImage';
import {filterImage} from '../shaders';
import {INVERT_LIGHTNESS_SHADER, isDarkPage} from './darkPage';
import {estimateBackground} from './estimateBackground';
import {findFigures} from './findFigures';
import {measureLevels, type Levels} from './measureLevels';
import {averagePixels, samplePixels} from './samplePixels';

/** Everything that is computed once per crop. Each image is stretched over `size` when drawn. */
export interface CleanUpLayers {
  size: Size;
  crop: SkImage;
  /** Dark marks on a light ground: `crop` itself, or its inverse when `isInverted`. */
  page: SkImage;
  isInverted: boolean;
  /** `page` without its strokes. */
  background: SkImage;
  /** The color that bare paper has at each point: `background` without its fills. */
  paper: SkImage;
  /** White over fills, shading and photographs, and black elsewhere. */
  figures: SkImage;
  levels: Levels;
  /** Null until the model has run. */
  mask: SkImage | null;
}

/** JavaScript sees only grids of this many cells, which is what Hermes can afford. */
const MAX_CELL_COUNT = 14_000;
const MIN_CELL_EDGE = 6;

/** Analyzes `crop` without the model. The layers refer to `crop`. */
export function analyzeCrop(imaging: ImagingContext, crop: SkImage): CleanUpLayers {
  const size = getImageSize(crop);
  const isInverted = isDarkPage(samplePixels(imaging, crop, getGridSize(size)));
  const page = isInverted ? filterImage(imaging, crop, INVERT_LIGHTNESS_SHADER) : crop;
  const background = estimateBackground(imaging, page);
  return completeLayers(imaging, {size, crop, page, isInverted, background, mask: null});
}

/** Returns layers that share the images of `layers`, except for `paper`, `figures` and `mask`. */
export function applyMask(
  imaging: ImagingContext,
  layers: CleanUpLayers,
  mask: SkImage,
): CleanUpLayers {
  return completeLayers(imaging, {...layers, mask});
}

export function listLayerImages(layers: CleanUpLayers): SkImage[] {
  const {crop, page, background, paper, figures, mask} = layers;
  return [...new Set([crop, page, background, paper, figures, mask])].filter(
    image => image !== null,
  );
}

function completeLayers(
  imaging: ImagingContext,
  layers: Omit<CleanUpLayers, 'paper' | 'figures' | 'levels'>,
): CleanUpLayers {
  const {page, background, mask} = layers;
  const gridSize = getGridSize(layers.size);
  const sampleGrid = (image: SkImage): RgbaImage => samplePixels(imaging, image, gridSize);
  const averageGrid = (image: SkImage): RgbaImage => averagePixels(imaging, image, gridSize);

  const {paperPatches, figures} = findFigures(averageGrid(background), mask && averageGrid(mask));
  const paperSize = getImageSize(background);
  const paper = consumeImage(createImageFromPixels(imaging, paperPatches), patches =>
    renderImage(imaging, paperSize, canvas => {
      canvas.drawImage(background, 0, 0);
      drawScaledImage(canvas, patches, paperSize);
    }),
  );
  const levels = measureLevels(sampleGrid(page), sampleGrid(background), mask && sampleGrid(mask));
  return {...layers, paper, figures: createImageFromPixels(imaging, figures), levels};
}

function getGridSize(size: Size): Size {
  return capPixelCount(shrinkSize(size, 1 / MIN_CELL_EDGE), MAX_CELL_COUNT);
}
