import {buildChoiceQuestion} from '../../../test/support/workbookBuilders';
import {layoutFigure} from './layoutFigure';

const AREA = {width: 90, height: 260};

test('stacked options have their numbers to the left, each level with its option', () => {
  const {imageFrame, markers} = layoutFigure(buildChoiceQuestion(['a', 'b'], 0), AREA);

  expect(markers.map(({center}) => center.y / imageFrame.height)).toEqual([
    expect.closeTo(0.25),
    expect.closeTo(0.75),
  ]);
  expect(markers.map(({center}) => center.x < imageFrame.x)).toEqual([true, true]);
});

test('options in a single row have their numbers below, each under its option', () => {
  const rects = [0, 0.5].map(x => ({x, y: 0.8, w: 0.5, h: 0.2}));

  const {imageFrame, markers} = layoutFigure(buildChoiceQuestion(['a', 'b'], 0, rects), AREA);

  expect(markers.map(({center}) => center.x / imageFrame.width)).toEqual([
    expect.closeTo(0.25),
    expect.closeTo(0.75),
  ]);
  expect(markers.map(({center}) => center.y > imageFrame.height)).toEqual([true, true]);
});

test('the numbers of a grid mirror its arrangement, whatever order it was marked in', () => {
  const rects = [
    {x: 0, y: 0.51, w: 0.4, h: 0.2},
    {x: 0, y: 0.8, w: 0.4, h: 0.2},
    {x: 0.5, y: 0.5, w: 0.4, h: 0.2},
    {x: 0.5, y: 0.79, w: 0.4, h: 0.2},
  ];

  const {markers} = layoutFigure(buildChoiceQuestion(['a', 'b', 'c', 'd'], 0, rects), AREA);

  const inReadingOrder = markers.toSorted(
    (a, b) => a.center.y - b.center.y || a.center.x - b.center.x,
  );
  expect(inReadingOrder.map(({optionNumber}) => optionNumber)).toEqual([1, 3, 2, 4]);
});

test('the second of two columns of options has its numbers to the right', () => {
  const rects = [0.5, 0.75].flatMap(y => [0, 0.5].map(x => ({x, y, w: 0.4, h: 0.2})));

  const {imageFrame, markers} = layoutFigure(
    buildChoiceQuestion(['a', 'b', 'c', 'd'], 0, rects),
    AREA,
  );

  const rightMarkers = markers.filter(({center}) => center.x > imageFrame.x + imageFrame.width);
  expect(rightMarkers.map(({optionNumber}) => optionNumber)).toEqual([2, 4]);
});

test('the numbers of closely set options shrink to stay level with them', () => {
  const question = {...buildChoiceQuestion(Array(10).fill(''), 0), imageHeight: 400};

  const {imageFrame, markers} = layoutFigure(question, AREA);

  expect(markers.map(({center}) => center.y / imageFrame.height)).toEqual(
    question.options.map(({rect}) => expect.closeTo(rect.y + rect.h / 2)),
  );
});
