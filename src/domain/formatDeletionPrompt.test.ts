import {formatDeletionPrompt} from './formatDeletionPrompt';

test.each([
  [{noteCount: 3, questionCount: 31}, 'Delete Biology with its 3 notes and 31 questions?'],
  [{noteCount: 1, questionCount: 0}, 'Delete Biology with its 1 note?'],
  [{questionCount: 1}, 'Delete Biology with its 1 question?'],
  [{noteCount: 0, questionCount: 0}, 'Delete Biology?'],
])('%j gives "%s"', (counts, prompt) => {
  expect(formatDeletionPrompt('Biology', counts)).toBe(prompt);
});
