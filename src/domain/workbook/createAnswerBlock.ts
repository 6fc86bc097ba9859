import type {Point} from '../../types/geometry';
import type {Block} from './flowBlocks';
import {
  createOptionMarker,
  createRule,
  createText,
  OPTION_MARKER_DIAMETER,
  type PageElement,
  type TextStyle,
} from './pageElements';
import {COLUMN_WIDTH} from './pageGeometry';
import {formatQuestionNumber, type WorkbookQuestion} from './workbook';
import {wrapText} from './wrapText';

// Lengths are in millimeters.

const NUMBER_STYLE: TextStyle = {fontSize: 3.3, color: 'accent', isBold: true};
const ANSWER_STYLE: TextStyle = {fontSize: 3.3, color: 'text'};

const LINE_HEIGHT = 4.8;
const VERTICAL_PADDING = 1.6;
const NUMBER_WIDTH = 9;
const MARKER_WIDTH = OPTION_MARKER_DIAMETER + 1.6;

/** One row of the answer key: the typed answer, or the correct option's number and label. */
export function createAnswerBlock(
  {options, shortAnswer}: WorkbookQuestion,
  questionNumber: number,
): Block {
  const optionIndex = options.findIndex(option => option.isCorrect);
  const correctOption = options[optionIndex];
  const indent = NUMBER_WIDTH + (correctOption ? MARKER_WIDTH : 0);
  const width = COLUMN_WIDTH - indent;
  const lines = wrapText(correctOption?.label ?? shortAnswer ?? '', width, ANSWER_STYLE);
  const height = Math.max(1, lines.length) * LINE_HEIGHT + 2 * VERTICAL_PADDING;

  function createElements({x, y}: Point): PageElement[] {
    const top = y + VERTICAL_PADDING;
    const markerCenter = {
      x: x + NUMBER_WIDTH + OPTION_MARKER_DIAMETER / 2,
      y: top + LINE_HEIGHT / 2,
    };
    return [
      createText(
        formatQuestionNumber(questionNumber),
        {x, y: top, width: NUMBER_WIDTH, height: LINE_HEIGHT},
        NUMBER_STYLE,
      ),
      ...(correctOption ? createOptionMarker(optionIndex + 1, markerCenter) : []),
      ...lines.map((line, index) =>
        createText(
          line,
          {x: x + indent, y: top + index * LINE_HEIGHT, width, height: LINE_HEIGHT},
          ANSWER_STYLE,
        ),
      ),
      createRule({x, y: y + height}, COLUMN_WIDTH),
    ];
  }

  return {questionNumber, height, createElements};
}
