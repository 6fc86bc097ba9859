import type {RgbaImage} from '../../platform/InferenceRuntime';
import {getLuminance} from '../pixels';
import {findDarkCells} from './findDarkCells';
import {findPaperCells} from './findPaperCells';
import {
  computeMean,
  createGrid,
  extractChannel,
  isOnBorder,
  markCells,
  mergeChannels,
  subtractCells,
  uniteCells,
  type Grid,
} from './grid';
import {inpaintGrid} from './inpaintGrid';
import {dilateGrid, erodeGrid, findSmoothCells} from './morphology';
import {markRegions, selectRegions} from './regions';
import {MASK_FILL_CHANNEL, MASK_PRINT_CHANNEL} from './segmentHandwriting';

export interface Figures {
  /** The color of bare paper wherever the background does not show it; transparent elsewhere. */
  paperPatches: RgbaImage;
  /** White over figures, and black elsewhere. */
  figures: RgbaImage;
}

const MIN_FILL_PROBABILITY = 0.5;
/** As a fraction of all cells. A larger flat area is the page itself. */
const MAX_FLAT_FILL_AREA = 0.4;
/** Strict, so that even the edge of pale shading divides two flat areas. */
const MIN_FLAT_RATIO = 0.95;
/** Either mean confirms a region. Text on a stain reaches neither. */
const MIN_MEAN_FILL_PROBABILITY = 0.2;
const MIN_MEAN_PRINT_PROBABILITY = 0.7;
/** A dark region with more of its cells on the crop's border is a strip of desk. */
const MAX_BORDER_FRACTION = 0.2;
/** A band covers at least this fraction of the crop's top or bottom row. */
const MIN_BAND_WIDTH = 0.75;
/** As a fraction of all cells. A larger region is a picture that the crop cuts through. */
const MAX_BAND_AREA = 0.2;
/** Relative to the paper. A darker band may carry white text, which needs its fill. */
const MIN_BAND_BRIGHTNESS = 0.6;
/** A smaller region is a bold glyph or a bullet, which is toned as text. */
const MIN_FIGURE_CELL_COUNT = 10;

/** In cells. The margin covers a figure's edge and tapering corners; the gap, a photo's highlights. */
const FIGURE_MARGIN = 2;
const FIGURE_GAP_RADIUS = 4;

/**
 * Finds the figures (fills, shading, photographs) in a grid of `background` colors, where dividing
 * by the background would hollow them out. `mask` is the model's output on the same grid.
 */
export function findFigures(background: RgbaImage, mask: RgbaImage | null): Figures {
  const channels = [0, 1, 2].map(channel => extractChannel(background, channel));
  const luminance = createGrid(background, index => getLuminance(background.pixels, index) / 255);
  const smoothPaperCells = findPaperCells(channels, luminance);
  const modelFills =
    mask === null ? markRegions(background, []) : findModelFills(mask, luminance, smoothPaperCells);
  const paperCells = subtractCells(smoothPaperCells, dilateGrid(modelFills, FIGURE_MARGIN));
  const paper = channels.map(channel => inpaintGrid(channel, paperCells));

  const darkCells = findDarkCells(channels, paper, paperCells);
  const printedCells = mask === null ? darkCells : selectConfirmedRegions(darkCells, mask);
  const pageCells = dropDeskRegions(uniteCells(printedCells, modelFills));
  const inkedCells = dropPaleBands(pageCells, luminance, inpaintGrid(luminance, paperCells));
  const figureCells = growFigures(inkedCells);
  const patchCells = uniteCells(figureCells, dilateGrid(inkedCells, 1));
  return {
    paperPatches: mergeChannels([...paper, patchCells]),
    figures: mergeChannels([
      figureCells,
      figureCells,
      figureCells,
      createGrid(background, () => 1),
    ]),
  };
}

/**
 * The model often marks only part of a wide fill, so each flat area is decided as a whole. Single
 * cells count only off the paper, where they are not the slope of a shadow.
 */
function findModelFills(mask: RgbaImage, luminance: Grid, paperCells: Grid): Grid {
  const fill = extractChannel(mask, MASK_FILL_CHANNEL);
  const flatCells = findSmoothCells(luminance, MIN_FLAT_RATIO);
  const flatFills = selectRegions(
    flatCells,
    region =>
      region.length <= MAX_FLAT_FILL_AREA * fill.values.length &&
      computeMean(fill, region) >= MIN_MEAN_FILL_PROBABILITY,
  );
  const likelyFills = markCells(fill, index => fill.values[index]! > MIN_FILL_PROBABILITY);
  return uniteCells(flatFills, subtractCells(likelyFills, uniteCells(flatCells, paperCells)));
}

/** Drops what the model does not confirm as print: stains, wrinkles and scribbles. */
function selectConfirmedRegions(cells: Grid, mask: RgbaImage): Grid {
  const fill = extractChannel(mask, MASK_FILL_CHANNEL);
  const print = extractChannel(mask, MASK_PRINT_CHANNEL);
  return selectRegions(
    cells,
    region =>
      computeMean(fill, region) >= MIN_MEAN_FILL_PROBABILITY ||
      computeMean(print, region) >= MIN_MEAN_PRINT_PROBABILITY,
  );
}

function dropDeskRegions(cells: Grid): Grid {
  return selectRegions(cells, region => {
    const borderCellCount = region.filter(index => isOnBorder(cells, index)).length;
    return borderCellCount <= MAX_BORDER_FRACTION * region.length;
  });
}

/** Drops a page's pale header or footer band, which is decoration and would only use up toner. */
function dropPaleBands(cells: Grid, luminance: Grid, paperLuminance: Grid): Grid {
  const {width, height} = cells;
  const bands = selectRegions(dilateGrid(cells, FIGURE_MARGIN), region => {
    const spansEdge = [0, height - 1].some(
      row =>
        region.filter(index => Math.floor(index / width) === row).length >= MIN_BAND_WIDTH * width,
    );
    const minLuminance = MIN_BAND_BRIGHTNESS * computeMean(paperLuminance, region);
    const isShallow = region.length <= MAX_BAND_AREA * cells.values.length;
    return spansEdge && isShallow && computeMean(luminance, region) >= minLuminance;
  });
  return subtractCells(cells, bands);
}

function growFigures(inkedCells: Grid): Grid {
  const cells = selectRegions(inkedCells, region => region.length >= MIN_FIGURE_CELL_COUNT);
  return erodeGrid(dilateGrid(cells, FIGURE_GAP_RADIUS), FIGURE_GAP_RADIUS - FIGURE_MARGIN);
}
