import type {SampleQuestion} from '../types';
import {drawFigure, FIGURE_HEIGHT} from './drawFigure';

export const QUESTION_WIDTH = 900;

const MARGIN = 36;
const LINE_HEIGHT = 52;
const OPTION_HEIGHT = 76;
const OPTION_GAP = 8;
const FONT = '38px "Times New Roman", "Liberation Serif", serif';
const PRINT_COLOR = '#161616';

export interface PixelRect {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface QuestionLayout {
  lines: string[];
  textBottom: number;
  optionRects: PixelRect[];
  height: number;
}

function wrapText(context: CanvasRenderingContext2D, text: string): string[] {
  const lines: string[] = [];
  for (const word of text.split(' ')) {
    const extendedLine = `${lines.at(-1)} ${word}`;
    if (
      lines.length > 0 &&
      context.measureText(extendedLine).width <= QUESTION_WIDTH - 2 * MARGIN
    ) {
      lines[lines.length - 1] = extendedLine;
    } else {
      lines.push(word);
    }
  }
  return lines;
}

export function layoutQuestion(
  context: CanvasRenderingContext2D,
  {number, text, figure, options = []}: SampleQuestion,
): QuestionLayout {
  context.font = FONT;
  const lines = wrapText(context, `${number}.  ${text}`);
  const textBottom = MARGIN + lines.length * LINE_HEIGHT;
  const optionsTop = textBottom + (figure ? FIGURE_HEIGHT : 0) + OPTION_GAP;
  const optionRects = options.map((_, index) => ({
    x: MARGIN,
    y: optionsTop + index * OPTION_HEIGHT + OPTION_GAP,
    width: QUESTION_WIDTH - 2 * MARGIN,
    height: OPTION_HEIGHT - OPTION_GAP,
  }));
  return {
    lines,
    textBottom,
    optionRects,
    height: optionsTop + options.length * OPTION_HEIGHT + MARGIN,
  };
}

/** Prints `question` with its top-left corner at the origin. */
export function drawQuestion(
  context: CanvasRenderingContext2D,
  {figure, options = []}: SampleQuestion,
  {lines, textBottom, optionRects}: QuestionLayout,
): void {
  context.font = FONT;
  context.fillStyle = PRINT_COLOR;
  lines.forEach((line, index) =>
    context.fillText(line, MARGIN, MARGIN + (index + 0.75) * LINE_HEIGHT),
  );
  if (figure) {
    drawFigure(context, figure, textBottom);
  }
  optionRects.forEach(({x, y, height}, index) => {
    const letter = String.fromCharCode('A'.charCodeAt(0) + index);
    context.fillText(`(${letter})  ${options[index]}`, x + 24, y + height * 0.68);
  });
}
