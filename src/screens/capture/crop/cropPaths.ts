import {toViewportPoint} from '../../../components/zoom/zoomGeometry';
import {
  CORNER_INDEXES,
  getDistance,
  getEdge,
  interpolatePoint,
  mapQuad,
} from '../../../domain/quad';
import type {Frame, Point, Quad} from '../../../types/geometry';

// These functions return SVG path data in viewport points. Unlike an SkPath, it needs no disposal.

const EDGE_HANDLE_LENGTH = 26;
const EMPTY_PATH = 'M0 0';

export function toViewportQuad(frame: Frame, quad: Quad): Quad {
  'worklet';
  return mapQuad(quad, corner => toViewportPoint(frame, corner));
}

function formatLine(points: readonly Point[]): string {
  'worklet';
  return `M${points.map(({x, y}) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

export function formatOutlines(quads: readonly Quad[]): string {
  'worklet';
  return quads.map(quad => `${formatLine(quad)}Z`).join('');
}

/** A zero-length line at each point, which a round cap draws as a dot. */
export function formatDots(points: readonly Point[]): string {
  'worklet';
  return points.map(point => formatLine([point, point])).join('');
}

/** A bar in the middle of each edge that has room for one between its corner handles. */
export function formatEdgeHandles(quad: Quad): string {
  'worklet';
  const bars = CORNER_INDEXES.map(index => {
    const [from, to] = getEdge(quad, index);
    const halfLength = EDGE_HANDLE_LENGTH / getDistance(from, to) / 2;
    const ends = [0.5 - halfLength, 0.5 + halfLength].map(end => interpolatePoint(from, to, end));
    return halfLength < 0.25 ? formatLine(ends) : EMPTY_PATH;
  });
  return bars.join('');
}

export function formatCheckMarks(centers: readonly Point[]): string {
  'worklet';
  return centers.map(center => `${formatLine([center])}m-4.5 0l3 3.5l6 -7`).join('');
}

export function getQuadCenter([topLeft, topRight, bottomRight, bottomLeft]: Quad): Point {
  'worklet';
  return interpolatePoint(
    interpolatePoint(topLeft, bottomRight, 0.5),
    interpolatePoint(topRight, bottomLeft, 0.5),
    0.5,
  );
}
