import fc from 'fast-check';

import {getRectCorners, mapQuad} from '../domain/quad';
import {computeQuadToSquareMatrix} from './homography';

const UNIT_SQUARE = getRectCorners({x: 0, y: 0, w: 1, h: 1});

describe('computeQuadToSquareMatrix', () => {
  it('maps the corners of any convex quad to those of the unit square', () => {
    const offset = fc.integer({min: -200, max: 200});
    const offsets = fc.array(fc.record({x: offset, y: offset}), {minLength: 4, maxLength: 4});

    fc.assert(
      fc.property(offsets, shifts => {
        const quad = mapQuad(UNIT_SQUARE, ({x, y}, index) => ({
          x: x * 1000 + shifts[index]!.x,
          y: y * 1000 + shifts[index]!.y,
        }));

        const matrix = computeQuadToSquareMatrix(quad);

        quad.forEach(({x, y}, index) => {
          const [u, v, w] = [0, 3, 6].map(
            offset => matrix[offset]! * x + matrix[offset + 1]! * y + matrix[offset + 2]!,
          );
          expect(u! / w!).toBeCloseTo(UNIT_SQUARE[index]!.x);
          expect(v! / w!).toBeCloseTo(UNIT_SQUARE[index]!.y);
        });
      }),
      {seed: 1},
    );
  });
});
