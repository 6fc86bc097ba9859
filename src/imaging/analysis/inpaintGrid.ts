import {createGrid, markCells, type Grid} from './grid';

/**
 * Replaces the cells of `grid` that are not marked in `knownCells` with a smooth interpolation of
 * those that are, through a push-pull pyramid. With no known cell, `grid` is returned unchanged.
 */
export function inpaintGrid(grid: Grid, knownCells: Grid): Grid {
  if (!knownCells.values.includes(0) || !knownCells.values.includes(1)) {
    return grid;
  }
  const {width} = grid;
  const coarseSize = {width: Math.ceil(width / 2), height: Math.ceil(grid.height / 2)};
  const sums = new Float32Array(coarseSize.width * coarseSize.height);
  const counts = new Float32Array(sums.length);
  for (let index = 0; index < grid.values.length; index++) {
    if (knownCells.values[index] === 1) {
      const coarseIndex = ((index / width) >> 1) * coarseSize.width + ((index % width) >> 1);
      sums[coarseIndex]! += grid.values[index]!;
      counts[coarseIndex]! += 1;
    }
  }
  const coarseGrid = inpaintGrid(
    createGrid(coarseSize, index => sums[index]! / Math.max(1, counts[index]!)),
    markCells(coarseSize, index => counts[index]! > 0),
  );
  return createGrid(grid, index =>
    knownCells.values[index] === 1
      ? grid.values[index]!
      : sampleBilinear(
          coarseGrid,
          (index % width) / 2 - 0.25,
          Math.floor(index / width) / 2 - 0.25,
        ),
  );
}

function sampleBilinear({width, height, values}: Grid, x: number, y: number): number {
  const left = Math.max(0, Math.floor(x));
  const top = Math.max(0, Math.floor(y));
  const right = Math.min(width - 1, left + 1);
  const bottom = Math.min(height - 1, top + 1);
  const xWeight = Math.max(0, x - left);
  const yWeight = Math.max(0, y - top);
  const upper =
    values[top * width + left]! * (1 - xWeight) + values[top * width + right]! * xWeight;
  const lower =
    values[bottom * width + left]! * (1 - xWeight) + values[bottom * width + right]! * xWeight;
  return upper * (1 - yWeight) + lower * yWeight;
}
