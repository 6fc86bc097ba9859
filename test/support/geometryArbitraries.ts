import fc from 'fast-check';

import {getRectCorners, isConvex, mapQuad} from '../../src/domain/quad';
import {MIN_REGION_SIZE, type Handle} from '../../src/domain/quadHandles';
import type {Point} from '../../src/types/geometry';

export const PROPERTY_OPTIONS = {seed: 20260114, numRuns: 200};

/** Hundredths, from `minimum` to `maximum`. */
function createFraction(minimum: number, maximum: number) {
  return fc.integer({min: minimum * 100, max: maximum * 100}).map(value => value / 100);
}

export function createPointArbitrary(minimum: number, maximum: number): fc.Arbitrary<Point> {
  return fc.record({x: createFraction(minimum, maximum), y: createFraction(minimum, maximum)});
}

export const rectArbitrary = fc.record({
  x: createFraction(0, 0.5),
  y: createFraction(0, 0.5),
  w: createFraction(0.05, 0.5),
  h: createFraction(0.05, 0.5),
});

/** Convex, clockwise and inside the image. */
export const quadArbitrary = fc
  .array(createPointArbitrary(-0.2, 0.2), {minLength: 4, maxLength: 4})
  .map(offsets =>
    mapQuad(getRectCorners({x: 0.25, y: 0.25, w: 0.5, h: 0.5}), (corner, index) => ({
      x: corner.x + offsets[index]!.x,
      y: corner.y + offsets[index]!.y,
    })),
  )
  .filter(quad => isConvex(quad, 5 * MIN_REGION_SIZE));

export const handleArbitrary: fc.Arbitrary<Handle> = fc.record({
  kind: fc.constantFrom('corner', 'edge', 'body'),
  index: fc.constantFrom(0, 1, 2, 3),
});

export function isInsideImage({x, y}: Point): boolean {
  return Math.min(x, y, 1 - x, 1 - y) >= -1e-9;
}

/** Returns a matcher for `value` that allows a rounding error in each of its numbers. */
export function matchApproximately<Value extends object>(value: Value): Value {
  return JSON.parse(JSON.stringify(value), (_, field) =>
    typeof field === 'number' ? expect.closeTo(field, 5) : field,
  );
}
