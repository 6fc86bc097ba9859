import {buildChoiceAnswer} from '../../test/support/libraryBuilders';
import {
  getValidationMessage,
  noteTitleSchema,
  optionLabelSchema,
  parseInput,
  questionAnswerSchema,
  shortAnswerSchema,
  subjectNameSchema,
} from './inputSchemas';
import {UserError} from './UserError';

describe.each([
  ['name', subjectNameSchema, 40],
  ['title', noteTitleSchema, 60],
  ['answer', shortAnswerSchema, 200],
  ['option', optionLabelSchema, 200],
])('the %s', (fieldName, schema, maxLength) => {
  test('is trimmed, then counted in code points', () => {
    const text = '🧬'.repeat(maxLength);
    expect(parseInput(schema, `  ${text} `)).toBe(text);
  });

  test('is refused past its limit, which the message names', () => {
    expect(getValidationMessage(schema, 'a'.repeat(maxLength + 1))).toBe(
      `Keep the ${fieldName} to ${maxLength} characters or fewer.`,
    );
  });
});

test.each([
  [subjectNameSchema, 'Enter a name for the subject.'],
  [noteTitleSchema, 'Enter a title for the note.'],
  [shortAnswerSchema, 'Enter the correct answer.'],
])('required text of only spaces is refused (%#)', (schema, message) => {
  expect(() => parseInput(schema, ' \u3000 ')).toThrow(new UserError(message));
});

test.each([
  [1, 'Mark at least 2 options on the image.'],
  [2, null],
  [10, null],
  [11, 'A question can have up to 10 options.'],
])('%i blank options give the message %p', (optionCount, message) => {
  const answer = buildChoiceAnswer(Array(optionCount).fill(''));
  expect(getValidationMessage(questionAnswerSchema, answer)).toBe(message);
});

test('options without a correct one are refused', () => {
  const answer = buildChoiceAnswer(['a', 'b'], -1);
  expect(getValidationMessage(questionAnswerSchema, answer)).toBe('Choose the correct option.');
});
