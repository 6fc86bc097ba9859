import type {FigureName} from '../types';

export const FIGURE_HEIGHT = 290;

interface Figure {
  /** An SVG path. */
  outline: string;
  labels: [text: string, x: number, y: number][];
}

const FIGURES: Record<FigureName, Figure> = {
  triangle: {
    outline: 'M200 220 H656 V30 Z M630 220 V194 H656',
    labels: [
      ['12 cm', 400, 262],
      ['5 cm', 674, 136],
      ['x', 404, 108],
    ],
  },
  enzymeGraph: {
    outline: 'M220 14 V220 H700 M224 212 C380 200 450 56 520 56 C580 56 590 190 640 216',
    labels: [
      ['Rate', 136, 120],
      ['Temperature', 370, 262],
      ['X', 508, 42],
    ],
  },
};

/** Draws in the current font and color, below `top`. */
export function drawFigure(context: CanvasRenderingContext2D, name: FigureName, top: number): void {
  const {outline, labels} = FIGURES[name];
  context.save();
  context.translate(0, top);
  context.strokeStyle = context.fillStyle;
  context.lineWidth = 3;
  context.stroke(new Path2D(outline));
  labels.forEach(([text, x, y]) => context.fillText(text, x, y));
  context.restore();
}
