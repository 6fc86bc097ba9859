import type {NormalizedRect, Point, Quad} from '../types/geometry';
import {clampValue} from './clampValue';
import {
  clampPoint,
  CORNER_INDEXES,
  getBoundingRect,
  getDistance,
  getEdge,
  getEdgeOffset,
  interpolatePoint,
  isConvex,
  mapQuad,
  type CornerIndex,
} from './quad';

/** The part of a quad that a drag holds. */
export type Handle = {kind: 'corner' | 'edge'; index: CornerIndex} | {kind: 'body'};

/** The least width and height of a region, as a fraction of the image. */
export const MIN_REGION_SIZE = 0.02;

/** Returns the point of edge `index` that is nearest to `point`. */
export function projectOntoEdge(quad: Quad, index: CornerIndex, point: Point): Point {
  'worklet';
  const [from, to] = getEdge(quad, index);
  const dotProduct = (point.x - from.x) * (to.x - from.x) + (point.y - from.y) * (to.y - from.y);
  return interpolatePoint(from, to, clampValue(dotProduct / getDistance(from, to) ** 2, 0, 1));
}

function findNearestIndex(distances: number[]): CornerIndex {
  'worklet';
  return distances.indexOf(Math.min(...distances)) as CornerIndex;
}

export function findNearestCorner(quad: Quad, point: Point): CornerIndex {
  'worklet';
  return findNearestIndex(quad.map(corner => getDistance(corner, point)));
}

/**
 * Returns the handle that a touch at `point` takes, or null when it is outside `quad` by more than
 * `hitRadius`. All three are in viewport points. The middle half of a small quad is always its body.
 */
export function findHandle(quad: Quad, point: Point, hitRadius: number): Handle | null {
  'worklet';
  const edgeLengths = CORNER_INDEXES.map(index => getDistance(...getEdge(quad, index)));
  const innerRadius = Math.min(hitRadius, Math.min(...edgeLengths) / 4);
  if (CORNER_INDEXES.every(index => getEdgeOffset(quad, index, point) > innerRadius)) {
    return {kind: 'body'};
  }

  const edgeDistances = CORNER_INDEXES.map(index =>
    getDistance(projectOntoEdge(quad, index, point), point),
  );
  if (Math.min(...edgeDistances) > hitRadius) {
    return null;
  }
  const edgeIndex = findNearestIndex(edgeDistances);
  const cornerIndex = findNearestCorner(quad, point);
  const cornerDistance = getDistance(quad[cornerIndex], point);
  const middle = interpolatePoint(...getEdge(quad, edgeIndex), 0.5);
  return cornerDistance <= Math.min(1.5 * hitRadius, getDistance(middle, point))
    ? {kind: 'corner', index: cornerIndex}
    : {kind: 'edge', index: edgeIndex};
}

/** Shortens `delta` so that `points` stay inside the image when they move by it. */
function limitDelta(points: Point[], delta: Point): Point {
  'worklet';
  const {x, y, w, h} = getBoundingRect(points);
  return {x: clampValue(delta.x, -x, 1 - x - w), y: clampValue(delta.y, -y, 1 - y - h)};
}

function holdsCorner(handle: Handle, index: number): boolean {
  'worklet';
  return (
    handle.kind === 'body' ||
    index === handle.index ||
    (handle.kind === 'edge' && index === (handle.index + 1) % 4)
  );
}

/** Moves the corners that `handle` holds by `delta`. Returns null if the quad would not be convex. */
export function dragQuad(quad: Quad, handle: Handle, delta: Point): Quad | null {
  'worklet';
  const isEdge = handle.kind === 'edge';
  const {x, y} = limitDelta(
    quad.filter((_, index) => holdsCorner(handle, index)),
    {
      x: isEdge && handle.index % 2 === 0 ? 0 : delta.x,
      y: isEdge && handle.index % 2 === 1 ? 0 : delta.y,
    },
  );
  const draggedQuad = mapQuad(quad, (corner, index) =>
    holdsCorner(handle, index) ? clampPoint({x: corner.x + x, y: corner.y + y}) : corner,
  );
  return isConvex(draggedQuad, MIN_REGION_SIZE / 2) ? draggedQuad : null;
}

/** A corner holds the two edges that meet at it. */
function holdsEdge(handle: Handle, index: CornerIndex): boolean {
  'worklet';
  return (
    handle.kind === 'body' ||
    index === handle.index ||
    (handle.kind === 'corner' && (index + 1) % 4 === handle.index)
  );
}

/** Moves the edges that `handle` holds by `delta`, inside the image and down to the least size. */
export function dragRect(rect: NormalizedRect, handle: Handle, delta: Point): NormalizedRect {
  'worklet';
  let {x: left, y: top} = rect;
  let right = left + rect.w;
  let bottom = top + rect.h;
  if (handle.kind === 'body') {
    const {x, y} = limitDelta([rect, {x: right, y: bottom}], delta);
    return {...rect, x: left + x, y: top + y};
  }
  const minWidth = Math.min(rect.w, MIN_REGION_SIZE);
  const minHeight = Math.min(rect.h, MIN_REGION_SIZE);
  if (holdsEdge(handle, 0)) {
    top = clampValue(top + delta.y, 0, bottom - minHeight);
  }
  if (holdsEdge(handle, 1)) {
    right = clampValue(right + delta.x, left + minWidth, 1);
  }
  if (holdsEdge(handle, 2)) {
    bottom = clampValue(bottom + delta.y, top + minHeight, 1);
  }
  if (holdsEdge(handle, 3)) {
    left = clampValue(left + delta.x, 0, right - minWidth);
  }
  return {x: left, y: top, w: right - left, h: bottom - top};
}

/** Returns the part of the box around `points` that is inside the image, or null if it is too small. */
export function createRegion(points: readonly Point[]): NormalizedRect | null {
  'worklet';
  const rect = getBoundingRect(points.map(clampPoint));
  return Math.min(rect.w, rect.h) >= MIN_REGION_SIZE / 2 ? rect : null;
}
