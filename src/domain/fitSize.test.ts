import {fitSize} from './fitSize';

test.each([
  ['a tall image shrinks to the height', 400, 2000, 52, 260],
  ['a wide image fills the width', 2000, 400, 90, 18],
  ['a small image grows to the width', 100, 150, 90, 135],
])('%s', (_, width, height, expectedWidth, expectedHeight) => {
  expect(fitSize({width, height}, {width: 90, height: 260})).toEqual({
    width: expect.closeTo(expectedWidth),
    height: expect.closeTo(expectedHeight),
  });
});
