import fc from 'fast-check';

import {
  matchApproximately,
  createPointArbitrary,
  PROPERTY_OPTIONS,
} from '../../../test/support/geometryArbitraries';
import {
  getFittedFrame,
  getZoomedFrame,
  IDENTITY_TRANSFORM,
  pinchTransform,
  toContentPoint,
} from './zoomGeometry';

const LAYOUT = {
  viewportSize: {width: 420, height: 420},
  contentSize: {width: 2000, height: 1000},
  padding: 10,
  maxScale: 6,
};

test('content is centered at the largest size inside the padding', () => {
  expect(getFittedFrame(LAYOUT)).toEqual({x: 10, y: 110, width: 400, height: 200});
});

test('the content under the fingers follows them', () => {
  const from = {x: 150, y: 190};
  const to = {x: 180, y: 170};

  const frame = getZoomedFrame(LAYOUT, pinchTransform(LAYOUT, IDENTITY_TRANSFORM, from, to, 4));

  expect(toContentPoint(frame, to)).toEqual(matchApproximately({x: 0.35, y: 0.4}));
});

test('after any pinches the content covers its fitted frame, at most at the maximum scale', () => {
  const pinchArbitrary = fc.record({
    from: createPointArbitrary(0, 420),
    to: createPointArbitrary(0, 420),
    factor: fc.constantFrom(0.2, 0.9, 1, 1.5, 5),
  });

  fc.assert(
    fc.property(fc.array(pinchArbitrary), pinches => {
      const transform = pinches.reduce(
        (current, {from, to, factor}) => pinchTransform(LAYOUT, current, from, to, factor),
        IDENTITY_TRANSFORM,
      );
      const {x, y, width, height} = getZoomedFrame(LAYOUT, transform);

      expect(Math.max(x - 10, y - 110, 410 - x - width, 310 - y - height)).toBeLessThan(1e-6);
      expect(width).toBeLessThanOrEqual(2400);
    }),
    PROPERTY_OPTIONS,
  );
});
