import fc from 'fast-check';

import {sortStudyQuestions} from './sortStudyQuestions';

function buildQuestion(id: string, correctCount: number, wrongCount: number, fields = {}) {
  return {id, correctCount, wrongCount, lastStudiedAt: null, createdAt: 0, ...fields};
}

function sortIds(questions: Parameters<typeof sortStudyQuestions>[0]) {
  return sortStudyQuestions(questions).map(question => question.id);
}

test('fewer correct answers come first, then more wrong answers', () => {
  const questions = [buildQuestion('A', 0, 0), buildQuestion('B', 1, 9), buildQuestion('C', 0, 4)];
  expect(sortIds(questions)).toEqual(['C', 'A', 'B']);
});

test('of two questions with equal counts, the older comes first', () => {
  const questions = [buildQuestion('A', 2, 1, {createdAt: 9}), buildQuestion('B', 2, 1)];
  expect(sortIds(questions)).toEqual(['B', 'A']);
});

test('mastered questions come last, from the least recently studied', () => {
  const questions = [
    buildQuestion('A', 7, 9, {lastStudiedAt: 20}),
    buildQuestion('B', 12, 0, {lastStudiedAt: 10}),
    buildQuestion('C', 6, 0, {lastStudiedAt: 30}),
  ];
  expect(sortIds(questions)).toEqual(['C', 'B', 'A']);
});

test('the order does not depend on the input order', () => {
  const question = fc.record({
    id: fc.uuid(),
    correctCount: fc.nat(9),
    wrongCount: fc.nat(1),
    lastStudiedAt: fc.option(fc.nat(1)),
    createdAt: fc.nat(1),
  });
  fc.assert(
    fc.property(fc.uniqueArray(question, {selector: item => item.id}), questions => {
      expect(sortIds([...questions].reverse())).toEqual(sortIds(questions));
    }),
    {seed: 1},
  );
});
