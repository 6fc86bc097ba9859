import fc from 'fast-check';

import {matchApproximately} from '../../test/support/geometryArbitraries';
import {getRectCorners, mapQuad} from '../domain/quad';
import {computeQuadToSquareMatrix, projectPoint} from './homography';

const UNIT_SQUARE = getRectCorners({x: 0, y: 0, w: 1, h: 1});

describe('computeQuadToSquareMatrix', () => {
  test('maps the corners of any convex quad to those of the unit square', () => {
    const offset = fc.integer({min: -200, max: 200});
    const offsets = fc.array(fc.record({x: offset, y: offset}), {minLength: 4, maxLength: 4});

    fc.assert(
      fc.property(offsets, shifts => {
        const quad = mapQuad(UNIT_SQUARE, ({x, y}, index) => ({
          x: x * 1000 + shifts[index]!.x,
          y: y * 1000 + shifts[index]!.y,
        }));

        const matrix = computeQuadToSquareMatrix(quad);

        expect(quad.map(corner => projectPoint(matrix, corner))).toEqual(
          matchApproximately(UNIT_SQUARE),
        );
      }),
      {seed: 1},
    );
  });
});
