import {
  createRange,
  filterByCorrectCount,
  formatRange,
  FULL_RANGE,
  getAnchorStep,
  selectStep,
} from './correctCountRange';

test.each([
  [0, 3, [0, 3]],
  [7, 7, [7, 12]],
  [0, 7, [0, 3, 7, 12]],
  [4, 6, []],
])('the range %i to %i keeps the counts %j', (min, max, expectedCounts) => {
  const questions = [0, 3, 7, 12].map(correctCount => ({correctCount}));

  const kept = filterByCorrectCount(questions, {min, max});

  expect(kept.map(({correctCount}) => correctCount)).toEqual(expectedCounts);
});

test.each([
  ['inside the range becomes its maximum', 3, {min: 2, max: 3}],
  ['below the range extends it', 0, {min: 0, max: 5}],
  ['above the range extends it', 7, {min: 2, max: 7}],
  ['at an end is selected alone', 5, {min: 5, max: 5}],
])('a tapped step %s', (_, step, expectedRange) => {
  expect(selectStep({min: 2, max: 5}, step)).toEqual(expectedRange);
});

test('a drag moves the nearer end', () => {
  expect(createRange(getAnchorStep(FULL_RANGE, 1), 4)).toEqual({min: 4, max: 7});
  expect(createRange(getAnchorStep(FULL_RANGE, 6), 4)).toEqual({min: 0, max: 4});
});

test('a drag past the other end swaps the ends', () => {
  expect(createRange(getAnchorStep({min: 2, max: 4}, 2), 6)).toEqual({min: 4, max: 6});
});

test('the highest step reads as 7+', () => {
  expect(formatRange(FULL_RANGE)).toBe('0 to 7+');
  expect(formatRange({min: 7, max: 7})).toBe('Only 7+');
});
