import type {NormalizedRect, Size} from '../types/geometry';

/** Returns the larger of the horizontal and the vertical gap; 0 if the rectangles overlap. */
function measureGap(first: NormalizedRect, second: NormalizedRect, frame: Size): number {
  const gapX = Math.max(first.x - second.x - second.w, second.x - first.x - first.w);
  const gapY = Math.max(first.y - second.y - second.h, second.y - first.y - first.h);
  return Math.max(0, gapX * frame.width, gapY * frame.height);
}

function measureShortSide(rect: NormalizedRect, frame: Size): number {
  return Math.min(rect.w * frame.width, rect.h * frame.height);
}

/**
 * Returns the margin, in the units of `frame`, that grows `rect` toward `targetSize`. It stops
 * halfway to the nearest other member of `allRects`, so that two margins never overlap.
 */
export function computeTouchMargin(
  rect: NormalizedRect,
  allRects: readonly NormalizedRect[],
  frame: Size,
  targetSize: number,
): number {
  const gaps = allRects
    .filter(other => other !== rect)
    .map(other => measureGap(rect, other, frame));
  return Math.max(0, Math.min(targetSize - measureShortSide(rect, frame), ...gaps)) / 2;
}

/** Returns whether some region is smaller than `minimumSize` even with its touch margin. */
export function hasUndersizedRegion(
  rects: readonly NormalizedRect[],
  frame: Size,
  minimumSize: number,
): boolean {
  return rects.some(rect => {
    const margin = computeTouchMargin(rect, rects, frame, minimumSize);
    return Math.round(measureShortSide(rect, frame) + 2 * margin) < minimumSize;
  });
}

/** Largest first: drawn in this order, the smaller of two overlapping regions receives the tap. */
export function sortByDescendingArea<Region extends {rect: NormalizedRect}>(
  regions: readonly Region[],
): Region[] {
  return [...regions].sort((a, b) => b.rect.w * b.rect.h - a.rect.w * a.rect.h);
}
