import type {NormalizedRect, Quad} from '../types/geometry';
import {clampPoint, interpolatePoint, isConvex, WHOLE_IMAGE} from './quad';
import {MIN_REGION_SIZE} from './quadHandles';

/** Less room than this fraction of the saved question's height is taken to be the page margin. */
const MIN_HEIGHT_RATIO = 0.4;

const FIRST_OPTION_RECT: NormalizedRect = {x: 0.05, y: 0.4, w: 0.45, h: 0.14};

/** Continues the sides of `saved` downwards by its own height, which keeps its tilt and perspective. */
export function suggestNextCrop([topLeft, topRight, bottomRight, bottomLeft]: Quad): Quad {
  const heightRatio = Math.min(
    1,
    (1 - bottomLeft.y) / (bottomLeft.y - topLeft.y),
    (1 - bottomRight.y) / (bottomRight.y - topRight.y),
  );
  const next: Quad = [
    bottomLeft,
    bottomRight,
    clampPoint(interpolatePoint(topRight, bottomRight, 1 + heightRatio)),
    clampPoint(interpolatePoint(topLeft, bottomLeft, 1 + heightRatio)),
  ];
  return heightRatio >= MIN_HEIGHT_RATIO && isConvex(next, MIN_REGION_SIZE) ? next : WHOLE_IMAGE;
}

function isInsideImage({x, y, w, h}: NormalizedRect): boolean {
  return x >= 0 && y >= 0 && x + w <= 1 && y + h <= 1;
}

/**
 * Returns a box like the last of `rects`: one more step in the direction of the last two, or else
 * below, beside or diagonally over the last.
 */
export function suggestOptionRect(rects: readonly NormalizedRect[]): NormalizedRect {
  const last = rects.at(-1);
  if (last === undefined) {
    return FIRST_OPTION_RECT;
  }
  const previous = rects.at(-2);
  const candidates = [
    ...(previous ? [{...last, x: 2 * last.x - previous.x, y: 2 * last.y - previous.y}] : []),
    {...last, y: last.y + last.h},
    {...last, x: last.x + last.w},
    {...last, x: last.x + MIN_REGION_SIZE, y: last.y - MIN_REGION_SIZE},
  ];
  return candidates.find(isInsideImage) ?? FIRST_OPTION_RECT;
}
