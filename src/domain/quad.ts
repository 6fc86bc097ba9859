import type {NormalizedRect, Point, Quad} from '../types/geometry';
import {clampValue} from './clampValue';

export type CornerIndex = 0 | 1 | 2 | 3;

/** Edge `index` runs clockwise from corner `index`: top, right, bottom, left. */
export const CORNER_INDEXES: readonly CornerIndex[] = [0, 1, 2, 3];

export const WHOLE_IMAGE: Quad = [
  {x: 0, y: 0},
  {x: 1, y: 0},
  {x: 1, y: 1},
  {x: 0, y: 1},
];

export function getDistance(from: Point, to: Point): number {
  'worklet';
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function clampPoint({x, y}: Point): Point {
  'worklet';
  return {x: clampValue(x, 0, 1), y: clampValue(y, 0, 1)};
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  'worklet';
  return {x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction};
}

export function mapQuad(quad: Quad, mapCorner: (corner: Point, index: number) => Point): Quad {
  'worklet';
  return quad.map(mapCorner) as Quad;
}

export function getEdge(quad: Quad, index: CornerIndex): [Point, Point] {
  'worklet';
  return [quad[index], quad[((index + 1) % 4) as CornerIndex]];
}

export function getRectCorners({x, y, w, h}: NormalizedRect): Quad {
  'worklet';
  return [
    {x, y},
    {x: x + w, y},
    {x: x + w, y: y + h},
    {x, y: y + h},
  ];
}

export function getBoundingRect(points: readonly Point[]): NormalizedRect {
  'worklet';
  const xs = points.map(point => point.x);
  const ys = points.map(point => point.y);
  const x = Math.min(...xs);
  const y = Math.min(...ys);
  return {x, y, w: Math.max(...xs) - x, h: Math.max(...ys) - y};
}

/** Returns the distance of `point` from the line through edge `index`; positive on the inner side. */
export function getEdgeOffset(quad: Quad, index: CornerIndex, point: Point): number {
  'worklet';
  const [from, to] = getEdge(quad, index);
  const crossProduct = (to.x - from.x) * (point.y - from.y) - (to.y - from.y) * (point.x - from.x);
  return crossProduct / getDistance(from, to);
}

/** True when every corner is at least `margin` inside the two edges that it is not on. */
export function isConvex(quad: Quad, margin: number): boolean {
  'worklet';
  return CORNER_INDEXES.every(index =>
    getEdge(quad, ((index + 2) % 4) as CornerIndex).every(
      corner => getEdgeOffset(quad, index, corner) >= margin,
    ),
  );
}

/** Returns where a point in fractions of an image lies after clockwise `quarterTurns` of the image. */
export function rotatePoint(point: Point, quarterTurns: number): Point {
  return quarterTurns === 0 ? point : rotatePoint({x: 1 - point.y, y: point.x}, quarterTurns - 1);
}

/** Returns the quad that covers the same region after one clockwise quarter turn of the image. */
export function rotateQuad([topLeft, topRight, bottomRight, bottomLeft]: Quad): Quad {
  return mapQuad([bottomLeft, topLeft, topRight, bottomRight], corner => rotatePoint(corner, 1));
}
