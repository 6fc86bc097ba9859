import type {RgbaImage} from '../../platform/InferenceRuntime';
import {CHANNEL_COUNT, getLuminance} from '../pixels';
import {findPaperCells} from './findPaperCells';
import {computeMean, createGrid, dilateGrid, erodeGrid, extractChannel} from './grid';
import {findRegions, markCells, markRegions, type Grid} from './grid';
import {inpaintGrid} from './inpaintGrid';
import {MASK_FILL_CHANNEL, MASK_PRINT_CHANNEL} from './segmentHandwriting';

/** Brightness relative to the surrounding paper. Light shading must also span 3×3 cells. */
const MAX_DARK_FILL_RATIO = 0.6;
const MAX_LIGHT_FILL_RATIO = 0.88;
const MIN_HIGHLIGHTER_PEAK_RATIO = 0.85;
const MIN_HIGHLIGHTER_CHROMA = 0.25;

const MIN_FILL_PROBABILITY = 0.5;
const MIN_MEAN_PRINT_PROBABILITY = 0.25;

/** In cells. It covers a figure's edge and tapering corners. */
const FIGURE_MARGIN = 2;

/**
 * Finds the figures (fills, shading, photographs) in a grid of `background` colors, where dividing
 * by the background would hollow them out. `mask` is the model's output on the same grid.
 *
 * In the result, alpha marks the figures, and RGB is the color that bare paper would have there.
 */
export function findFigures(background: RgbaImage, mask: RgbaImage | null): RgbaImage {
  const channels = [0, 1, 2].map(channel => extractChannel(background, channel));
  const luminance = createGrid(background, index => getLuminance(background.pixels, index) / 255);
  const modelFills = mask === null ? markRegions(background, []) : findModelFills(mask);
  const paperCells = subtractCells(findPaperCells(channels, luminance), dilateGrid(modelFills, 1));
  const paper = channels.map(channel => inpaintGrid(channel, paperCells));

  const darkCells = findDarkCells(channels, paper, paperCells);
  const printedCells = mask === null ? darkCells : keepPrintedRegions(darkCells, mask);
  const figureCells = dilateGrid(uniteCells(printedCells, modelFills), FIGURE_MARGIN);

  const pixels = new Uint8Array(background.pixels.length);
  [...paper, figureCells].forEach(({values}, channel) => {
    for (let index = 0; index < values.length; index++) {
      pixels[index * CHANNEL_COUNT + channel] = values[index]! * 255 + 0.5;
    }
  });
  return {width: background.width, height: background.height, pixels};
}

function findModelFills(mask: RgbaImage): Grid {
  const {values} = extractChannel(mask, MASK_FILL_CHANNEL);
  return markCells(mask, index => values[index]! > MIN_FILL_PROBABILITY);
}

/** Marks the cells that are darker than any paper near them, which a shadow's edge is not. */
function findDarkCells(channels: Grid[], paper: Grid[], paperCells: Grid): Grid {
  const [red, green, blue] = channels.map(({values}) => values);
  const [paperRed, paperGreen, paperBlue] = paper.map(({values}) => values);
  const darkestPaperGreen = erodeGrid(paper[1]!, 2).values;
  const ratios = createGrid(paperCells, index => {
    if (paperCells.values[index] === 1) {
      return 1;
    }
    const redRatio = red![index]! / paperRed![index]!;
    const greenRatio = green![index]! / paperGreen![index]!;
    const blueRatio = blue![index]! / paperBlue![index]!;
    const peak = Math.max(redRatio, greenRatio, blueRatio);
    const chroma = peak - Math.min(redRatio, greenRatio, blueRatio);
    const isHighlighter = peak > MIN_HIGHLIGHTER_PEAK_RATIO && chroma > MIN_HIGHLIGHTER_CHROMA;
    const shadowCorrection = paperGreen![index]! / darkestPaperGreen[index]!;
    return isHighlighter ? 1 : ((redRatio + greenRatio + blueRatio) / 3) * shadowCorrection;
  });
  const lightAreas = erodeGrid(
    markCells(ratios, index => ratios.values[index]! < MAX_LIGHT_FILL_RATIO),
    1,
  );
  return uniteCells(
    dilateGrid(lightAreas, 1),
    markCells(ratios, index => ratios.values[index]! < MAX_DARK_FILL_RATIO),
  );
}

/** Drops the regions in which the model sees almost no print: stains, wrinkles and scribbles. */
function keepPrintedRegions(cells: Grid, mask: RgbaImage): Grid {
  const print = extractChannel(mask, MASK_PRINT_CHANNEL);
  return markRegions(
    cells,
    findRegions(cells).filter(region => computeMean(print, region) >= MIN_MEAN_PRINT_PROBABILITY),
  );
}

function uniteCells(first: Grid, second: Grid): Grid {
  return createGrid(first, index => Math.max(first.values[index]!, second.values[index]!));
}

function subtractCells(cells: Grid, excludedCells: Grid): Grid {
  return createGrid(cells, index => cells.values[index]! * (1 - excludedCells.values[index]!));
}
