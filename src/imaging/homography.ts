import type {Point, Quad} from '../types/geometry';

type Vector = [number, number, number];

/** The rows of a 3×3 perspective matrix. */
export type Matrix = [Vector, Vector, Vector];

/** Returns the matrix that maps the corners of the convex `quad` to those of the unit square. */
export function computeQuadToSquareMatrix(quad: Quad): Matrix {
  const [topLeft, topRight, bottomRight, bottomLeft] = quad;

  // The square-to-quad matrix [a b c; d e f; g h 1] has a closed form.
  const right = {x: topRight.x - bottomRight.x, y: topRight.y - bottomRight.y};
  const bottom = {x: bottomLeft.x - bottomRight.x, y: bottomLeft.y - bottomRight.y};
  const skew = {
    x: topLeft.x - topRight.x + bottomRight.x - bottomLeft.x,
    y: topLeft.y - topRight.y + bottomRight.y - bottomLeft.y,
  };
  const g = computeCrossProduct(skew, bottom) / computeCrossProduct(right, bottom);
  const h = computeCrossProduct(right, skew) / computeCrossProduct(right, bottom);
  const a = topRight.x * (1 + g) - topLeft.x;
  const b = bottomLeft.x * (1 + h) - topLeft.x;
  const c = topLeft.x;
  const d = topRight.y * (1 + g) - topLeft.y;
  const e = bottomLeft.y * (1 + h) - topLeft.y;
  const f = topLeft.y;

  return invertMatrix([
    [a, b, c],
    [d, e, f],
    [g, h, 1],
  ]);
}

export function invertMatrix([[a, b, c], [d, e, f], [g, h, i]]: Matrix): Matrix {
  const adjugate: Matrix = [
    [e * i - f * h, c * h - b * i, b * f - c * e],
    [f * g - d * i, a * i - c * g, c * d - a * f],
    [d * h - e * g, b * g - a * h, a * e - b * d],
  ];
  const determinant = a * adjugate[0][0] + b * adjugate[1][0] + c * adjugate[2][0];
  return adjugate.map(row => row.map(value => value / determinant)) as Matrix;
}

export function projectPoint(matrix: Matrix, point: Point): Point {
  const [x, y, w] = matrix.map(row => row[0] * point.x + row[1] * point.y + row[2]) as Vector;
  return {x: x / w, y: y / w};
}

function computeCrossProduct(first: Point, second: Point): number {
  return first.x * second.y - first.y * second.x;
}
