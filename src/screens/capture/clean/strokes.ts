import {clampPoint, getBoundingRect, getDistance} from '../../../domain/quad';
import {toContentPoint, toViewportPoint} from '../../../components/zoom/zoomGeometry';
import type {Frame, Point} from '../../../types/geometry';
import type {Stroke} from '../../../types/imageEdits';

export type Tool = Stroke['tool'];

/** Brush diameters are in viewport points, so zooming in makes the brush finer on the page. */
const MIN_BRUSH_DIAMETER = 6;
export const MAX_BRUSH_DIAMETER = 44;

/** In viewport points. Closer touch samples add nothing that can be seen. */
const MIN_POINT_SPACING = 1.5;

/** `brushSize` is the slider's position, 0 to 1. */
export function getBrushDiameter(brushSize: number): number {
  'worklet';
  return MIN_BRUSH_DIAMETER + brushSize * (MAX_BRUSH_DIAMETER - MIN_BRUSH_DIAMETER);
}

/** `start` is a viewport point, and `frame` is where the page is in the viewport. */
export function beginStroke(tool: Tool, brushSize: number, frame: Frame, start: Point): Stroke {
  'worklet';
  const point = toContentPoint(frame, start);
  return tool === 'eraseArea'
    ? {tool, rect: getBoundingRect([clampPoint(point)])}
    : {tool, width: getBrushDiameter(brushSize) / frame.width, points: [point]};
}

export function extendStroke(stroke: Stroke, frame: Frame, start: Point, position: Point): Stroke {
  'worklet';
  const point = toContentPoint(frame, position);
  if (stroke.tool === 'eraseArea') {
    const corners = [clampPoint(toContentPoint(frame, start)), clampPoint(point)];
    return {tool: stroke.tool, rect: getBoundingRect(corners)};
  }
  const lastPosition = toViewportPoint(frame, stroke.points[stroke.points.length - 1]!);
  return getDistance(lastPosition, position) < MIN_POINT_SPACING
    ? stroke
    : {tool: stroke.tool, width: stroke.width, points: [...stroke.points, point]};
}

/** False for a stroke that cannot change the page, which would be an undo step without effect. */
export function touchesPage(stroke: Stroke, frame: Frame): boolean {
  'worklet';
  if (stroke.tool === 'eraseArea') {
    return stroke.rect.w > 0 && stroke.rect.h > 0;
  }
  const {x, y, w, h} = getBoundingRect(stroke.points);
  const radiusX = stroke.width / 2;
  const radiusY = (radiusX * frame.width) / frame.height;
  return x - radiusX < 1 && x + w + radiusX > 0 && y - radiusY < 1 && y + h + radiusY > 0;
}
