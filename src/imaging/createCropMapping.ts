import {getRectCorners, mapQuad, rotatePoint} from '../domain/quad';
import {createRegion} from '../domain/quadHandles';
import type {NormalizedRect, Point} from '../types/geometry';
import type {Stroke} from '../types/imageEdits';
import type {Crop} from './cropImage';
import {computeQuadToSquareMatrix} from './homography';

type Vector = [number, number, number];
type Matrix = [Vector, Vector, Vector];

export interface CropMapping {
  /** Returns null when the new crop leaves `rect` out. */
  mapRect(rect: NormalizedRect): NormalizedRect | null;
  mapStrokes(strokes: readonly Stroke[]): Stroke[];
}

/**
 * Carries what was drawn on the crop `from` over to the crop `to` of the same photo.
 * `aspectRatio` is the width of `to` divided by its height, in pixels.
 */
export function createCropMapping(from: Crop, to: Crop, aspectRatio: number): CropMapping {
  const fromMatrix = invertProjection(computePhotoToCropMatrix(from));
  const toMatrix = computePhotoToCropMatrix(to);

  function mapPoint(point: Point): Point {
    return projectPoint(toMatrix, projectPoint(fromMatrix, point));
  }

  function mapRect(rect: NormalizedRect): NormalizedRect | null {
    return createRegion(getRectCorners(rect).map(mapPoint));
  }

  function mapBrushWidth(width: number): number {
    const left = mapPoint({x: 0.5 - width / 2, y: 0.5});
    const right = mapPoint({x: 0.5 + width / 2, y: 0.5});
    return Math.hypot(right.x - left.x, (right.y - left.y) / aspectRatio);
  }

  function mapStroke(stroke: Stroke): Stroke[] {
    if (stroke.tool === 'eraseArea') {
      const rect = mapRect(stroke.rect);
      return rect ? [{...stroke, rect}] : [];
    }
    return [{...stroke, width: mapBrushWidth(stroke.width), points: stroke.points.map(mapPoint)}];
  }

  return {mapRect, mapStrokes: strokes => strokes.flatMap(mapStroke)};
}

function computePhotoToCropMatrix({corners, quarterTurns}: Crop): Matrix {
  const values = computeQuadToSquareMatrix(
    mapQuad(corners, corner => rotatePoint(corner, (4 - quarterTurns) % 4)),
  );
  return [values.slice(0, 3), values.slice(3, 6), values.slice(6)] as Matrix;
}

/** Returns the adjugate, which differs from the inverse by a factor that projection cancels. */
function invertProjection([[a, b, c], [d, e, f], [g, h, i]]: Matrix): Matrix {
  return [
    [e * i - f * h, c * h - b * i, b * f - c * e],
    [f * g - d * i, a * i - c * g, c * d - a * f],
    [d * h - e * g, b * g - a * h, a * e - b * d],
  ];
}

function projectPoint(matrix: Matrix, point: Point): Point {
  const [x, y, w] = matrix.map(row => row[0] * point.x + row[1] * point.y + row[2]) as Vector;
  return {x: x / w, y: y / w};
}
