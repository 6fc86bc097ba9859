import fc from 'fast-check';

import {gradeShortAnswer} from './gradeShortAnswer';

test.each([
  ['  mitochondria ', 'Mitochondria'],
  ['１２', '12'],
  ['it’s', "it's"],
  ['“a”', '"a"'],
  ['−2', '-2'],
  ['③', '3'],
  ['⑫', '12'],
  ['x = 5', 'x=5'],
  ['ｘ　＝　５', 'x=5'],
  ['cell  wall', 'cell wall'],
  ['STRASSE', 'straße'],
  ['연락처'.normalize('NFD'), '연락처'],
])('"%s" equals "%s"', (typedAnswer, expectedAnswer) => {
  expect(gradeShortAnswer(typedAnswer, expectedAnswer)).toBe(true);
});

test.each([
  ['2³', '23'],
  ['1.5', '15'],
  ['120', '12'],
  ['1 1/2', '11/2'],
  ['0.75', '3/4'],
  ['cafe', 'café'],
  ['-2', '2'],
  ['①②', '12'],
])('"%s" differs from "%s"', (typedAnswer, expectedAnswer) => {
  expect(gradeShortAnswer(typedAnswer, expectedAnswer)).toBe(false);
});

test('padding and Unicode decomposition never change a grade', () => {
  fc.assert(
    fc.property(fc.string({unit: 'grapheme'}), answer => {
      expect(gradeShortAnswer(` ${answer.normalize('NFD')}\n`, answer)).toBe(true);
    }),
    {seed: 1},
  );
});

test('different numbers never match', () => {
  const numbers = fc.integer({min: -5000, max: 5000}).map(value => value / 100);
  fc.assert(
    fc.property(numbers, numbers, (first, second) => {
      expect(gradeShortAnswer(String(first), String(second))).toBe(first === second);
    }),
    {seed: 1},
  );
});
