import {setTimeout} from 'node:timers/promises';
import type {CDPSession, Locator} from 'playwright-core';

import type {Point} from '../../../src/types/geometry';

const MOVE_STEP_COUNT = 10;
/** A finger lifted in motion starts a fling, and Chromium gives no click to the tap that ends one. */
const REST_MILLISECONDS = 150;

/** Converts fractions (0–1) of the element's box to page coordinates. */
export async function getPagePoints(target: Locator, fractions: Point[]): Promise<Point[]> {
  const box = await target.boundingBox();
  if (!box) {
    throw new Error(`Cannot touch ${target}: it is not visible`);
  }
  return fractions.map(({x, y}) => ({x: box.x + x * box.width, y: box.y + y * box.height}));
}

/** Returns the points along `path`, with each segment divided into equal steps. */
function interpolatePath(path: Point[]): Point[] {
  return path.flatMap((start, index) => {
    const end = path[index + 1];
    if (!end) {
      return [start];
    }
    return Array.from({length: MOVE_STEP_COUNT}, (_, step) => ({
      x: start.x + ((end.x - start.x) * step) / MOVE_STEP_COUNT,
      y: start.y + ((end.y - start.y) * step) / MOVE_STEP_COUNT,
    }));
  });
}

/**
 * Moves one finger along each of `paths` at once, with trusted touch events. The paths have equal
 * lengths. `beforeRelease` runs while the fingers are still down.
 */
export async function performGesture(
  session: CDPSession,
  paths: Point[][],
  beforeRelease?: () => Promise<unknown>,
): Promise<void> {
  const tracks = paths.map(interpolatePath);
  const frameCount = tracks[0]?.length ?? 0;
  for (let frame = 0; frame < frameCount; frame++) {
    await session.send('Input.dispatchTouchEvent', {
      type: frame === 0 ? 'touchStart' : 'touchMove',
      touchPoints: tracks.map((track, id) => ({id, ...track[frame]!})),
    });
  }
  if (frameCount > 1) {
    await setTimeout(REST_MILLISECONDS);
  }
  await beforeRelease?.();
  await session.send('Input.dispatchTouchEvent', {type: 'touchEnd', touchPoints: []});
}
