import fc from 'fast-check';

import {
  matchApproximately,
  createPointArbitrary,
  PROPERTY_OPTIONS,
  quadArbitrary,
} from '../../test/support/geometryArbitraries';
import {getRectCorners, rotateQuad} from '../domain/quad';
import type {BrushStroke} from '../types/imageEdits';
import {createCropMapping} from './createCropMapping';
import {WHOLE_PHOTO} from './cropImage';

const LEFT_HALF = {corners: getRectCorners({x: 0, y: 0, w: 0.5, h: 1}), quarterTurns: 0};
const STROKE: BrushStroke = {tool: 'erase', width: 0.05, points: [{x: 0.25, y: 0.1}]};

test('a stroke keeps its position and size on the photo when the crop narrows', () => {
  expect(createCropMapping(WHOLE_PHOTO, LEFT_HALF, 0.5).mapStrokes([STROKE])).toEqual([
    matchApproximately({...STROKE, width: 0.1, points: [{x: 0.5, y: 0.1}]}),
  ]);
});

test('a stroke turns with the photo', () => {
  const rotatedCrop = {corners: rotateQuad(WHOLE_PHOTO.corners), quarterTurns: 1};

  expect(createCropMapping(WHOLE_PHOTO, rotatedCrop, 0.5).mapStrokes([STROKE])).toEqual([
    matchApproximately({...STROKE, width: 0.1, points: [{x: 0.9, y: 0.25}]}),
  ]);
});

test('a box outside the new crop has no counterpart', () => {
  const {mapRect} = createCropMapping(WHOLE_PHOTO, LEFT_HALF, 0.5);

  expect(mapRect({x: 0.6, y: 0.2, w: 0.3, h: 0.1})).toBeNull();
});

test('mapping to the whole photo and back restores any point', () => {
  const cropArbitrary = fc.record({corners: quadArbitrary, quarterTurns: fc.nat(3)});

  fc.assert(
    fc.property(cropArbitrary, createPointArbitrary(0, 1), (crop, point) => {
      const photoStrokes = createCropMapping(crop, WHOLE_PHOTO, 1).mapStrokes([
        {...STROKE, points: [point]},
      ]);

      expect(createCropMapping(WHOLE_PHOTO, crop, 1).mapStrokes(photoStrokes)).toMatchObject([
        {points: [matchApproximately(point)]},
      ]);
    }),
    PROPERTY_OPTIONS,
  );
});
