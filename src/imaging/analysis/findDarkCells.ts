import {createGrid, markCells, uniteCells, type Grid} from './grid';
import {dilateGrid, erodeGrid} from './morphology';

/** Brightness relative to the surrounding paper. Light shading must also span 3×3 cells. */
const MAX_DARK_FILL_RATIO = 0.7;
const MAX_LIGHT_FILL_RATIO = 0.88;
const MIN_HIGHLIGHTER_PEAK_RATIO = 0.85;
const MIN_HIGHLIGHTER_CHROMA = 0.25;
/** In cells. */
const PENUMBRA_RADIUS = 2;

/**
 * Marks the cells where `background` is darker than any `paper` nearby, which the edge of a shadow
 * is not. Both are red, green and blue grids. Highlighter is left unmarked, so that it counts as the
 * paper's color and is divided away.
 */
export function findDarkCells(background: Grid[], paper: Grid[], paperCells: Grid): Grid {
  const paperGreen = paper[1]!;
  const darkestPaperGreen = erodeGrid(paperGreen, PENUMBRA_RADIUS);

  function getRatio(channel: number, index: number): number {
    return background[channel]!.values[index]! / paper[channel]!.values[index]!;
  }

  const {values: ratios} = createGrid(paperCells, index => {
    if (paperCells.values[index] === 1) {
      return 1;
    }
    const red = getRatio(0, index);
    const green = getRatio(1, index);
    const blue = getRatio(2, index);
    const peak = Math.max(red, green, blue);
    const chroma = peak - Math.min(red, green, blue);
    const isHighlighter = peak > MIN_HIGHLIGHTER_PEAK_RATIO && chroma > MIN_HIGHLIGHTER_CHROMA;
    const shadowCorrection = paperGreen.values[index]! / darkestPaperGreen.values[index]!;
    return isHighlighter ? 1 : ((red + green + blue) / 3) * shadowCorrection;
  });

  const lightCells = markCells(paperCells, index => ratios[index]! < MAX_LIGHT_FILL_RATIO);
  const darkCells = markCells(paperCells, index => ratios[index]! < MAX_DARK_FILL_RATIO);
  return uniteCells(dilateGrid(erodeGrid(lightCells, 1), 1), darkCells);
}
