import type {Random} from '../createRandom';
import type {SampleQuestion} from '../types';
import type {QuestionLayout} from './drawQuestion';

const STUDENT_PEN_COLOR = '#27408F';
const TEACHER_PEN_COLOR = '#C8302B';

// SVG paths of pen strokes.
const CIRCLE = 'M22 -26 C-20 -44 -52 -10 -36 16 C-18 42 44 34 42 -4 C40 -24 16 -36 -8 -30';
const CROSS = 'M-28 -30 Q0 -2 30 34 M32 -32 Q-2 -4 -30 32';
const UNDERLINE = 'M0 0 C70 8 150 -6 250 3';
const GLYPHS: Record<string, string> = {
  '1': 'M6 10 L17 0 Q14 22 13 44',
  '2': 'M2 10 C8 -6 32 0 22 18 Q12 34 1 43 Q16 39 28 42',
  '3': 'M3 5 C26 -8 30 16 11 20 C36 20 26 54 1 40',
  '4': 'M16 0 Q8 18 0 30 L28 28 M21 12 L18 46',
  '6': 'M23 0 C0 8 -4 46 14 44 C32 40 24 16 4 28',
  '8': 'M22 6 C10 -8 -6 10 13 21 C36 36 10 54 3 38 C0 26 20 18 23 5',
  '×': 'M3 14 L23 36 M24 13 L2 37',
  '=': 'M1 19 L25 17 M2 31 L26 29',
  '?': 'M3 8 C10 -8 36 4 16 20 L13 31 M12 42 L13 44',
};
const WORKINGS = ['12×2=24', '4×8=32 ?', '6×3=18', '48 ?', '2×13=26'];
const GLYPH_ADVANCE = 36;

function drawStroke(
  context: CanvasRenderingContext2D,
  path: string,
  x: number,
  y: number,
  random: Random,
) {
  context.save();
  context.translate(x, y + (random() - 0.5) * 6);
  context.rotate((random() - 0.4) * 0.1);
  context.scale(0.9 + random() * 0.25, 0.9 + random() * 0.25);
  context.lineWidth = 2.6 + random();
  context.stroke(new Path2D(path));
  context.restore();
}

/** Draws a student's wrong answer and the teacher's cross over a printed question. */
export function drawPenMarks(
  context: CanvasRenderingContext2D,
  {options = [], answer}: SampleQuestion,
  {optionRects, textBottom, height}: QuestionLayout,
  random: Random,
): void {
  context.save();
  context.lineCap = 'round';
  context.lineJoin = 'round';
  context.globalAlpha = 0.88;

  context.strokeStyle = STUDENT_PEN_COLOR;
  drawStroke(context, UNDERLINE, 40 + random() * 60, textBottom - 2, random);
  const wrongRect = optionRects[options.findIndex(option => option !== answer)];
  if (wrongRect) {
    drawStroke(context, CIRCLE, wrongRect.x + 48, wrongRect.y + wrongRect.height / 2, random);
  }
  const working = WORKINGS[Math.floor(random() * WORKINGS.length)] ?? '';
  [...working].forEach((character, index) => {
    drawStroke(context, GLYPHS[character] ?? '', 500 + index * GLYPH_ADVANCE, height - 54, random);
  });

  context.strokeStyle = TEACHER_PEN_COLOR;
  drawStroke(context, CROSS, 835, height - (wrongRect ? 150 : 46), random);
  context.restore();
}
