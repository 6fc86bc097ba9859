import {
  BlendMode,
  BlurStyle,
  PaintStyle,
  Skia,
  StrokeCap,
  type SkCanvas,
  type SkImage,
  type SkPaint,
  type SkRect,
} from '@shopify/react-native-skia';
import {readFileSync} from 'node:fs';
import path from 'node:path';

import {renderImage} from '../../src/imaging/renderImage';
import type {Size} from '../../src/types/geometry';
import {createTestImaging} from './createTestImaging';

export const PAGE_SIZE: Size = {width: 480, height: 320};
export const PAPER_COLOR = '#D9D2BF';
const INK_COLOR = '#26241F';

const FONT_SIZE = 26;
const TYPEFACE = Skia.Typeface.MakeFreeTypeFaceFromData(
  Skia.Data.fromBytes(
    new Uint8Array(readFileSync(path.join(__dirname, '../../assets/fonts/Inter-Regular.ttf'))),
  ),
);

/** Draws one thing on a page. */
export type Mark = (canvas: SkCanvas) => void;

function createPaint(color: string): SkPaint {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  return paint;
}

/** Returns a page with `marks` drawn in order. */
export function drawPage(
  marks: Mark[],
  {size = PAGE_SIZE, paperColor = PAPER_COLOR} = {},
): SkImage {
  return renderImage(createTestImaging(), size, canvas => {
    canvas.clear(Skia.Color(paperColor));
    marks.forEach(drawMark => drawMark(canvas));
  });
}

/** `y` is the baseline. */
export function printText(text: string, x: number, y: number, color = INK_COLOR): Mark {
  const font = Skia.Font(TYPEFACE ?? undefined, FONT_SIZE);
  return canvas => canvas.drawText(text, x, y, createPaint(color), font);
}

export function printRect(rect: SkRect, color = INK_COLOR): Mark {
  return canvas => canvas.drawRect(rect, createPaint(color));
}

function strokePath(svgPath: string, color: string, cap: StrokeCap): Mark {
  const paint = createPaint(color);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeCap(cap);
  paint.setStrokeWidth(2.5);
  return canvas => canvas.drawPath(Skia.Path.MakeFromSVGString(svgPath)!, paint);
}

export function printPath(svgPath: string, color = INK_COLOR): Mark {
  return strokePath(svgPath, color, StrokeCap.Butt);
}

export function writeWithPen(svgPath: string, color = INK_COLOR): Mark {
  return strokePath(svgPath, color, StrokeCap.Round);
}

/** Darkens what is under `rect`, as a shadow, a stain or a highlighter does. */
export function multiplyRect(rect: SkRect, color: string, blurSigma = 1): Mark {
  const paint = createPaint(color);
  paint.setBlendMode(BlendMode.Multiply);
  paint.setMaskFilter(Skia.MaskFilter.MakeBlur(BlurStyle.Normal, blurSigma, true));
  return canvas => canvas.drawRect(rect, paint);
}

/** Two lines of a question, which end above y = 100. */
export function printQuestion(color = INK_COLOR): Mark {
  return canvas => {
    printText('7. Find the total area of the', 24, 48, color)(canvas);
    printText('shaded region in the figure.', 24, 86, color)(canvas);
  };
}

export const QUESTION_RECT: SkRect = {x: 20, y: 24, width: 360, height: 72};
