import type {RgbaImage} from '../../platform/InferenceRuntime';
import type {Size} from '../../types/geometry';
import {CHANNEL_COUNT} from '../pixels';

/** One number per cell, row by row. A grid of 0s and 1s marks a set of cells. */
export interface Grid extends Size {
  values: Float32Array;
}

export function createGrid({width, height}: Size, getValue: (index: number) => number): Grid {
  const values = new Float32Array(width * height);
  for (let index = 0; index < values.length; index++) {
    values[index] = getValue(index);
  }
  return {width, height, values};
}

export function markCells(size: Size, isMarked: (index: number) => boolean): Grid {
  return createGrid(size, index => (isMarked(index) ? 1 : 0));
}

/** Returns one channel of `image`, scaled to 0–1. */
export function extractChannel(image: RgbaImage, channel: number): Grid {
  return createGrid(image, index => image.pixels[index * CHANNEL_COUNT + channel]! / 255);
}

export function computeMean(grid: Grid, indices: number[]): number {
  return indices.reduce((sum, index) => sum + grid.values[index]!, 0) / indices.length;
}

/** Replaces each cell with the maximum of the square of `radius` around it. */
export function dilateGrid(grid: Grid, radius: number): Grid {
  return filterGrid(grid, radius, Math.max);
}

/** Replaces each cell with the minimum of the square of `radius` around it. */
export function erodeGrid(grid: Grid, radius: number): Grid {
  return filterGrid(grid, radius, Math.min);
}

function filterGrid(grid: Grid, radius: number, select: (...values: number[]) => number): Grid {
  const {width, height} = grid;
  let {values} = grid;
  for (let pass = 0; pass < radius; pass++) {
    const rows = new Float32Array(values.length);
    for (let index = 0; index < rows.length; index++) {
      const x = index % width;
      const left = values[x > 0 ? index - 1 : index]!;
      const right = values[x < width - 1 ? index + 1 : index]!;
      rows[index] = select(left, values[index]!, right);
    }
    values = new Float32Array(rows.length);
    for (let index = 0; index < rows.length; index++) {
      const center = rows[index]!;
      values[index] = select(rows[index - width] ?? center, center, rows[index + width] ?? center);
    }
  }
  return {width, height, values};
}

/** Returns the cell indices of each 4-connected region of the marked `cells`. */
export function findRegions(cells: Grid): number[][] {
  const {width} = cells;
  const unvisited = cells.values.slice();
  const regions: number[][] = [];

  function visitCell(index: number, region: number[]): void {
    if (unvisited[index] === 1) {
      unvisited[index] = 0;
      region.push(index);
    }
  }

  for (let start = unvisited.indexOf(1); start !== -1; start = unvisited.indexOf(1, start)) {
    const region: number[] = [];
    visitCell(start, region);
    for (let position = 0; position < region.length; position++) {
      const index = region[position]!;
      const x = index % width;
      visitCell(x > 0 ? index - 1 : index, region);
      visitCell(x < width - 1 ? index + 1 : index, region);
      visitCell(index - width, region);
      visitCell(index + width, region);
    }
    regions.push(region);
  }
  return regions;
}

export function markRegions({width, height}: Size, regions: number[][]): Grid {
  const values = new Float32Array(width * height);
  for (const region of regions) {
    for (const index of region) {
      values[index] = 1;
    }
  }
  return {width, height, values};
}
