import {toContentPoint, toViewportPoint} from '../../../components/zoom/zoomGeometry';
import {
  clampPoint,
  CORNER_INDEXES,
  getBoundingRect,
  getDistance,
  getEdge,
  getEdgeOffset,
  getRectCorners,
  interpolatePoint,
  mapQuad,
} from '../../../domain/quad';
import {
  createRegion,
  dragQuad,
  dragRect,
  findHandle,
  findNearestCorner,
  projectOntoEdge,
  type Handle,
} from '../../../domain/quadHandles';
import type {CropMode} from '../../../stores/captureStore';
import type {Frame, Point, Quad} from '../../../types/geometry';

/** In viewport points on either side of the outline, which makes a 48-point target. */
const HANDLE_HIT_RADIUS = 24;

/** In viewport points. A shorter drag is a slipped tap, which must not replace the box. */
const MIN_DRAW_DISTANCE = 24;

/** A box that covers more of the photo than this is redrawn by any drag that misses its handles. */
const MAX_MOVABLE_AREA = 0.9;

/** In viewport points. Deeper inside such a box, a drag starts at a question's margin and draws. */
const EDGE_HANDLE_INNER_DEPTH = 10;

export interface CropDrag {
  mode: CropMode;
  startCorners: Quad;
  /** Null while a new box is drawn. */
  handle: Handle | null;
}

function touchesDrawnHandle(outline: Quad, touch: Point): boolean {
  'worklet';
  const edgeMiddles = CORNER_INDEXES.filter(
    index => getEdgeOffset(outline, index, touch) <= EDGE_HANDLE_INNER_DEPTH,
  ).map(index => interpolatePoint(...getEdge(outline, index), 0.5));
  return [...outline, ...edgeMiddles].some(point => getDistance(point, touch) <= HANDLE_HIT_RADIUS);
}

/** `touch` is in viewport points, and `frame` is the photo's. */
export function beginCropDrag(mode: CropMode, corners: Quad, frame: Frame, touch: Point): CropDrag {
  'worklet';
  const outline = mapQuad(corners, corner => toViewportPoint(frame, corner));
  let handle = findHandle(outline, touch, HANDLE_HIT_RADIUS);
  const {w, h} = getBoundingRect(corners);
  if (w * h > MAX_MOVABLE_AREA && !touchesDrawnHandle(outline, touch)) {
    handle = null;
  }
  if (handle === null && mode === 'corners') {
    handle = {kind: 'corner', index: findNearestCorner(outline, touch)};
  }
  return {mode, startCorners: corners, handle};
}

/**
 * Returns the corners after the finger has moved from `start` to `position`, or null if they would
 * be invalid. A handle moves by the finger's displacement, so it never jumps to the finger.
 */
export function computeDraggedCorners(
  {mode, startCorners, handle}: CropDrag,
  frame: Frame,
  start: Point,
  position: Point,
): Quad | null {
  'worklet';
  const from = toContentPoint(frame, start);
  const to = toContentPoint(frame, position);
  if (handle === null) {
    const rect = createRegion([from, to]);
    return rect && getDistance(start, position) >= MIN_DRAW_DISTANCE ? getRectCorners(rect) : null;
  }
  const delta = {x: to.x - from.x, y: to.y - from.y};
  return mode === 'box'
    ? getRectCorners(dragRect(getBoundingRect(startCorners), handle, delta))
    : dragQuad(startCorners, handle, delta);
}

/** Returns the point of the photo to magnify, in fractions, or null when the whole box moves. */
export function getMagnifiedPoint(
  handle: Handle | null,
  corners: Quad,
  finger: Point,
): Point | null {
  'worklet';
  switch (handle?.kind) {
    case 'body':
      return null;
    case 'corner':
      return corners[handle.index];
    case 'edge':
      return projectOntoEdge(corners, handle.index, finger);
    case undefined:
      return clampPoint(finger);
  }
}
