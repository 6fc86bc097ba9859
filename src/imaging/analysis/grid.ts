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

/** Interleaves red, green, blue and alpha grids of 0–1 into an image. */
export function mergeChannels(channels: Grid[]): RgbaImage {
  const {width, height} = channels[0]!;
  const pixels = new Uint8Array(width * height * CHANNEL_COUNT);
  channels.forEach(({values}, channel) => {
    for (let index = 0; index < values.length; index++) {
      pixels[index * CHANNEL_COUNT + channel] = values[index]! * 255 + 0.5;
    }
  });
  return {width, height, pixels};
}

export function isOnBorder({width, height}: Size, index: number): boolean {
  const x = index % width;
  return x === 0 || x === width - 1 || index < width || index >= width * (height - 1);
}

export function uniteCells(first: Grid, second: Grid): Grid {
  return createGrid(first, index => Math.max(first.values[index]!, second.values[index]!));
}

export function subtractCells(cells: Grid, excludedCells: Grid): Grid {
  return createGrid(cells, index => cells.values[index]! * (1 - excludedCells.values[index]!));
}

export function computeMean(grid: Grid, indices: number[]): number {
  return indices.reduce((sum, index) => sum + grid.values[index]!, 0) / indices.length;
}
