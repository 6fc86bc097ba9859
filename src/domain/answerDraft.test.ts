import fc from 'fast-check';

import {PROPERTY_OPTIONS, rectArbitrary} from '../../test/support/geometryArbitraries';
import {
  addOption,
  applyRecognizedLabel,
  drawOption,
  EMPTY_ANSWER_DRAFT,
  getAnswerError,
  listPendingRects,
  mapOptionRects,
  markCorrectOption,
  placeOption,
  removeOption,
  typeOptionLabel,
  type AnswerDraft,
} from './answerDraft';

const FIRST_RECT = {x: 0, y: 0, w: 1, h: 0.4};
const SECOND_RECT = {x: 0, y: 0.5, w: 1, h: 0.4};
const EMPTY_CHOICE: AnswerDraft = {...EMPTY_ANSWER_DRAFT, type: 'choice'};
const ONE_OPTION = addOption(EMPTY_CHOICE, FIRST_RECT);
const TWO_OPTIONS = addOption(ONE_OPTION, SECOND_RECT);

function listLabels(draft: AnswerDraft) {
  return draft.options.map(option => option.label);
}

test('a recognized label goes to the option of its box', () => {
  expect(listLabels(applyRecognizedLabel(TWO_OPTIONS, SECOND_RECT, 'B'))).toEqual(['', 'B']);
});

test('typed text wins over a later recognition result', () => {
  const draft = typeOptionLabel(ONE_OPTION, 0, 'Typed');

  expect(listLabels(applyRecognizedLabel(draft, FIRST_RECT, 'Late'))).toEqual(['Typed']);
});

test('the result for the previous position of a box is ignored', () => {
  const draft = placeOption(ONE_OPTION, 0, SECOND_RECT);

  expect(applyRecognizedLabel(draft, FIRST_RECT, 'Stale')).toBe(draft);
});

test('moving a box recognizes its label again', () => {
  const draft = applyRecognizedLabel(ONE_OPTION, FIRST_RECT, 'A');

  expect(listPendingRects(placeOption(draft, 0, SECOND_RECT))).toEqual([SECOND_RECT]);
});

test('moving a box keeps a typed label', () => {
  const draft = typeOptionLabel(ONE_OPTION, 0, 'Typed');

  expect(listPendingRects(placeOption(draft, 0, SECOND_RECT))).toEqual([]);
});

test('a drawn box goes to the first option without one', () => {
  const draft = mapOptionRects(TWO_OPTIONS, () => null);

  const rects = drawOption(draft, SECOND_RECT).options.map(option => option.rect);

  expect(rects).toEqual([SECOND_RECT, null]);
});

test.each([
  ['Enter the correct answer.', {...EMPTY_ANSWER_DRAFT, shortAnswer: '  '}],
  ['Mark at least 2 options on the image.', markCorrectOption(ONE_OPTION, 0)],
  ['Choose the correct option.', TWO_OPTIONS],
  ['Drag a box around option 1 on the image.', mapOptionRects(TWO_OPTIONS, () => null)],
  [null, markCorrectOption(TWO_OPTIONS, 1)],
])('reports the error %p', (expected, draft) => {
  expect(getAnswerError(draft)).toBe(expected);
});

test('any edits leave at most 10 options, with unique keys and at most one correct', () => {
  const keyArbitrary = fc.nat(12);
  const editArbitrary = fc.oneof(
    {
      weight: 4,
      arbitrary: rectArbitrary.map(rect => (draft: AnswerDraft) => drawOption(draft, rect)),
    },
    keyArbitrary.map(key => (draft: AnswerDraft) => removeOption(draft, key)),
    keyArbitrary.map(key => (draft: AnswerDraft) => markCorrectOption(draft, key)),
  );

  fc.assert(
    fc.property(fc.array(editArbitrary, {minLength: 20, maxLength: 40}), edits => {
      const {options} = edits.reduce((draft, edit) => edit(draft), EMPTY_CHOICE);

      expect(options.length).toBeLessThanOrEqual(10);
      expect(new Set(options.map(option => option.key)).size).toBe(options.length);
      expect(options.filter(option => option.isCorrect).length).toBeLessThanOrEqual(1);
    }),
    PROPERTY_OPTIONS,
  );
});
