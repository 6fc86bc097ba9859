import fc from 'fast-check';

import {truncateText, wrapText} from './wrapText';

const FONT = {fontSize: 1};

test('breaks lines at spaces', () => {
  expect(wrapText('one two three', 5, FONT)).toEqual(['one two', 'three']);
});

test('breaks inside a word that is longer than a line', () => {
  expect(wrapText('光合作用を行う', 3, FONT)).toEqual(['光合作', '用を行', 'う']);
});

test.each(['👩‍🔬', '👍🏽', '🇰🇷', 'e\u0301'])('never splits the character %s', character => {
  expect(wrapText(character.repeat(2), 0.7, FONT)).toEqual([character, character]);
});

test('treats a line break as a space', () => {
  expect(wrapText('one\ntwo', 50, FONT)).toEqual(['one two']);
});

test('keeps every visible character, in order', () => {
  const removeSpaces = (text: string) => text.replace(/\s/g, '');
  fc.assert(
    fc.property(fc.string({unit: 'grapheme', maxLength: 200, size: 'max'}), text => {
      expect(removeSpaces(wrapText(text, 20, FONT).join(''))).toBe(removeSpaces(text));
    }),
    {seed: 1},
  );
});

test('truncation marks a cut with an ellipsis', () => {
  expect(truncateText('one two three', 6, 1, FONT)).toEqual(['one two…']);
});

test('truncation leaves text that fits', () => {
  expect(truncateText('one two three', 6, 2, FONT)).toEqual(['one two', 'three']);
});
