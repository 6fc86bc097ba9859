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
import {dilateGrid, erodeGrid} from './morphology';
import {findRegions, markRegions} from './regions';
import {MASK_FILL_CHANNEL, MASK_PRINT_CHANNEL} from './segmentHandwriting';

export interface Figures {
  /** The color of bare paper wherever the background does not show it; transparent elsewhere. */
  paperPatches: RgbaImage;
  /** White over figures, and black elsewhere. */
  figures: RgbaImage;
}

const MIN_FILL_PROBABILITY = 0.5;
const MIN_MEAN_PRINT_PROBABILITY = 0.25;
/** A dark region with more of its cells on the crop's border is a strip of desk. */
const MAX_BORDER_FRACTION = 0.25;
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
  const modelFills = mask === null ? markRegions(background, []) : findModelFills(mask);
  const paperCells = subtractCells(findPaperCells(channels, luminance), dilateGrid(modelFills, 1));
  const paper = channels.map(channel => inpaintGrid(channel, paperCells));

  const darkCells = findDarkCells(channels, paper, paperCells);
  const inkedCells = uniteCells(selectPrintedRegions(darkCells, mask), modelFills);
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

function findModelFills(mask: RgbaImage): Grid {
  const {values} = extractChannel(mask, MASK_FILL_CHANNEL);
  return markCells(mask, index => values[index]! > MIN_FILL_PROBABILITY);
}

/** Drops the desk, and whatever the model sees little print in: stains, wrinkles and scribbles. */
function selectPrintedRegions(cells: Grid, mask: RgbaImage | null): Grid {
  const print = mask && extractChannel(mask, MASK_PRINT_CHANNEL);
  const regions = findRegions(cells).filter(region => {
    const borderCellCount = region.filter(index => isOnBorder(cells, index)).length;
    return (
      borderCellCount <= MAX_BORDER_FRACTION * region.length &&
      (print === null || computeMean(print, region) >= MIN_MEAN_PRINT_PROBABILITY)
    );
  });
  return markRegions(cells, regions);
}

function growFigures(inkedCells: Grid): Grid {
  const regions = findRegions(inkedCells).filter(region => region.length >= MIN_FIGURE_CELL_COUNT);
  const cells = markRegions(inkedCells, regions);
  return regions.length === 0
    ? cells
    : erodeGrid(dilateGrid(cells, FIGURE_GAP_RADIUS), FIGURE_GAP_RADIUS - FIGURE_MARGIN);
}
