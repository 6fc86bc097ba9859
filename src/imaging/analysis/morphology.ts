import {markCells, type Grid} from './grid';

/** Replaces each cell with the maximum of the square of `radius` around it. */
export function dilateGrid(grid: Grid, radius: number): Grid {
  return filterGrid(grid, radius, Math.max);
}

/** Replaces each cell with the minimum of the square of `radius` around it. */
export function erodeGrid(grid: Grid, radius: number): Grid {
  return filterGrid(grid, radius, Math.min);
}

/** Marks the cells whose darkest neighbor is at least `minRatio` times their brightest. */
export function findSmoothCells(luminance: Grid, minRatio: number): Grid {
  const darkest = erodeGrid(luminance, 1).values;
  const brightest = dilateGrid(luminance, 1).values;
  return markCells(luminance, index => darkest[index]! >= minRatio * brightest[index]!);
}

function filterGrid(grid: Grid, radius: number, select: (...values: number[]) => number): Grid {
  // Most pages have no figure, so most sets of cells are empty.
  if (grid.values.every(value => value === 0)) {
    return grid;
  }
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
