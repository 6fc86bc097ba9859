import fc from 'fast-check';

import {
  matchApproximately,
  createPointArbitrary,
  handleArbitrary,
  isInsideImage,
  PROPERTY_OPTIONS,
  quadArbitrary,
  rectArbitrary,
} from '../../test/support/geometryArbitraries';
import {getRectCorners, isConvex} from './quad';
import {createRegion, dragQuad, dragRect, findHandle, MIN_REGION_SIZE} from './quadHandles';

const RECT = {x: 0.2, y: 0.2, w: 0.4, h: 0.4};
const deltaArbitrary = createPointArbitrary(-1.5, 1.5);

describe('findHandle', () => {
  const outline = getRectCorners({x: 100, y: 100, w: 200, h: 120});

  test.each([
    ['outside a corner', {x: 88, y: 90}, {kind: 'corner', index: 0}],
    ['inside a corner', {x: 288, y: 210}, {kind: 'corner', index: 2}],
    ['the middle of an edge', {x: 310, y: 160}, {kind: 'edge', index: 1}],
    ['along an edge', {x: 150, y: 230}, {kind: 'edge', index: 2}],
    ['the middle', {x: 200, y: 160}, {kind: 'body'}],
    ['beyond the hit radius', {x: 200, y: 60}, null],
  ])('resolves a touch %s', (_, touch, expected) => {
    expect(findHandle(outline, touch, 24)).toEqual(expected);
  });

  test('the middle of a box smaller than the hit radius is its body', () => {
    const smallOutline = getRectCorners({x: 0, y: 0, w: 80, h: 16});

    expect(findHandle(smallOutline, {x: 40, y: 8}, 24)).toEqual({kind: 'body'});
  });
});

describe('dragRect', () => {
  test('a corner moves its two edges', () => {
    expect(dragRect(RECT, {kind: 'corner', index: 0}, {x: 0.1, y: -0.1})).toEqual(
      matchApproximately({x: 0.3, y: 0.1, w: 0.3, h: 0.5}),
    );
  });

  test('an edge ignores movement along itself', () => {
    expect(dragRect(RECT, {kind: 'edge', index: 2}, {x: 0.3, y: 0.1})).toEqual(
      matchApproximately({...RECT, h: 0.5}),
    );
  });

  test('the body keeps its size against the border of the image', () => {
    expect(dragRect(RECT, {kind: 'body'}, {x: 1, y: -1})).toEqual(
      matchApproximately({...RECT, x: 0.6, y: 0}),
    );
  });

  test('no drag leaves the image or collapses the box', () => {
    fc.assert(
      fc.property(rectArbitrary, handleArbitrary, deltaArbitrary, (rect, handle, delta) => {
        const dragged = dragRect(rect, handle, delta);

        expect(getRectCorners(dragged).every(isInsideImage)).toBe(true);
        expect(Math.min(dragged.w, dragged.h)).toBeGreaterThan(MIN_REGION_SIZE - 1e-9);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('dragQuad', () => {
  test('a corner moves alone', () => {
    const [, ...otherCorners] = getRectCorners(RECT);

    expect(dragQuad(getRectCorners(RECT), {kind: 'corner', index: 0}, {x: 0.1, y: -0.1})).toEqual(
      matchApproximately([{x: 0.3, y: 0.1}, ...otherCorners]),
    );
  });

  test('a corner cannot cross the diagonal', () => {
    expect(dragQuad(getRectCorners(RECT), {kind: 'corner', index: 0}, {x: 0.3, y: 0.3})).toBeNull();
  });

  test('every accepted drag gives a convex quad inside the image', () => {
    fc.assert(
      fc.property(quadArbitrary, handleArbitrary, deltaArbitrary, (quad, handle, delta) => {
        const dragged = dragQuad(quad, handle, delta);
        fc.pre(dragged !== null);

        expect(isConvex(dragged, 0.001) && dragged.every(isInsideImage)).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('createRegion', () => {
  test('accepts a drag in any direction, and clips it to the image', () => {
    const points = [
      {x: 1.2, y: 0.5},
      {x: 0.5, y: -0.3},
    ];

    expect(createRegion(points)).toEqual({x: 0.5, y: 0, w: 0.5, h: 0.5});
  });

  test('rejects a line', () => {
    const points = [
      {x: 0.1, y: 0.5},
      {x: 0.9, y: 0.502},
    ];

    expect(createRegion(points)).toBeNull();
  });
});
