import {choosePrintResolution} from './choosePrintResolution';

test.each([
  ['a short workbook prints at the highest resolution', 20, 55, 12],
  ['a long workbook prints at a lower one', 200, 55, 7.5],
  ['the largest workbook stays legible', 200, 249, 6],
])('%s', (_, imageCount, height, expectedResolution) => {
  const sizes = Array(imageCount).fill({width: 88, height});

  expect(choosePrintResolution(sizes)).toBeCloseTo(expectedResolution, 1);
});
