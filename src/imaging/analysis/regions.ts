import type {Size} from '../../types/geometry';
import type {Grid} from './grid';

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

export function selectRegions(cells: Grid, isSelected: (region: number[]) => boolean): Grid {
  return markRegions(cells, findRegions(cells).filter(isSelected));
}
