import fc from 'fast-check';

import {buildWorkbook} from '../../../test/support/workbookBuilders';
import type {Frame} from '../../types/geometry';
import {layoutWorkbookPages} from './layoutWorkbookPages';
import {getImageElements, type WorkbookPage} from './pageElements';
import {FOLD_X, PAGE_SIZE} from './pageGeometry';
import type {Workbook} from './workbook';

const TOLERANCE = 1e-6;
const MIN_MARGIN = 7;

const fractions = fc.integer({min: 0, max: 50}).map(percent => percent / 100);
const texts = fc.string({unit: 'grapheme', maxLength: 100});
const options = fc
  .array(
    fc.record({
      label: texts,
      rect: fc.record({x: fractions, y: fractions, w: fractions, h: fractions}),
    }),
    {minLength: 2, maxLength: 10},
  )
  .map(fields => fields.map((option, index) => ({...option, isCorrect: index === 0})));
const questions = fc.record({
  imageUri: fc.uuid(),
  imageWidth: fc.integer({min: 1, max: 2000}),
  imageHeight: fc.integer({min: 1, max: 2000}),
  shortAnswer: texts,
  options: fc.oneof(fc.constant([]), options),
});
const workbooks = fc
  .tuple(
    fc.array(questions, {minLength: 1, maxLength: 30, size: 'max'}),
    fc.constantFrom('none', 'some', 'more'),
  )
  .map(([list, workingSpace]) => buildWorkbook(list, {workingSpace}));

function assertForAllWorkbooks(check: (pages: WorkbookPage[], workbook: Workbook) => void) {
  fc.assert(
    fc.property(workbooks, workbook => check(layoutWorkbookPages(workbook), workbook)),
    {seed: 1, numRuns: 50},
  );
}

/** Returns the frames of the images and the texts, option numbers included. */
function getFrames(page: WorkbookPage): Frame[] {
  return page.elements.flatMap(element => ('frame' in element ? element.frame : []));
}

function isWithin(start: number, length: number, min: number, max: number) {
  return start >= min - TOLERANCE && start + length <= max + TOLERANCE;
}

function areOverlapping(a: Frame, b: Frame) {
  const overlapX = Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);
  const overlapY = Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y);
  return overlapX > TOLERANCE && overlapY > TOLERANCE;
}

test('every question appears once, in order, numbered from 1', () => {
  assertForAllWorkbooks((pages, workbook) => {
    expect(pages.flatMap(getImageElements)).toMatchObject(
      workbook.questions.map(({imageUri}, index) => ({imageUri, questionNumber: index + 1})),
    );
  });
});

test('every image keeps its aspect ratio', () => {
  assertForAllWorkbooks((pages, workbook) => {
    expect(pages.flatMap(getImageElements).map(({frame}) => frame.width / frame.height)).toEqual(
      workbook.questions.map(({imageWidth, imageHeight}) =>
        expect.closeTo(imageWidth / imageHeight),
      ),
    );
  });
});

test('everything stays clear of the fold and the edges of the paper', () => {
  const isClear = ({x, y, width, height}: Frame) =>
    isWithin(y, height, MIN_MARGIN, PAGE_SIZE.height - MIN_MARGIN) &&
    isWithin(x % FOLD_X, width, MIN_MARGIN, FOLD_X - MIN_MARGIN);

  assertForAllWorkbooks(pages => {
    expect(pages.flatMap(getFrames).filter(frame => !isClear(frame))).toEqual([]);
  });
});

test('no image, text or option number overlaps another', () => {
  assertForAllWorkbooks(pages => {
    for (const frames of pages.map(getFrames)) {
      const overlapping = frames.filter(a => frames.some(b => a !== b && areOverlapping(a, b)));
      expect(overlapping).toEqual([]);
    }
  });
});

test('question pages are the same whatever the answers are', () => {
  const getQuestionElements = (pages: WorkbookPage[]) =>
    pages
      .filter(({kind}) => kind === 'questions')
      // The last element is the page number, whose total counts the answer pages.
      .map(({elements}) => elements.slice(0, -1));

  assertForAllWorkbooks((pages, workbook) => {
    const otherQuestions = workbook.questions.map(question => ({
      ...question,
      shortAnswer: 'other',
      options: question.options.map(({rect}, index) => ({rect, label: '', isCorrect: index === 1})),
    }));
    const otherPages = layoutWorkbookPages({...workbook, questions: otherQuestions});

    expect(getQuestionElements(otherPages)).toEqual(getQuestionElements(pages));
  });
});
