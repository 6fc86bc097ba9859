import {getRectCorners, mapQuad, rotatePoint} from '../domain/quad';
import {createRegion} from '../domain/quadHandles';
import type {NormalizedRect, Point} from '../types/geometry';
import type {Stroke} from '../types/imageEdits';
import type {Crop} from './cropImage';
import {computeQuadToSquareMatrix, invertMatrix, projectPoint, type Matrix} from './homography';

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
  const fromMatrix = invertMatrix(computePhotoToCropMatrix(from));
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
  return computeQuadToSquareMatrix(
    mapQuad(corners, corner => rotatePoint(corner, (4 - quarterTurns) % 4)),
  );
}
