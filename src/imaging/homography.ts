import type {Point, Quad} from '../types/geometry';

/**
 * Returns the row-major 3×3 perspective matrix that maps the corners of the convex `quad` to those
 * of the unit square.
 */
export function computeQuadToSquareMatrix(quad: Quad): number[] {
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

  const adjugate = [
    [e - f * h, c * h - b, b * f - c * e],
    [f * g - d, a - c * g, c * d - a * f],
    [d * h - e * g, b * g - a * h, a * e - b * d],
  ].flat();
  const determinant = a * (e - f * h) + b * (f * g - d) + c * (d * h - e * g);
  return adjugate.map(value => value / determinant);
}

function computeCrossProduct(first: Point, second: Point): number {
  return first.x * second.y - first.y * second.x;
}
