import fc from 'fast-check';

import {
  matchApproximately,
  isInsideImage,
  PROPERTY_OPTIONS,
  quadArbitrary,
  rectArbitrary,
} from '../../test/support/geometryArbitraries';
import {getRectCorners, isConvex, WHOLE_IMAGE} from './quad';
import {suggestNextCrop, suggestOptionRect} from './suggestRegion';

test('the next crop lies directly below the saved one', () => {
  expect(suggestNextCrop(getRectCorners({x: 0.1, y: 0.1, w: 0.8, h: 0.2}))).toEqual(
    matchApproximately(getRectCorners({x: 0.1, y: 0.3, w: 0.8, h: 0.2})),
  );
});

test('the next crop is the whole photo after the bottom of the page', () => {
  expect(suggestNextCrop(getRectCorners({x: 0.1, y: 0.7, w: 0.4, h: 0.25}))).toBe(WHOLE_IMAGE);
});

test('the next crop is always a convex quad inside the photo', () => {
  fc.assert(
    fc.property(quadArbitrary, quad => {
      const next = suggestNextCrop(quad);

      expect(isConvex(next, 0.01) && next.every(isInsideImage)).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});

test('the next option box repeats the step between the last two', () => {
  const rects = [0, 0.25].map(x => ({x, y: 0.8, w: 0.2, h: 0.1}));

  expect(suggestOptionRect(rects)).toEqual(matchApproximately({x: 0.5, y: 0.8, w: 0.2, h: 0.1}));
});

test('the next option box is always inside the image', () => {
  fc.assert(
    fc.property(fc.array(rectArbitrary, {maxLength: 9}), rects => {
      expect(getRectCorners(suggestOptionRect(rects)).every(isInsideImage)).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});
