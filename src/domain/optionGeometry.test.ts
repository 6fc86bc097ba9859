import {computeTouchMargin, hasUndersizedRegion, sortByDescendingArea} from './optionGeometry';

const FRAME = {width: 400, height: 200};

function buildLine(top: number, height: number) {
  return {x: 0, y: top / FRAME.height, w: 0.5, h: height / FRAME.height};
}

test('an isolated small region grows to the target size', () => {
  const rects = [buildLine(0, 20), buildLine(150, 20)];
  expect(computeTouchMargin(rects[0]!, rects, FRAME, 48)).toBeCloseTo(14);
});

test('a margin stops halfway to the nearest region', () => {
  const rects = [buildLine(0, 20), buildLine(26, 20)];
  expect(computeTouchMargin(rects[0]!, rects, FRAME, 48)).toBeCloseTo(3);
});

test('a region of the target size has no margin', () => {
  const rects = [buildLine(0, 60), buildLine(120, 60)];
  expect(computeTouchMargin(rects[0]!, rects, FRAME, 48)).toBe(0);
});

test('overlapping regions have no margin', () => {
  const rects = [buildLine(0, 20), buildLine(10, 20)];
  expect(computeTouchMargin(rects[0]!, rects, FRAME, 48)).toBe(0);
});

test.each([
  [16, true],
  [40, false],
])('lines of 14 dp every %i dp are undersized: %s', (pitch, isUndersized) => {
  expect(hasUndersizedRegion([buildLine(0, 14), buildLine(pitch, 14)], FRAME, 28)).toBe(
    isUndersized,
  );
});

test('the smaller region is drawn last', () => {
  const small = {rect: buildLine(10, 10)};
  const large = {rect: buildLine(0, 100)};
  expect(sortByDescendingArea([small, large])).toEqual([large, small]);
});
