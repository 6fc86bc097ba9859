import fc from 'fast-check';

import {
  matchApproximately,
  createPointArbitrary,
  PROPERTY_OPTIONS,
  rectArbitrary,
} from '../../../../test/support/geometryArbitraries';
import {getRectCorners, WHOLE_IMAGE} from '../../../domain/quad';
import type {CropMode} from '../../../stores/captureStore';
import type {Point, Quad} from '../../../types/geometry';
import {beginCropDrag, computeDraggedCorners} from './cropDrag';

const FRAME = {x: 0, y: 0, width: 400, height: 400};
const BOX = getRectCorners({x: 0.25, y: 0.25, w: 0.5, h: 0.25});

function dragCrop(mode: CropMode, corners: Quad, start: Point, end: Point) {
  return computeDraggedCorners(beginCropDrag(mode, corners, FRAME, start), FRAME, start, end);
}

test('a handle moves by the displacement of a finger that is beside it', () => {
  expect(dragCrop('box', BOX, {x: 315, y: 210}, {x: 355, y: 250})).toEqual(
    matchApproximately(getRectCorners({x: 0.25, y: 0.25, w: 0.6, h: 0.35})),
  );
});

test('no touch makes the crop jump', () => {
  const modeArbitrary = fc.constantFrom<CropMode>('box', 'corners');

  fc.assert(
    fc.property(modeArbitrary, rectArbitrary, createPointArbitrary(0, 400), (mode, rect, touch) => {
      const corners = getRectCorners(rect);

      expect(dragCrop(mode, corners, touch, touch) ?? corners).toEqual(matchApproximately(corners));
    }),
    PROPERTY_OPTIONS,
  );
});

test('a drag outside the box draws a new one', () => {
  expect(dragCrop('box', BOX, {x: 100, y: 300}, {x: 200, y: 400})).toEqual(
    getRectCorners({x: 0.25, y: 0.75, w: 0.25, h: 0.25}),
  );
});

test('a slipped tap outside the box draws none', () => {
  expect(dragCrop('box', BOX, {x: 100, y: 300}, {x: 108, y: 308})).toBeNull();
});

test('a drag inside a box around the whole photo draws a new one', () => {
  expect(dragCrop('box', WHOLE_IMAGE, {x: 100, y: 100}, {x: 300, y: 200})).toEqual(BOX);
});

test('a question at the very top of an uncropped photo can be drawn around', () => {
  expect(dragCrop('box', WHOLE_IMAGE, {x: 50, y: 10}, {x: 350, y: 110})).toEqual(
    matchApproximately(getRectCorners({x: 0.125, y: 0.025, w: 0.75, h: 0.25})),
  );
});

test('a question beside an edge handle of an uncropped photo can be drawn around', () => {
  expect(dragCrop('box', WHOLE_IMAGE, {x: 20, y: 200}, {x: 360, y: 260})).toEqual(
    matchApproximately(getRectCorners({x: 0.05, y: 0.5, w: 0.85, h: 0.15})),
  );
});

test('an edge handle of an uncropped photo moves its edge', () => {
  expect(dragCrop('box', WHOLE_IMAGE, {x: 5, y: 200}, {x: 105, y: 210})).toEqual(
    matchApproximately(getRectCorners({x: 0.25, y: 0, w: 0.75, h: 1})),
  );
});

test('a drag far from the quad moves its nearest corner', () => {
  expect(dragCrop('corners', BOX, {x: 20, y: 20}, {x: 60, y: 20})).toEqual(
    matchApproximately([{x: 0.35, y: 0.25}, ...BOX.slice(1)]),
  );
});
