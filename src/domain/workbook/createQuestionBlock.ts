import type {Point} from '../../types/geometry';
import type {Block} from './flowBlocks';
import {layoutFigure} from './layoutFigure';
import {createOptionMarker, createRule, createText, type PageElement} from './pageElements';
import {COLUMN_HEIGHT, COLUMN_WIDTH} from './pageGeometry';
import {formatQuestionNumber, type WorkbookQuestion, type WorkingSpace} from './workbook';

// Lengths are in millimeters.

const WORKING_SPACE_HEIGHTS: Record<WorkingSpace, number> = {none: 0, some: 24, more: 56};

const NUMBER_HEIGHT = 6;
const FIGURE_TOP = NUMBER_HEIGHT + 1;
const FIGURE_AREA = {width: COLUMN_WIDTH, height: COLUMN_HEIGHT - FIGURE_TOP};

const ANSWER_BLANK = {height: 5, labelWidth: 12, ruleWidth: 34};

export function createQuestionBlock(
  question: WorkbookQuestion,
  questionNumber: number,
  workingSpace: WorkingSpace,
): Block {
  const {imageFrame, markers, height: figureHeight} = layoutFigure(question, FIGURE_AREA);
  // A tall image keeps its size, and its working space gives way.
  const spaceHeight = Math.min(
    WORKING_SPACE_HEIGHTS[workingSpace],
    FIGURE_AREA.height - figureHeight,
  );
  const height = FIGURE_TOP + figureHeight + spaceHeight;

  function createElements({x, y}: Point): PageElement[] {
    const figureY = y + FIGURE_TOP;
    return [
      ...createNumberHeading(questionNumber, {x, y}),
      {
        kind: 'image',
        imageUri: question.imageUri,
        questionNumber,
        frame: {...imageFrame, x: x + imageFrame.x, y: figureY + imageFrame.y},
      },
      ...markers.flatMap(({optionNumber, center, diameter}) =>
        createOptionMarker(optionNumber, {x: x + center.x, y: figureY + center.y}, diameter),
      ),
      ...(spaceHeight >= ANSWER_BLANK.height
        ? createAnswerBlank({x: x + COLUMN_WIDTH, y: y + height})
        : []),
    ];
  }

  return {questionNumber, height, createElements};
}

function createNumberHeading(questionNumber: number, {x, y}: Point): PageElement[] {
  const text = formatQuestionNumber(questionNumber);
  const width = 3 * text.length + 1.5;
  return [
    createText(
      text,
      {x, y, width, height: NUMBER_HEIGHT},
      {fontSize: 4.4, color: 'accent', isBold: true},
    ),
    createRule({x: x + width, y: y + NUMBER_HEIGHT / 2}, COLUMN_WIDTH - width),
  ];
}

function createAnswerBlank(bottomRight: Point): PageElement[] {
  const {height, labelWidth, ruleWidth} = ANSWER_BLANK;
  const ruleX = bottomRight.x - ruleWidth;
  return [
    createText(
      'Answer',
      {x: ruleX - labelWidth, y: bottomRight.y - height, width: labelWidth, height},
      {fontSize: 2.7, color: 'muted'},
    ),
    createRule({x: ruleX, y: bottomRight.y - 1}, ruleWidth),
  ];
}
