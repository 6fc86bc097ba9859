import type {Point} from '../../types/geometry';
import type {PageElement} from './pageElements';
import {COLUMN_HEIGHT, COLUMN_TOP, LEFT_COLUMN_X, RIGHT_COLUMN_X} from './pageGeometry';

/** A question or an answer: as wide as a column, no taller than one, and never split. */
export interface Block {
  questionNumber: number;
  height: number;
  createElements(origin: Point): PageElement[];
}

export interface PageBody {
  firstQuestionNumber: number;
  lastQuestionNumber: number;
  elements: PageElement[];
}

/** Fills the left column, then the right, then the next page, with `gap` mm between blocks. */
export function flowBlocks(blocks: readonly Block[], gap: number): PageBody[] {
  const bodies: PageBody[] = [];
  let columnIndex = 0;
  let offsetY = 0;

  for (const {questionNumber, height, createElements} of blocks) {
    if (offsetY > 0 && offsetY + height > COLUMN_HEIGHT) {
      columnIndex += 1;
      offsetY = 0;
    }
    const body = (bodies[Math.floor(columnIndex / 2)] ??= {
      firstQuestionNumber: questionNumber,
      lastQuestionNumber: questionNumber,
      elements: [],
    });
    const x = columnIndex % 2 === 0 ? LEFT_COLUMN_X : RIGHT_COLUMN_X;
    body.elements.push(...createElements({x, y: COLUMN_TOP + offsetY}));
    body.lastQuestionNumber = questionNumber;
    offsetY += height + gap;
  }
  return bodies;
}
