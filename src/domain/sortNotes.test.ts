import {sortNotes} from './sortNotes';

function buildNote(title: string, fields: object) {
  const counts = {questionCount: 0, masteredCount: 0, lastStudiedAt: null};
  return {id: title, subjectId: 's', title, createdAt: 0, updatedAt: 0, ...counts, ...fields};
}

const NOTES = [
  buildNote('Chapter 10', {updatedAt: 20, questionCount: 9, masteredCount: 8}),
  buildNote('Chapter 2', {updatedAt: 10, lastStudiedAt: 30}),
  buildNote('algebra', {updatedAt: 15}),
  buildNote('Mock exam', {updatedAt: 5, questionCount: 3}),
];

test.each([
  ['recent', ['Chapter 2', 'Chapter 10', 'algebra', 'Mock exam']],
  ['name', ['algebra', 'Chapter 2', 'Chapter 10', 'Mock exam']],
  ['mostToReview', ['Mock exam', 'Chapter 10', 'algebra', 'Chapter 2']],
] as const)('sorts by %s', (order, expectedTitles) => {
  expect(sortNotes(NOTES, order).map(note => note.title)).toEqual(expectedTitles);
});
