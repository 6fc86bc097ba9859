import {createAnswerBlock} from './createAnswerBlock';
import {createQuestionBlock} from './createQuestionBlock';
import {flowBlocks, type PageBody} from './flowBlocks';
import {
  createRule,
  createText,
  HAIRLINE_THICKNESS,
  type LineElement,
  type PageElement,
  type TextStyle,
  type WorkbookPage,
} from './pageElements';
import {COLUMN_WIDTH, FOLD_X, LEFT_COLUMN_X, RIGHT_COLUMN_X} from './pageGeometry';
import type {Workbook} from './workbook';
import {truncateText} from './wrapText';

// Lengths are in millimeters.

const QUESTION_GAP = 5;

const HEADER_FRAME = {y: 11, width: COLUMN_WIDTH, height: 7};
const MAX_HEADER_LINE_COUNT = 2;
const HEADER_RULE_Y = 19;
const FOOTER_FRAME = {y: 283, width: COLUMN_WIDTH, height: 5};

const HEADING_STYLE: TextStyle = {fontSize: 3.9, color: 'text', isBold: true};
const CAPTION_STYLE: TextStyle = {fontSize: 2.7, color: 'muted'};

const FOLD_LINE: LineElement = {
  kind: 'line',
  start: {x: FOLD_X, y: HEADER_FRAME.y},
  end: {x: FOLD_X, y: FOOTER_FRAME.y + FOOTER_FRAME.height},
  thickness: HAIRLINE_THICKNESS,
  color: 'muted',
  dashLength: 1.2,
};

/** Returns the question pages, then the answer pages, with every position in millimeters. */
export function layoutWorkbookPages({title, questions, workingSpace}: Workbook): WorkbookPage[] {
  const questionBlocks = questions.map((question, index) =>
    createQuestionBlock(question, index + 1, workingSpace),
  );
  const answerBlocks = questions.map((question, index) => createAnswerBlock(question, index + 1));

  const pages = [
    ...flowBlocks(questionBlocks, QUESTION_GAP).map(body => createQuestionPage(title, body)),
    ...flowBlocks(answerBlocks, 0).map(body => createAnswerPage(title, body)),
  ];
  return pages.map(({kind, elements}, index) => ({
    kind,
    elements: [...elements, FOLD_LINE, createPageNumber(index + 1, pages.length)],
  }));
}

function createQuestionPage(title: string, body: PageBody): WorkbookPage {
  return {
    kind: 'questions',
    elements: [
      ...createColumnHeader(LEFT_COLUMN_X, title, HEADING_STYLE),
      ...createColumnHeader(RIGHT_COLUMN_X, 'Date', CAPTION_STYLE),
      ...body.elements,
      createQuestionRange(body),
    ],
  };
}

function createAnswerPage(title: string, body: PageBody): WorkbookPage {
  return {
    kind: 'answers',
    elements: [
      ...createColumnHeader(LEFT_COLUMN_X, 'Answers', HEADING_STYLE),
      ...createColumnHeader(RIGHT_COLUMN_X, title, {...CAPTION_STYLE, align: 'right'}),
      ...body.elements,
      createQuestionRange(body),
    ],
  };
}

function createColumnHeader(x: number, text: string, style: TextStyle): PageElement[] {
  const fitsOneLine = truncateText(text, COLUMN_WIDTH, MAX_HEADER_LINE_COUNT, style).length <= 1;
  const lineStyle = fitsOneLine ? style : {...style, fontSize: CAPTION_STYLE.fontSize};
  const lines = truncateText(text, COLUMN_WIDTH, MAX_HEADER_LINE_COUNT, lineStyle);
  const height = HEADER_FRAME.height / lines.length;
  return [
    ...lines.map((line, index) =>
      createText(line, {...HEADER_FRAME, x, y: HEADER_FRAME.y + index * height, height}, lineStyle),
    ),
    createRule({x, y: HEADER_RULE_Y}, COLUMN_WIDTH, {thickness: 0.45, color: 'text'}),
  ];
}

function createQuestionRange({firstQuestionNumber, lastQuestionNumber}: PageBody): PageElement {
  const text =
    firstQuestionNumber === lastQuestionNumber
      ? `Question ${firstQuestionNumber}`
      : `Questions ${firstQuestionNumber}–${lastQuestionNumber}`;
  return createText(text, {x: LEFT_COLUMN_X, ...FOOTER_FRAME}, CAPTION_STYLE);
}

function createPageNumber(pageNumber: number, pageCount: number): PageElement {
  return createText(
    `${pageNumber} / ${pageCount}`,
    {x: RIGHT_COLUMN_X, ...FOOTER_FRAME},
    {...CAPTION_STYLE, align: 'right'},
  );
}
