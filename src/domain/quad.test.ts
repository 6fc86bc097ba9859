import fc from 'fast-check';

import {
  matchApproximately,
  PROPERTY_OPTIONS,
  quadArbitrary,
} from '../../test/support/geometryArbitraries';
import {getRectCorners, isConvex, rotateQuad} from './quad';

test('a clockwise turn moves the top-left region to the top right', () => {
  const rotated = rotateQuad(getRectCorners({x: 0, y: 0, w: 0.5, h: 0.25}));

  expect(rotated).toEqual(getRectCorners({x: 0.75, y: 0, w: 0.25, h: 0.5}));
});

test('four turns restore any quad', () => {
  fc.assert(
    fc.property(quadArbitrary, quad => {
      expect(rotateQuad(rotateQuad(rotateQuad(rotateQuad(quad))))).toEqual(
        matchApproximately(quad),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('a quad with crossed edges is not convex', () => {
  const [topLeft, topRight, bottomRight, bottomLeft] = getRectCorners({x: 0, y: 0, w: 1, h: 1});

  expect(isConvex([topLeft, topRight, bottomLeft, bottomRight], 0.01)).toBe(false);
});

test('a quad with coinciding corners is not convex', () => {
  const [topLeft, , bottomRight, bottomLeft] = getRectCorners({x: 0, y: 0, w: 1, h: 1});

  expect(isConvex([topLeft, topLeft, bottomRight, bottomLeft], 0.01)).toBe(false);
});
